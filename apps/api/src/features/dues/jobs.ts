import type { Job } from '../../jobs/job';

export const duesJobs: Job[] = [];
