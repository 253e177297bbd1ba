import type { Job } from '../../jobs/job';

export const verificationJobs: Job[] = [];
