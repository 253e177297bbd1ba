import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import type { Pool } from './connection';
import type { Tables } from './tables';

/** Tables and columns are snake_case in SQL and camelCase here. */
export type Db = Kysely<Tables>;

export const databaseOn = (pool: Pool): Db =>
  new Kysely({
    // Kysely's type also asks for cursors, which we never use.
    dialect: new PostgresDialect({ pool: pool as unknown as PostgresPool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
