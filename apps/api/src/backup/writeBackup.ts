import { appendFile, mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { Services } from '../context';
import type { Db } from '../db/database';
import { appliedMigrations } from '../db/migrate';
import { filesUnder, writeArchive } from './archive';
import { dataTables, MANIFEST_FILE, ROWS_PER_BATCH, UPLOADS_FOLDER, type Report } from './format';
import { withScratchFolder } from './scratchFolder';

async function dumpTables(snapshot: Db, folder: string, report: Report) {
  await mkdir(join(folder, 'tables'), { recursive: true });
  await writeFile(
    join(folder, MANIFEST_FILE),
    JSON.stringify({ migrations: await appliedMigrations(snapshot) }),
  );
  let count = 0;
  for (const { name, file, table, columns } of await dataTables(snapshot)) {
    await sql`DECLARE dump NO SCROLL CURSOR FOR SELECT row_to_json(r)::text AS line FROM (SELECT ${columns} FROM ${table}) r`.execute(
      snapshot,
    );
    for (let more = true; more;) {
      report(`Reading ${name}: ${count} rows so far`);
      const { rows } = await sql<{ line: string }>`FETCH ${sql.lit(ROWS_PER_BATCH)} FROM dump`.execute(
        snapshot,
      );
      // A json column keeps its own line breaks, which mean nothing between its values.
      await appendFile(
        join(folder, file),
        rows.map(({ line }) => `${line.replace(/[\r\n]/g, ' ')}\n`).join(''),
      );
      count += rows.length;
      more = rows.length > 0;
    }
    await sql`CLOSE dump`.execute(snapshot);
  }
  return count;
}

/** An earlier backup of that name is replaced only by a whole new one. */
export const writeBackup = (
  { db, uploadsDir }: Pick<Services, 'db' | 'uploadsDir'>,
  file: string,
  report: Report,
) =>
  withScratchFolder(`${file}.partial`, async (folder) => {
    const rowsDir = join(folder, 'rows');
    const count = await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((snapshot) => dumpTables(snapshot, rowsDir, report));
    // A file is written before its row, so listing them after the snapshot misses none.
    const draft = join(folder, 'backup.tgz');
    await writeArchive(draft, [filesUnder(rowsDir), filesUnder(uploadsDir, UPLOADS_FOLDER)], report);
    await rename(draft, file);
    return `Saved ${count} rows and the uploads to ${file}.`;
  });
