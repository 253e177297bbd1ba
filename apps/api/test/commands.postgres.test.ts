import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { callApi } from '@pg-booking/fake-api/callApi';
import { FROM_SOURCE, startProcess } from '@pg-booking/fake-api/process';
import { createServerDatabase } from '@pg-booking/fake-api/testDatabase';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { postgresUrl } from './world';

const folder = mkdtempSync(join(tmpdir(), 'pg-booking-commands-'));
afterAll(() => rmSync(folder, { recursive: true, force: true }));

const OPERATOR = { phone: '9800000001', password: 'Abc@12345' };
const placeAt = (name, DATABASE_URL = '') => ({ DATA_DIR: join(folder, name), DATABASE_URL });

const command = (place, args, input = '') =>
  spawnSync(process.execPath, [...FROM_SOURCE, ...args], {
    env: { ...process.env, ...place },
    input,
    encoding: 'utf8',
  });

async function serve(place) {
  const server = await startProcess([...FROM_SOURCE, 'serve'], place);
  onTestFinished(() => void server.stop('SIGKILL'));
  const call = (method, path, rest = {}) => callApi(server.url, { method, path, ...rest });
  return { ...server, call };
}

async function onServerDatabase(name) {
  const { url, drop } = await createServerDatabase(postgresUrl);
  onTestFinished(drop);
  return placeAt(name, url);
}

test('a running embedded server refuses a second one, and its backup restores into PostgreSQL', async () => {
  const place = placeAt('source');
  const file = join(folder, 'backup.tgz');
  expect(command(place, ['backup', file])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('no database'),
  });
  expect(command(place, ['sample', '--pgs', '8'])).toMatchObject({ status: 0 });

  const source = await serve(place);
  expect(command(place, ['serve'])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Another pg-booking process'),
  });
  expect(statSync(join(place.DATA_DIR, 'control.sock')).mode & 0o777).toBe(0o600);
  expect(command(place, ['create-operator', OPERATOR.phone], `${OPERATOR.password}\n`)).toMatchObject({
    status: 0,
  });
  const saved = command(place, ['backup', file]).stdout.match(/Saved (\d+) rows/)[1];
  const { body: cards } = await source.call('GET', '/pgs');
  expect(cards.items).toHaveLength(8);
  expect(await source.stop()).toBe(0);

  const target = await onServerDatabase('target');
  expect(command(target, ['restore', file])).toMatchObject({
    status: 0,
    stdout: expect.stringContaining(`Restored ${saved} rows`),
  });
  expect(command(target, ['restore', file])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('already holds data'),
  });
  const restored = await serve(target);
  expect((await restored.call('GET', '/pgs')).body).toEqual(cards);
  expect(await restored.call('POST', '/auth/login', { body: OPERATOR })).toMatchObject({ status: 200 });
  const uploadsIn = ({ DATA_DIR }) => readdirSync(join(DATA_DIR, 'uploads'), { recursive: true }).sort();
  expect(uploadsIn(target)).toEqual(uploadsIn(place));
  expect(command(placeAt('elsewhere', target.DATABASE_URL), ['serve'])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('another DATA_DIR'),
  });
}, 300_000);

test('every acknowledged write survives kill -9 of the embedded server', async () => {
  const place = placeAt('crash');
  const first = await startProcess([...FROM_SOURCE, 'demo', '--dir', place.DATA_DIR, '--pgs', '1']);
  const body = {
    phone: await first.printed(/Owner +(\S+)/),
    password: await first.printed(/password (\S+)/),
  };
  const { accessToken } = (await callApi(first.url, { method: 'POST', path: '/auth/login', body })).body;
  const headers = { authorization: `Bearer ${accessToken}` };
  await first.stop('SIGKILL');

  const acknowledged = [];
  let pgPath;
  for (const round of [1, 2]) {
    const server = await serve(place);
    pgPath ??= `/owner/pgs/${(await server.call('GET', '/owner/pgs', { headers })).body.items[0].id}`;
    const addRoom = async (door) => {
      const room = { number: `K${round}-${door}`, sharing: 2, beds: 2, monthlyRent: 8000, dayRate: 600 };
      const reply = await server.call('POST', `${pgPath}/rooms`, { headers, body: room }).catch(() => null);
      if (reply?.status === 201) acknowledged.push(room.number);
    };
    await addRoom(0);
    const writes = Array.from({ length: 60 }, (_, door) => addRoom(door + 1));
    await setTimeout(200);
    await server.stop('SIGKILL');
    await Promise.all(writes);
  }

  const { rooms } = (await (await serve(place)).call('GET', pgPath, { headers })).body;
  expect(acknowledged.length).toBeGreaterThanOrEqual(2);
  expect(rooms.map(({ number }) => number)).toEqual(expect.arrayContaining(acknowledged));
}, 300_000);
