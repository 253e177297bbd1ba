import { readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';
import { databaseOn } from './database';
import { startEmbeddedEngine } from './embeddedEngine';
import { embeddedPool } from './embeddedPool';
import { appliedMigrations, applyMigrations, knownMigrations, migrate } from './migrate';
import { hasTable } from './upkeep';

vi.mock('node:fs/promises', async (original) => {
  const fs = await original();
  return { ...fs, readFile: vi.fn(fs.readFile) };
});

const db = databaseOn(embeddedPool(await startEmbeddedEngine()));
afterAll(() => db.destroy());

test('an upgrade whose second migration fails changes nothing, and can be tried again', async () => {
  const known = await knownMigrations();
  const older = known.slice(0, -2);
  await db.transaction().execute((trx) => applyMigrations(trx, older));
  readFile.mockResolvedValueOnce('CREATE TABLE half_done ()').mockResolvedValueOnce('SELECT 1 / 0');

  await expect(migrate(db)).rejects.toThrow('division by zero');

  expect(await hasTable(db, 'half_done')).toBe(false);
  expect(await appliedMigrations(db)).toEqual(older);
  await migrate(db);
  expect(await appliedMigrations(db)).toEqual(known);
});

test('a database from a newer release is refused', async () => {
  await migrate(db);
  await sql`INSERT INTO migrations VALUES ('999_future.sql')`.execute(db);
  await expect(migrate(db)).rejects.toThrow('newer release');
});
