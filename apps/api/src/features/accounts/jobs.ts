import { addMinutes } from '@pg-booking/shared/rules/dates';
import type { Job } from '../../jobs/job';
import { SEND_WINDOW_MINUTES } from './codes';
import { forgetSettledGuests } from './deletion';
import { FAILURE_WINDOW_MINUTES } from './passwords';

const forgetExpiredSignIns: Job = {
  name: 'forget expired codes and sessions',
  async runBatch({ db, now }) {
    await db.deleteFrom('signInCodes').where('sentAt', '<', addMinutes(now, -SEND_WINDOW_MINUTES)).execute();
    await db
      .deleteFrom('passwordFailures')
      .where('failedAt', '<', addMinutes(now, -FAILURE_WINDOW_MINUTES))
      .execute();
    await db.deleteFrom('sessions').where('expiresAt', '<', now).execute();
    await db.deleteFrom('refreshTokens').where('expiresAt', '<', now).execute();
    return false;
  },
};

export const accountsJobs: Job[] = [
  forgetExpiredSignIns,
  {
    name: 'forget deleted guests who have settled',
    runBatch: (ctx) => forgetSettledGuests(ctx).then(() => false),
  },
];
