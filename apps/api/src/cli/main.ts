import { resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import askPassword from '@inquirer/password';
import { Command, InvalidArgumentError } from 'commander';
import { sql } from 'kysely';
import { contextOf, inTransaction } from '../context';
import { migrate } from '../db/migrate';
import { holdsData } from '../db/upkeep';
import { fillSample } from '../sample/fillSample';
import { runChore } from '../server/chores';
import { serve } from '../server/serve';
import { readSettings } from '../server/settings';
import { describeDatabase, withStorage } from '../server/storage';
import { backUp, restore } from './backups';
import { runDemo } from './demo';
import { showProgress } from './progress';

const CHECK_DATABASE = 'Check DATABASE_URL, and that PostgreSQL is running.';
const ADVICE: Record<string, string> = {
  EADDRINUSE: 'Choose another port with PORT.',
  EADDRNOTAVAIL: 'HOST must be an address of this machine.',
  ECONNREFUSED: CHECK_DATABASE,
  '28P01': CHECK_DATABASE,
  '3D000': 'Create that database first, or correct DATABASE_URL.',
};

const wholeNumberFrom = (least: number) => (typed: string) => {
  if (/^\d{1,15}$/.test(typed) && Number(typed) >= least) return Number(typed);
  throw new InvalidArgumentError(`Give a whole number, ${least} or more.`);
};

function announcedSettings() {
  const settings = readSettings();
  console.log(`Database: ${describeDatabase(settings)}`);
  return settings;
}

const readPassword = async () =>
  process.stdin.isTTY
    ? askPassword({ message: 'Password:' })
    : (await text(process.stdin)).replace(/\r?\n$/, '');

const program = new Command('pg-booking')
  .description('Find and book paying-guest beds.')
  .addHelpText(
    'after',
    '\nSettings: PORT, HOST, DATA_DIR, DATABASE_URL, OTP_GATEWAY_URL, RATE_LIMIT_PER_MINUTE, TRUST_PROXY, OPERATOR_CONTACT, LOG_LEVEL',
  );

program
  .command('demo')
  .description('serve sample PGs from a folder of their own, and print sign-in codes')
  .option('--dir <folder>', 'where the demo keeps its data', '.demo')
  .option('--pgs <count>', 'how many PGs a new demo gets', wholeNumberFrom(1), 600)
  .action(runDemo);

program
  .command('serve')
  .description('migrate, then serve the API, the app and the console')
  .action(async () => void (await serve(announcedSettings())));

program
  .command('create-operator <phone>')
  .description('create an operator or reset their password, read from a prompt or standard input')
  .action(async (phone: string) => {
    console.log(
      await runChore(announcedSettings(), { name: 'create-operator', phone, password: await readPassword() }),
    );
  });

program
  .command('sample')
  .description('fill an empty database with sample PGs, stays and reviews')
  .requiredOption('--pgs <count>', 'how many PGs', wholeNumberFrom(1))
  .option('--seed <number>', 'the same seed gives the same PGs', wholeNumberFrom(0), 1)
  .action(({ pgs, seed }: { pgs: number; seed: number }) =>
    withStorage(announcedSettings(), async (services) => {
      await migrate(services.db);
      if (await holdsData(services.db))
        throw new Error('This database already holds data. Sample data needs an empty one.');
      const onProgress = showProgress('Making sample PGs', pgs);
      await inTransaction(contextOf(services), (ctx) => fillSample(ctx, { pgs, seed, onProgress }));
      await sql`VACUUM ANALYZE`.execute(services.db);
    }),
  );

program
  .command('backup <file>')
  .description('save the database and the uploads, even while the server runs')
  .action(async (file: string) => console.log(await backUp(announcedSettings(), resolve(file))));

program
  .command('restore <file>')
  .description('bring a backup into an empty database of either kind')
  .action(async (file: string) => console.log(await restore(announcedSettings(), resolve(file))));

try {
  await program.parseAsync();
} catch (error) {
  const { message, code = '' } = error as NodeJS.ErrnoException;
  console.error(code in ADVICE ? `${message || code}. ${ADVICE[code]}` : message || code);
  process.exit(1);
}
