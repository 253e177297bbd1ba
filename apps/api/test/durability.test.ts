import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { Agent, request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { audit } from '@pg-booking/fake-api/drills/audit';
import { crashDrill } from '@pg-booking/fake-api/drills/crashDrill';
import { startTraffic } from '@pg-booking/fake-api/drills/traffic';
import { FROM_SOURCE } from '@pg-booking/fake-api/process';
import { expect, test } from 'vitest';
import { givenSite } from './site';
import { postgresUrl } from './world';

const LONG = 300_000;
const UNAVAILABLE = { status: 503, body: { code: 'unavailable' } };
const FEEDBACK = { target: 'support', text: 'Hello' };

const bearerOf = async (person) => ({ authorization: `Bearer ${(await person.signIn()).accessToken}` });

test('kill -9 loses no acknowledged write and leaves none half applied', { timeout: LONG }, async () => {
  const site = await givenSite();

  const { acknowledged, faults } = await crashDrill(site, 3);

  expect(faults).toEqual([]);
  expect(acknowledged.payments.length).toBeGreaterThanOrEqual(3);
  // The audit does notice a write that is not there.
  acknowledged.payments.push('no-such-payment');
  expect(await site.inspect((services) => audit(services, acknowledged))).toEqual(['lost: no-such-payment']);
});

test('a full disk answers 503, damages nothing, and needs no restart', { timeout: LONG }, async () => {
  const site = await givenSite({
    program: FROM_SOURCE.toSpliced(-1, 0, '--import', './apps/api/test/fullDisk.ts'),
  });
  const server = await site.serve();
  const headers = await bearerOf(await site.givenSeeker());
  const traffic = await startTraffic(site);
  await traffic.flowing();

  const full = join(site.dataDir, 'full');
  writeFileSync(full, '');
  const file = await site.newPhoto();
  expect(await server.call({ method: 'POST', path: '/uploads', headers, file })).toMatchObject(UNAVAILABLE);
  if (!postgresUrl)
    expect(await server.call({ method: 'POST', path: '/feedback', headers, body: FEEDBACK })).toMatchObject(
      UNAVAILABLE,
    );
  rmSync(full);

  await traffic.flowing();
  const acknowledged = await traffic.stop();
  expect(await server.stop()).toBe(0);
  expect(await site.inspect((services) => audit(services, acknowledged))).toEqual([]);
});

test('a backup taken during a stream of writes holds one whole moment', { timeout: LONG }, async () => {
  const [site, restored] = [await givenSite(), await givenSite()];
  await site.serve();
  const traffic = await startTraffic(site);
  await traffic.flowing();
  const file = join(restored.dataDir, 'backup.tgz');

  const before = structuredClone(traffic.acknowledged);
  expect(await site.run(['backup', file])).toMatchObject({ status: 0 });
  await traffic.stop();

  expect(await restored.run(['restore', file])).toMatchObject({ status: 0 });
  const faults = await restored.inspect((services) => audit(services, before));
  expect(faults.filter((fault) => !fault.startsWith('never acknowledged'))).toEqual([]);
});

test('SIGTERM takes no new connection, and finishes the request in flight', async () => {
  const site = await givenSite();
  const server = await site.serve();
  const inFlight = request(`${server.url}/api/feedback`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      ...(await bearerOf(await site.givenSeeker())),
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(inFlight, 'continue');

  const exitCode = server.stop('SIGTERM');
  const isListening = () => server.call({ method: 'GET', path: '/health' }).then(Boolean, () => false);
  await expect.poll(isListening, { timeout: 60_000 }).toBe(false);
  const [reply] = await once(inFlight.end(JSON.stringify(FEEDBACK)), 'response');

  expect(reply.statusCode).toBe(201);
  const { id } = await json(reply);
  expect(await exitCode).toBe(0);
  expect(await site.inspect(({ db }) => db.selectFrom('feedback').select('id').execute())).toEqual([{ id }]);
});
