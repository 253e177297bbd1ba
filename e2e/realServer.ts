import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { callApi } from '@pg-booking/fake-api/callApi';
import { vi } from 'vitest';

/** Runs `pg-booking demo` from the source, as its own process, with a few sample PGs. */
export async function startDemo({ pgs = 12 } = {}) {
  const dir = await mkdtemp(join(tmpdir(), 'pg-booking-demo-'));
  const args = ['--import', 'tsx', 'apps/api/src/cli/main.ts', 'demo', '--dir', dir, '--pgs', String(pgs)];
  const server = spawn(process.execPath, args, {
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  let output = '';
  server.stdout.on('data', (text) => (output += text));

  const printed = (pattern) =>
    vi.waitUntil(
      () => {
        if (server.exitCode !== null) throw new Error(`The demo stopped:\n${output}`);
        return [...output.matchAll(pattern)].at(-1)?.[1];
      },
      { timeout: 110_000, interval: 100 },
    );

  const url = await printed(/API: +(\S+)\/api/g);
  return {
    url,
    /** The sample owner of the PGs in Pune. */
    owner: { phone: await printed(/Owner +(\S+)/g), password: await printed(/password (\S+)/g) },
    /** `phone` is ten digits. */
    codeFor: (phone) => printed(new RegExp(`code for \\+91${phone}: (\\d{6})`, 'g')),
    call: (call) => callApi(url, call),
    async stop() {
      server.kill();
      await exited;
      await rm(dir, { recursive: true, force: true });
    },
  };
}
