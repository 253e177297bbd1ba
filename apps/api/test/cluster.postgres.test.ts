import { once } from 'node:events';
import { copyFileSync, mkdirSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { audit } from '@pg-booking/fake-api/drills/audit';
import { startTraffic } from '@pg-booking/fake-api/drills/traffic';
import { findPostgres, startPostgres } from '@pg-booking/fake-api/postgres';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { givenServerDatabase, givenSite } from './site';

const LONG = { timeout: 300_000 };
const HEALTH = { method: 'GET', path: '/health' };
const UNAVAILABLE = { status: 503, body: { code: 'unavailable' } };

const serveThree = (site) => Promise.all([site.serve(), site.serve(), site.serve()]);

/** Ages the monthly stays, so that each has a reminder waiting when the next process starts. */
const makeRemindersDue = ({ db }) =>
  sql`UPDATE bookings SET check_in = check_in - 45, created_at = created_at - interval '45 days',
    answered_at = answered_at - interval '45 days', remind_at = 'epoch' WHERE type = 'month'`.execute(db);

// It stops its database, so it needs a server of its own.
test.runIf(findPostgres())(
  'three processes outlive a kill and a database crash, and double nothing',
  LONG,
  async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.remove);
    const site = await givenSite({ databaseUrl: postgres.url });
    // All three find the database empty, and race to migrate it.
    const first = await serveThree(site);
    const home = await site.givenLivePg({ rooms: [{ sharing: 6 }] });
    for (let bed = 0; bed < 6; bed++) await site.givenConfirmedStay(home, { type: 'month' });
    expect(await Promise.all(first.map((server) => server.stop()))).toEqual([0, 0, 0]);
    await site.inspect(makeRemindersDue);

    const [victim, ...survivors] = await serveThree(site);
    const traffic = await startTraffic(site);
    await traffic.flowing();
    await victim.stop('SIGKILL');
    await traffic.flowing();
    await postgres.crash();
    for (const server of survivors) expect(await server.call(HEALTH)).toMatchObject(UNAVAILABLE);
    await postgres.start();
    for (let round = 0; round < 5; round++) await traffic.flowing();
    const acknowledged = await traffic.stop();

    for (const server of survivors) expect(await server.call(HEALTH)).toMatchObject({ status: 200 });
    await site.inspect(async (services) => {
      expect(await audit(services, acknowledged)).toEqual([]);
      const reminded = await services.db.selectFrom('rentReminders').select('bookingId').distinct().execute();
      expect(reminded).toHaveLength(6);
    });
  },
);

test(
  'processes share the limits on codes, and one that would not share uploads or tokens is refused',
  LONG,
  async () => {
    const site = await givenSite();
    const servers = await serveThree(site);
    const phone = '+919876543210';
    const askEach = (path, body) =>
      Promise.all([...servers, ...servers].map(({ call }) => call({ method: 'POST', path, body })));

    const sends = await askEach('/auth/otp/send', { phone });
    expect(sends.map(({ status }) => status).sort()).toEqual([200, 429, 429, 429, 429, 429]);
    const code = await site.codeFor(phone);
    const guesses = await askEach('/auth/otp/verify', {
      phone,
      code: code === '000000' ? '000001' : '000000',
    });
    expect(guesses.filter(({ body }) => body.message.includes('not right'))).toHaveLength(5);
    for (const { body } of await askEach('/auth/otp/verify', { phone, code }))
      expect(body.message).toContain('Too many wrong tries');

    await site.givenOwner();
    const [empty, secretOnly] = [join(site.dataDir, 'empty'), join(site.dataDir, 'secret-only')];
    mkdirSync(secretOnly);
    copyFileSync(join(site.dataDir, 'secret'), join(secretOnly, 'secret'));
    for (const [DATA_DIR, ...args] of [
      [empty, 'serve'],
      [secretOnly, 'serve'],
      [secretOnly, 'backup', join(empty, 'backup')],
    ]) {
      expect(await site.run(args, { settings: { DATA_DIR } })).toMatchObject({
        status: 1,
        stderr: expect.stringContaining('another DATA_DIR'),
      });
    }
  },
);

/** A link to the database that can go silent, as a failed network does, without closing anything. */
async function givenLinkTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const link = { isSilent: false, url: '' };
  const relay = (from, to) =>
    from
      .on('data', (bytes) => link.isSilent || to.write(bytes))
      .on('error', () => to.destroy())
      .on('close', () => to.destroy());
  const server = createServer((near) => {
    const far = connect(target);
    relay(near, far);
    relay(far, near);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  url.host = `127.0.0.1:${server.address().port}`;
  return Object.assign(link, { url: url.href });
}

test('a database that hangs gives 503, and the server recovers when it answers again', LONG, async () => {
  const link = await givenLinkTo(await givenServerDatabase());
  const site = await givenSite({ databaseUrl: link.url });
  const server = await site.serve();
  const traffic = await startTraffic(site);
  await traffic.flowing();

  link.isSilent = true;
  // More than the pool holds, so that some wait on old connections, some on new ones and some for a turn.
  const replies = await Promise.all(Array.from({ length: 15 }, () => server.call(HEALTH)));
  link.isSilent = false;

  for (const reply of replies) expect(reply).toMatchObject(UNAVAILABLE);
  await traffic.flowing();
  const acknowledged = await traffic.stop();
  expect(await site.inspect((services) => audit(services, acknowledged))).toEqual([]);
});
