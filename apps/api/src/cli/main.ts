import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import askPassword from '@inquirer/password';
import { Command, InvalidArgumentError } from 'commander';
import { sql } from 'kysely';
import { restoreBackup } from '../backup/restoreBackup';
import { contextOf, inTransaction } from '../context';
import { migrate } from '../db/migrate';
import { holdsData } from '../db/upkeep';
import { fillSample } from '../sample/fillSample';
import { runChore } from '../server/chores';
import { serve } from '../server/serve';
import { readSettings } from '../server/settings';
import { describeDatabase, embeddedDirOf, withStorage } from '../server/storage';
import { runDemo } from './demo';
import { showProgress } from './progress';

function wholeNumber(typed: string) {
  if (!/^[1-9]\d{0,8}$/.test(typed)) throw new InvalidArgumentError('Give a whole number, 1 or more.');
  return Number(typed);
}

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
  .option('--pgs <count>', 'how many PGs a new demo gets', wholeNumber, 600)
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
  .requiredOption('--pgs <count>', 'how many PGs', wholeNumber)
  .option('--seed <number>', 'the same seed gives the same PGs', wholeNumber, 1)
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
  .action(async (file: string) => {
    const settings = announcedSettings();
    if (!existsSync(settings.DATABASE_URL ? settings.DATA_DIR : embeddedDirOf(settings))) {
      throw new Error(`There is no database to back up in ${settings.DATA_DIR}. Check DATA_DIR.`);
    }
    console.log('Backing up…');
    console.log(await runChore(settings, { name: 'backup', file: resolve(file) }));
  });

program
  .command('restore <file>')
  .description('bring a backup into an empty database of either kind')
  .action((file: string) =>
    withStorage(announcedSettings(), async (services) => {
      console.log('Restoring…');
      console.log(await restoreBackup(services, resolve(file)));
    }),
  );

try {
  await program.parseAsync();
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(code === 'EADDRINUSE' ? `${message}. Choose another port with PORT.` : message || code);
  process.exit(1);
}
