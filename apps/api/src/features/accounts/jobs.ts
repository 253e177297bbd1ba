import type { Job } from '../../jobs/job';

export const accountsJobs: Job[] = [];
