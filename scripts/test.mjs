import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { run } from './tools.mjs';

function installBrowser() {
  console.log('\nInstalling Chromium…');
  // Ubuntu's package only points to a snap.
  const isDebian = existsSync('/etc/debian_version') && !existsSync('/etc/lsb-release');
  if (!isDebian) return run('playwright-core install chromium');
  const apt = `${process.getuid() === 0 ? '' : 'sudo '}env DEBIAN_FRONTEND=noninteractive apt-get -qq`;
  run(`${apt} update && ${apt} install -y chromium`);
}

// The build installs the packages, so nothing from them can be imported before it.
await import('./build.mjs');
const { tsImport } = await import('tsx/esm/api');
const { findChromium } = await tsImport('../e2e/chromium.ts', import.meta.url);
const { findPostgres } = await tsImport('../packages/fake-api/src/postgres.ts', import.meta.url);

if (!findChromium()) installBrowser();
const hasPostgres = process.env.TEST_DATABASE_URL || findPostgres();
if (!hasPostgres && process.env.CI) throw new Error('PostgreSQL is not installed, and CI must test on it.');

// `npm test -- "acceptance check"` runs only the tests with those words in their names.
const only = process.argv[2] ? `-t ${JSON.stringify(process.argv[2])}` : '';
// Each worker holds a database of half a gigabyte.
const workers = Math.min(availableParallelism(), 4);
run(
  `vitest run --project rules --project embedded ${hasPostgres ? '--project postgres' : ''} --maxWorkers=${workers} ${only}`,
);
run(`npm test -s -w apps/mobile -- ${only}`);
run(`vitest run --project journeys --maxWorkers=2 ${only}`);
if (!hasPostgres)
  console.log('\nSkipped the PostgreSQL tests: install PostgreSQL 15 or later, or set TEST_DATABASE_URL.');
