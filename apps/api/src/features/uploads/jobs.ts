import type { Job } from '../../jobs/job';

export const uploadsJobs: Job[] = [];
