import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { callApi } from '@pg-booking/fake-api/callApi';
import type { Call } from '@pg-booking/fake-api/control';
import { FROM_SOURCE, startProcess } from '@pg-booking/fake-api/process';

/** Runs `pg-booking demo` as its own process, with a few sample PGs. It serves the app from dist/web. */
export async function startDemo({ pgs = 12 } = {}) {
  const dir = await mkdtemp(join(tmpdir(), 'pg-booking-demo-'));
  const { url, printed, stop } = await startProcess([
    ...FROM_SOURCE,
    'demo',
    '--dir',
    dir,
    '--pgs',
    String(pgs),
  ]);
  const password = await printed(/password (\S+)/);
  return {
    url,
    seeker: { phone: await printed(/Seeker +(\S+)/), password },
    /** The sample owner of the PGs in Pune. */
    owner: { phone: await printed(/Owner +(\S+)/), password },
    /** `phone` is ten digits. */
    codeFor: (phone: string) => printed(new RegExp(`code for \\+91${phone}: (\\d{6})`)),
    call: (call: Call) => callApi(url, call),
    async stop() {
      await stop();
      await rm(dir, { recursive: true, force: true });
    },
  };
}
