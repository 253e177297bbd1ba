import { fsyncSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';
import { databaseOn } from './database';
import { startEmbeddedEngine } from './embeddedEngine';
import { embeddedPool } from './embeddedPool';
import { tidyEmbedded } from './upkeep';

vi.mock('node:fs', async (original) => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

const folder = mkdtempSync(join(tmpdir(), 'pg-booking-engine-'));
const db = databaseOn(embeddedPool(await startEmbeddedEngine(folder)));
afterAll(() => db.destroy().then(() => rmSync(folder, { recursive: true })));

test('each commit is synced to disk', async () => {
  await sql`CREATE TABLE commits (n int)`.execute(db);
  for (let n = 0; n < 10; n++) {
    fsyncSync.mockClear();
    await sql`INSERT INTO commits VALUES (${n})`.execute(db);
    expect(fsyncSync).toHaveBeenCalled();
  }
});

test('upkeep stops a much-updated table from growing', async () => {
  await sql`CREATE TABLE churn AS SELECT generate_series(1, 5000) AS n`.execute(db);
  const size = async () => (await sql`SELECT pg_relation_size('churn') AS bytes`.execute(db)).rows[0].bytes;
  const before = await size();
  for (let round = 0; round < 10; round++) {
    await sql`UPDATE churn SET n = n + 1`.execute(db);
    await tidyEmbedded(db);
  }
  expect(await size()).toBeLessThan(before * 3);
});
