// Installs the product outside the checkout, as a stranger would, and books a stay in its demo.
// It takes a tarball from `npm pack`, or with --git the last commit through a git URL.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { actorFor } from '@pg-booking/fake-api/actor';
import { callApi } from '@pg-booking/fake-api/callApi';
import type { Call } from '@pg-booking/fake-api/control';
import { drawPhoto } from '@pg-booking/fake-api/photo';
import { startProcess } from '@pg-booking/fake-api/process';
import { createBuilders } from '@pg-booking/fake-api/world';
import { launchChromium } from './chromium';

const folder = mkdtempSync(join(tmpdir(), 'pg-booking-install-'));
const npm = (cwd: string, ...args: string[]) =>
  execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] }).trim();

function install() {
  const source = process.argv.includes('--git')
    ? `git+${pathToFileURL('.')}`
    : join(folder, npm('.', 'pack', '--silent', '--pack-destination', folder));
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', '--no-audit', '--no-fund', source);
  const tooling = readdirSync(join(folder, 'node_modules')).filter((name) => /expo|metro|react/.test(name));
  assert.deepEqual(tooling, []);
}

async function openPages(url: string) {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    const missing: string[] = [];
    page.on('response', (reply) => reply.status() === 404 && missing.push(reply.url()));
    await page.goto(url);
    await page.getByRole('tab', { name: 'Explore' }).waitFor();
    await page.goto(`${url}/console`);
    await page.getByRole('button', { name: 'Sign in' }).waitFor();
    assert.deepEqual(missing, []);
  } finally {
    await browser.close();
  }
}

async function bookStay({ url, printed }: Awaited<ReturnType<typeof startProcess>>) {
  const call = (request: Call) => callApi(url, request);
  const demo = createBuilders({
    call,
    now: async () => new Date().toISOString(),
    codeFor: (phone) => printed(new RegExp(`code for \\${phone}: (\\d+)`)),
    createOperator: () => assert.fail('The demo has its own operator.'),
    drawPhoto,
  });
  const owner = await actorFor(
    { call },
    { phone: await printed(/Owner +(\S+)/), password: await printed(/password (\S+)/) },
  );
  const photo = await owner.must.upload('/uploads', await demo.newPhoto());
  const { booking } = await demo.givenConfirmedStay(
    await demo.givenLivePg({ owner, photoUrls: [photo.url] }),
  );
  assert.equal(booking.status, 'Confirmed');
}

try {
  install();
  const command = join(folder, 'node_modules/.bin/pg-booking');
  const server = await startProcess([command, 'demo', '--dir', join(folder, 'demo'), '--pgs', '6']);
  try {
    await openPages(server.url);
    await bookStay(server);
  } finally {
    await server.stop();
  }
  console.log('Installed: the app and the console open, and a booking goes through.');
} finally {
  rmSync(folder, { recursive: true, force: true });
}
