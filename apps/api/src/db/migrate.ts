import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { MIGRATIONS_DIR } from '../paths';
import type { Db } from './database';

const MIGRATION_LOCK = 1;

export const knownMigrations = async () => (await readdir(MIGRATIONS_DIR)).sort();

export async function appliedMigrations(db: Db) {
  const { rows } = await sql<{ name: string }>`SELECT name FROM migrations ORDER BY name`.execute(db);
  return rows.map(({ name }) => name);
}

export async function refuseNewerFormat(migrations: string[], holder: string) {
  const known = await knownMigrations();
  const unknown = migrations.find((name) => !known.includes(name));
  if (unknown)
    throw new Error(
      `${holder} was written by a newer release (it has ${unknown}). Upgrade pg-booking first.`,
    );
}

const textOf = (name: string) => readFile(join(MIGRATIONS_DIR, name), 'utf8');

async function lockMigrations(db: Db) {
  // Processes that start together take turns, and the later ones find nothing left to do.
  await sql`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(db);
  await sql`CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)`.execute(db);
  const applied = await appliedMigrations(db);
  await refuseNewerFormat(applied, 'This database');
  return applied;
}

/** Drops what the migrations made, and nothing else that shares the database. Call it inside a transaction. */
export async function undoMigrations(db: Db) {
  for (const migration of await lockMigrations(db)) {
    for (const [, kind, name] of (await textOf(migration)).matchAll(
      /^CREATE (TABLE|FUNCTION|SEQUENCE) (\w+)/gm,
    )) {
      await sql.raw(`DROP ${kind} IF EXISTS ${name} CASCADE`).execute(db);
    }
  }
  await sql`DELETE FROM migrations`.execute(db);
}

/** Applies the migrations that `db` lacks. Call it inside a transaction. */
export async function applyMigrations(db: Db, wanted: string[]) {
  const applied = await lockMigrations(db);
  for (const name of wanted.filter((each) => !applied.includes(each))) {
    await sql.raw(await textOf(name)).execute(db);
    await sql`INSERT INTO migrations VALUES (${name})`.execute(db);
  }
}

export const migrate = (db: Db) =>
  db.transaction().execute(async (trx) => applyMigrations(trx, await knownMigrations()));
