import type { Job } from '../../jobs/job';
import { storeDueBatch } from './timeMoves';

export const bookingsJobs: Job[] = [
  { name: 'reject unanswered requests', runBatch: (ctx) => storeDueBatch(ctx, 'expire') },
  { name: 'complete finished stays', runBatch: (ctx) => storeDueBatch(ctx, 'reachEndDate') },
];
