import { databaseOn } from '../src/db/database';
import { openServerPool } from '../src/db/serverPool';
import { runDueJobs } from '../src/jobs/runner';

// Another API process's job runner, with its clock at whatever time the test sends.
const [url, uploadsDir] = process.argv.slice(2);
const db = databaseOn(openServerPool(url));
process.on('message', (now) =>
  runDueJobs({ db, uploadsDir, clock: () => now }).then(() => process.send('done')),
);
process.send('ready');
