import { contextOf, inTransaction, type Services } from '../context';
import { accountsJobs } from '../features/accounts/jobs';
import { bookingsJobs } from '../features/bookings/jobs';
import { duesJobs } from '../features/dues/jobs';
import { uploadsJobs } from '../features/uploads/jobs';
import { verificationJobs } from '../features/verification/jobs';
import { forgetOldKeys } from '../http/idempotency';

// Stays end before reminders go, so that none is sent for a stay that is over.
export const jobs = [
  ...bookingsJobs,
  ...duesJobs,
  ...verificationJobs,
  ...uploadsJobs,
  ...accountsJobs,
  forgetOldKeys,
];

export async function runDueJobs(services: Services) {
  for (const job of jobs) {
    while (await inTransaction(contextOf(services), job.runBatch));
  }
}
