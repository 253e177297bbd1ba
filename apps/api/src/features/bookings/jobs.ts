import type { Job } from '../../jobs/job';
import { bookingsWithPg } from './queries';
import { storeDueBatch } from './timeMoves';

export const bookingsJobs: Job[] = [
  {
    name: 'reject unanswered requests',
    runBatch: (ctx) => storeDueBatch(ctx, 'expire', bookingsWithPg(ctx)),
  },
  {
    name: 'complete finished stays',
    runBatch: (ctx) => storeDueBatch(ctx, 'reachEndDate', bookingsWithPg(ctx)),
  },
];
