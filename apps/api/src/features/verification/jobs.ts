import type { Job } from '../../jobs/job';
import { eraseOldDocuments } from './documents';

export const verificationJobs: Job[] = [{ name: 'erase old documents', runBatch: eraseOldDocuments }];
