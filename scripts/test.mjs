import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { run } from './tools.mjs';

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

const onPath = (name) =>
  process.env.PATH.split(delimiter)
    .map((folder) => join(folder, name))
    .find(existsSync);
const findBrowser = () =>
  [process.env.CHROME_PATH, ...BROWSERS.map(onPath), MAC_CHROME].find((path) => path && existsSync(path));

async function installBrowser() {
  console.log('\nInstalling Chromium…');
  if (existsSync('/etc/debian_version') && !existsSync('/etc/lsb-release')) {
    const sudo = process.getuid() === 0 ? '' : 'sudo ';
    run(`${sudo}apt-get update -qq && ${sudo}apt-get install -y -qq chromium`);
    return findBrowser();
  }
  run('playwright-core install chromium');
  return (await import('playwright-core')).chromium.executablePath();
}

await import('./build.mjs');
process.env.CHROME_PATH = findBrowser() ?? (await installBrowser());

const hasPostgres = process.env.TEST_DATABASE_URL || existsSync('/usr/lib/postgresql') || onPath('initdb');
if (!hasPostgres && process.env.CI) throw new Error('PostgreSQL is not installed, and CI must test on it.');

// `npm test -- "acceptance check"` runs only the tests with those words in their names.
const only = process.argv[2] ? `-t ${JSON.stringify(process.argv[2])}` : '';
run(`vitest run --project rules --project embedded ${hasPostgres ? '--project postgres' : ''} ${only}`);
run(`npm test -s -w apps/mobile -- ${only}`);
run(`vitest run --project journeys --maxWorkers=2 ${only}`);
if (!hasPostgres)
  console.log('\nSkipped the PostgreSQL tests: install PostgreSQL 15 or later, or set TEST_DATABASE_URL.');
