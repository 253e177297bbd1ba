import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { givenSite } from './site';

const LONG = { timeout: 300_000 };
const OPERATOR = { phone: '9800000001', password: 'Abc@12345' };
const SEARCH = { method: 'GET', path: '/pgs' };

const failure = (words) => ({ status: 1, stderr: expect.stringContaining(words) });
const success = (words) => ({ status: 0, stdout: expect.stringContaining(words) });
const uploadsOf = ({ dataDir }) =>
  readdirSync(join(dataDir, 'uploads'), { recursive: true })
    .filter((name) => name.includes('.'))
    .sort();

/** Backs up a site while it is served, and checks that `target` serves the same afterwards. */
async function move(source, server, target) {
  const file = join(source.dataDir, 'backup.tgz');
  const [, rows] = (await source.run(['backup', file])).stdout.match(/Saved (\d+) rows/);
  expect(readdirSync(source.dataDir).filter((name) => name.includes('partial'))).toEqual([]);

  expect(await target.run(['restore', file])).toMatchObject(success(`Restored ${rows} rows`));
  const restored = await target.serve();
  expect((await restored.call(SEARCH)).body).toEqual((await server.call(SEARCH)).body);
  expect(await restored.call({ method: 'POST', path: '/auth/login', body: OPERATOR })).toMatchObject({
    status: 200,
  });
  expect(uploadsOf(target)).toEqual(uploadsOf(source));
  return restored;
}

test('a running embedded server moves to PostgreSQL and back through backups', LONG, async () => {
  const site = await givenSite({ databaseUrl: '' });
  expect(await site.run(['backup', join(site.dataDir, 'none.tgz')])).toMatchObject(failure('no database'));
  expect(existsSync(join(site.dataDir, 'database'))).toBe(false);
  expect(await site.run(['sample', '--pgs', '8'])).toMatchObject(success('Database: embedded'));
  expect(await site.run(['sample', '--pgs', '8'])).toMatchObject(failure('already holds data'));

  const server = await site.serve();
  expect((await server.call(SEARCH)).body.items).toHaveLength(8);
  for (const args of [['serve'], ['sample', '--pgs', '1'], ['restore', 'package.json']])
    expect(await site.run(args)).toMatchObject(failure('Another pg-booking process'));
  expect(statSync(join(site.dataDir, 'control.sock')).mode & 0o777).toBe(0o600);
  expect(
    await site.run(['create-operator', OPERATOR.phone], { input: `${OPERATOR.password}\n` }),
  ).toMatchObject(success('Created the operator'));

  const onPostgres = await givenSite();
  await move(onPostgres, await move(site, server, onPostgres), await givenSite({ databaseUrl: '' }));
});

test('a database from a newer release is not served', async () => {
  const site = await givenSite();
  await (await site.serve()).stop();
  await site.inspect(({ db }) => sql`INSERT INTO migrations VALUES ('999_future.sql')`.execute(db));

  expect(await site.run(['serve'])).toMatchObject(failure('written by a newer release'));
});
