import { appendFile, cp, mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import { create } from 'tar';
import type { Services } from '../context';
import type { Db } from '../db/database';
import { appliedMigrations } from '../db/migrate';
import { hasTable } from '../db/upkeep';
import { dataTables, MANIFEST_FILE, ROWS_PER_BATCH } from './format';

async function dumpTables(snapshot: Db, folder: string) {
  await writeFile(
    join(folder, MANIFEST_FILE),
    JSON.stringify({ migrations: await appliedMigrations(snapshot) }),
  );
  await mkdir(join(folder, 'tables'));
  let count = 0;
  for (const { file, table, columns } of await dataTables(snapshot)) {
    await sql`DECLARE dump CURSOR FOR SELECT to_jsonb(r)::text AS line FROM (SELECT ${columns} FROM ${table}) r`.execute(
      snapshot,
    );
    for (let more = true; more;) {
      const { rows } = await sql<{ line: string }>`FETCH ${sql.lit(ROWS_PER_BATCH)} FROM dump`.execute(
        snapshot,
      );
      await appendFile(join(folder, file), rows.map(({ line }) => `${line}\n`).join(''));
      count += rows.length;
      more = rows.length > 0;
    }
    await sql`CLOSE dump`.execute(snapshot);
  }
  return count;
}

export async function writeBackup({ db, uploadsDir }: Services, file: string) {
  if (!(await hasTable(db, 'migrations'))) throw new Error('There is no database here to back up.');
  const folder = await mkdtemp(join(dirname(file), '.pg-booking-backup-'));
  try {
    const count = await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((snapshot) => dumpTables(snapshot, folder));
    // A file is written before its row, so copying after the snapshot misses none.
    await cp(uploadsDir, join(folder, 'uploads'), { recursive: true });
    const draft = join(folder, 'backup.tgz');
    await create({ file: draft, cwd: folder, gzip: true, portable: true, mode: 0o600 }, [
      MANIFEST_FILE,
      'tables',
      'uploads',
    ]);
    await rename(draft, file);
    return `Saved ${count} rows and the uploads to ${file}.`;
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
