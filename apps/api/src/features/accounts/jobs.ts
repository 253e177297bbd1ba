import { addMinutes } from '@pg-booking/shared/rules/dates';
import { deleteBefore } from '../../db/bulk';
import type { Job } from '../../jobs/job';
import { SEND_WINDOW_MINUTES } from './codes';
import { forgetSettledGuests } from './deletion';
import { FAILURE_WINDOW_MINUTES } from './passwords';

export const accountsJobs: Job[] = [
  {
    name: 'forget expired codes and sessions',
    runBatch: async ({ db, now }) =>
      (await deleteBefore(db, 'signInCodes', 'sentAt', addMinutes(now, -SEND_WINDOW_MINUTES))) ||
      (await deleteBefore(db, 'passwordFailures', 'failedAt', addMinutes(now, -FAILURE_WINDOW_MINUTES))) ||
      (await deleteBefore(db, 'refreshTokens', 'expiresAt', now)) ||
      deleteBefore(db, 'sessions', 'expiresAt', now),
  },
  {
    name: 'forget deleted guests who have settled',
    runBatch: (ctx) => forgetSettledGuests(ctx).then(() => false),
  },
];
