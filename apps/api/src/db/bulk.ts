import type { Instant } from '@pg-booking/shared/rules/dates';
import { sql, type Insertable } from 'kysely';
import type { Db } from './database';
import type { Tables } from './tables';

const ROWS_PER_STATEMENT = 2000;
const DELETED_PER_BATCH = 100;

export const snakeCase = (name: string) => name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

/** `column = ANY($1)`: unlike `IN`, one prepared statement serves any number of values. */
export const anyOf = <T>(values: readonly T[]) => sql<T>`ANY(${values})`;

/**
 * Inserts any number of rows that all have the same keys, passing them as one JSON value.
 * A `jsonb` column takes the value itself here, not its JSON text.
 */
export async function insertAll<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: Insertable<Tables[Table]>[],
) {
  const keys = Object.keys(rows[0] ?? {});
  const names = keys.map(snakeCase);
  const columns = sql.join(names.map((name) => sql.id(name)));
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const records = rows
      .slice(start, start + ROWS_PER_STATEMENT)
      .map((row: Record<string, unknown>) =>
        Object.fromEntries(keys.map((key, at) => [names[at], row[key]])),
      );
    await sql`INSERT INTO ${sql.table(table)} (${columns})
      SELECT ${columns} FROM json_populate_recordset(NULL::${sql.table(table)}, ${JSON.stringify(records)})`.execute(
      db,
    );
  }
}

/** One batch of a job that forgets old rows. `column` needs an index. Tells whether more is waiting. */
export async function deleteBefore<Table extends keyof Tables>(
  db: Db,
  table: Table,
  column: keyof Tables[Table] & string,
  before: Instant,
) {
  const { numAffectedRows } = await sql`
    DELETE FROM ${sql.table(table)} WHERE ctid = ANY(ARRAY(
      SELECT ctid FROM ${sql.table(table)} WHERE ${sql.ref(column)} < ${before} ORDER BY ${sql.ref(column)}
      LIMIT ${sql.lit(DELETED_PER_BATCH)} FOR UPDATE SKIP LOCKED))`.execute(db);
  return Number(numAffectedRows) === DELETED_PER_BATCH;
}
