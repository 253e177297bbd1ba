import { sql, type Insertable } from 'kysely';
import type { Db } from './database';
import type { Tables } from './tables';

const ROWS_PER_STATEMENT = 2000;

const snakeCase = (name: string) => name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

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
