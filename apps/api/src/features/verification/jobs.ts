import type { Job } from '../../jobs/job';
import { eraseOldDocuments, forgetDeletedOwners } from './documents';

export const verificationJobs: Job[] = [
  { name: 'erase old documents', runBatch: eraseOldDocuments },
  { name: 'forget deleted owners', runBatch: forgetDeletedOwners },
];
