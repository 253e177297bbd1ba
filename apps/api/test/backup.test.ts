import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startFakeApi } from '@pg-booking/fake-api';
import { actorFor } from '@pg-booking/fake-api/actor';
import { PASSWORD } from '@pg-booking/fake-api/world';
import { sql } from 'kysely';
import { create, extract } from 'tar';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { dataTables } from '../src/backup/format';
import { restoreBackup } from '../src/backup/restoreBackup';
import { writeBackup } from '../src/backup/writeBackup';
import { appliedMigrations, knownMigrations } from '../src/db/migrate';
import { holdsData } from '../src/db/upkeep';
import { warmUpSearch } from '../src/features/search/warmUp';
import { postgresUrl } from './world';

/** Sample data with a row in every table, as release 0.1.0 saved it on 2 April 2027. Never make it anew. */
const RELEASED = 'apps/api/test/fixtures/sample-0.1.0.backup';
/** What later migrations replace with something worked out from the rest. */
const DERIVED = ['listings', 'reminder_checks'];

const folder = mkdtempSync(join(tmpdir(), 'pg-booking-backup-'));
afterAll(() => rmSync(folder, { recursive: true }));
const quietly = () => {};

function unpack(file) {
  const cwd = mkdtempSync(join(folder, 'unpacked-'));
  extract({ file, cwd, sync: true });
  return cwd;
}

async function givenEmptyServer() {
  const world = await startFakeApi({ postgresUrl });
  onTestFinished(world.close);
  return world;
}

const filesIn = (root) =>
  Object.fromEntries(
    readdirSync(root, { recursive: true })
      .filter((name) => statSync(join(root, name)).isFile())
      .map((name) => [name, readFileSync(join(root, name), 'base64')]),
  );

async function rowsIn(db) {
  const tables = {};
  for (const { name, table } of await dataTables(db)) {
    const { rows } = await sql`SELECT to_jsonb(t)::text AS row FROM ${table} t ORDER BY 1`.execute(db);
    tables[name] = rows.map(({ row }) => row);
  }
  return tables;
}

const indexesIn = async (db) =>
  (await sql`SELECT indexdef FROM pg_indexes WHERE schemaname = current_schema() ORDER BY 1`.execute(db))
    .rows;

test('a backup of the first release opens whole, and is carried through every later migration', async () => {
  const world = await givenEmptyServer();
  const { db, uploadsDir } = world.services;
  const indexes = await indexesIn(db);

  expect(await restoreBackup(world.services, RELEASED, quietly)).toBe('Restored 71 rows and the uploads.');

  expect(await appliedMigrations(db)).toEqual(await knownMigrations());
  expect(await indexesIn(db)).toEqual(indexes);
  const saved = unpack(RELEASED);
  expect(filesIn(uploadsDir)).toEqual(filesIn(join(saved, 'uploads')));
  for (const file of readdirSync(join(saved, 'tables'))) {
    const name = file.replace('.jsonl', '');
    if (DERIVED.includes(name)) continue;
    const rows = `[${readFileSync(join(saved, 'tables', file), 'utf8')
      .trim()
      .split('\n')}]`;
    // Each saved value is read as its column's type, so that the session's time zone does not matter.
    const lost = await sql`
      SELECT saved FROM jsonb_array_elements(${rows}) saved WHERE NOT EXISTS (
        SELECT FROM ${sql.id(name)} t WHERE to_jsonb(t) = to_jsonb(jsonb_populate_record(t, saved)))`.execute(
      db,
    );
    expect(lost.rows, name).toEqual([]);
  }

  await world.setDay('2027-04-02');
  await warmUpSearch(world.services);
  await world.runJobs();
  const signIn = (phone) => actorFor(world.control, { phone, password: PASSWORD });
  const [owner, seeker] = [await signIn('+916000000001'), await signIn('+916000000002')];
  expect((await seeker.must.get('/pgs')).items).toMatchObject([
    { name: 'Sample PG', bedsFree: 3, ratingAvg: 4, isSample: true },
  ]);
  const stay = (await seeker.must.get('/bookings')).items.find(({ type }) => type === 'month');
  expect(await seeker.must.get(`/bookings/${stay.id}`)).toMatchObject({
    outstanding: 8450,
    nextDueDate: '2027-05-01',
    note: 'Sample note 😀\nsecond line',
    rooms: [{ number: '201' }],
  });
  expect(await owner.must.get('/owner/dues')).toMatchObject({ count: 3, outstanding: 10_550 });
  const reminders = (await seeker.must.get('/notifications')).items.filter(({ kind }) => kind === 'rentDue');
  expect(reminders).toHaveLength(2);
  const payment = { amount: 450, paidOn: '2027-04-02', method: 'cash', period: '2027-04' };
  expect(await owner.must.post(`/bookings/${stay.id}/payments`, payment)).toMatchObject({ receiptNumber: 3 });
});

test('a new backup brings back every row and upload, and only into an empty database', async () => {
  const [source, target] = [await givenEmptyServer(), await givenEmptyServer()];
  await restoreBackup(source.services, RELEASED, quietly);
  await warmUpSearch(source.services);
  await source.setDay('2027-04-02');
  await source.runJobs();
  const file = join(folder, 'new.tgz');

  await writeBackup(source.services, file, quietly);
  await restoreBackup(target.services, file, quietly);

  expect(await rowsIn(target.services.db)).toEqual(await rowsIn(source.services.db));
  expect(filesIn(target.services.uploadsDir)).toEqual(filesIn(source.services.uploadsDir));
  expect(statSync(file).mode & 0o777).toBe(0o600);
  await expect(restoreBackup(target.services, file, quietly)).rejects.toThrow('already holds data');
  // A backup holds no counters, so a table that used one would hand out its numbers again.
  expect((await sql`SELECT sequencename FROM pg_sequences`.execute(source.services.db)).rows).toEqual([]);
});

test('a cut, foreign, inconsistent or newer backup is refused and leaves nothing behind', async () => {
  const { services } = await givenEmptyServer();
  const file = join(folder, 'bad.tgz');
  const whole = readFileSync(RELEASED);
  function withFileChanged(name, text) {
    const cwd = unpack(RELEASED);
    writeFileSync(join(cwd, name), text);
    return create({ cwd, gzip: true, sync: true }, ['.']).read();
  }

  for (const [bytes, message] of [
    [whole.subarray(0, whole.length / 2), 'not a whole pg-booking backup'],
    [whole.subarray(0, -20), 'not a whole pg-booking backup'],
    ['Dear diary', 'not a whole pg-booking backup'],
    [withFileChanged('tables/rooms.jsonl', ''), 'violates foreign key'],
    [withFileChanged('manifest.json', '{"migrations":["999_future.sql"]}'), 'newer release'],
  ]) {
    writeFileSync(file, bytes);
    await expect(restoreBackup(services, file, quietly)).rejects.toThrow(message);
    expect(await holdsData(services.db)).toBe(false);
    expect(filesIn(services.uploadsDir)).toEqual({});
  }
});
