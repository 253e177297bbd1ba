import type { Job } from '../../jobs/job';

export const bookingsJobs: Job[] = [];
