import { sql } from 'kysely';
import type { Db } from './database';

/** The embedded database has no background workers, so nothing else vacuums it or trims its log. */
export async function tidyEmbedded(db: Db) {
  // Its counts of changed rows otherwise reach the view late.
  await sql`SELECT pg_stat_force_next_flush()`.execute(db);
  const { rows } = await sql<{ name: string }>`
    SELECT relname AS name FROM pg_stat_user_tables
    WHERE n_dead_tup + n_mod_since_analyze > 50 + n_live_tup / 10`.execute(db);
  for (const { name } of rows) await sql`VACUUM ANALYZE ${sql.id(name)}`.execute(db);
  await sql`CHECKPOINT`.execute(db);
}

/** Whether anybody has an account, which every other record depends on. */
export async function holdsData(db: Db) {
  if (!(await hasTable(db, 'users'))) return false;
  return (await db.selectFrom('users').select('id').limit(1).execute()).length > 0;
}

export async function hasTable(db: Db, name: string) {
  const { rows } = await sql`SELECT 1 WHERE to_regclass(${name}) IS NOT NULL`.execute(db);
  return rows.length > 0;
}
