import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/database';

// A backup is a gzipped tar of manifest.json, tables/<name>.jsonl (a row a line) and uploads/.
// Rows are plain JSON, so a backup of either database restores into either.

export const MANIFEST_FILE = 'manifest.json';
export const manifest = z.object({ migrations: z.array(z.string()) });

export const UPLOADS_FOLDER = 'uploads';

export const ROWS_PER_BATCH = 1000;

/** Gets a line of progress after each batch or file. */
export type Report = (line: string) => void;

/** The tables that a backup holds, each with the columns that can be written. */
export async function dataTables(db: Db) {
  const { rows } = await sql<{ name: string; columns: string[] }>`
    SELECT table_name AS name, array_agg(column_name::text ORDER BY ordinal_position) AS columns
    FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
    WHERE table_schema = current_schema() AND table_type = 'BASE TABLE' AND is_generated = 'NEVER'
      AND table_name NOT IN ('migrations', 'installation')
    GROUP BY table_name`.execute(db);
  return rows.map(({ name, columns }) => ({
    name,
    file: `tables/${name}.jsonl`,
    table: sql.id(name),
    columns: sql.join(columns.map((column) => sql.id(column))),
  }));
}
