import { cp, mkdir, open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { extract } from 'tar';
import type { Services } from '../context';
import type { Db } from '../db/database';
import { applyMigrations, knownMigrations, refuseNewerFormat, undoMigrations } from '../db/migrate';
import { holdsData } from '../db/upkeep';
import { dataTables, manifest, MANIFEST_FILE, ROWS_PER_BATCH, UPLOADS_FOLDER, type Report } from './format';
import { withScratchFolder } from './scratchFolder';

async function unpack(file: string, folder: string, report: Report) {
  await mkdir(join(folder, UPLOADS_FOLDER));
  try {
    extract({
      // Otherwise it goes on writing after it has failed, into a folder that is being removed.
      sync: true,
      file,
      cwd: folder,
      strict: true,
      preserveOwner: false,
      maxReadSize: 64 * 1024,
      filter: (_, entry) => 'type' in entry && !/Link/.test(entry.type),
      onReadEntry: ({ path }) => report(`Unpacking ${path}`),
    });
    return manifest.parse(JSON.parse(await readFile(join(folder, MANIFEST_FILE), 'utf8')));
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    if (code === 'ENOSPC') throw cause;
    throw new Error(`${file} is not a whole pg-booking backup: ${message}`, { cause });
  }
}

/**
 * Foreign keys come off for the load, so that tables can arrive in any order, and are checked as they go back on.
 * Indexes do too, since building one at the end is much quicker than keeping it up row by row.
 */
async function withoutKeysAndIndexes<T>(db: Db, report: Report, load: () => Promise<T>) {
  const { rows: parts } = await sql<{ remove: string; add: string }>`
    SELECT format('DROP INDEX %I', relname) AS remove, pg_get_indexdef(oid) AS add
    FROM pg_class WHERE relkind = 'i' AND relnamespace = current_schema()::regnamespace
      AND oid NOT IN (SELECT conindid FROM pg_constraint)
    UNION ALL
    SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname),
      format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
    FROM pg_constraint WHERE contype = 'f' AND connamespace = current_schema()::regnamespace`.execute(db);
  for (const { remove } of parts) await sql.raw(remove).execute(db);
  const result = await load();
  for (const [at, { add }] of parts.entries()) {
    report(`Building indexes and checking keys: ${at} of ${parts.length}`);
    await sql.raw(add).execute(db);
  }
  return result;
}

async function loadTables(db: Db, folder: string, report: Report) {
  let count = 0;
  for (const { name, file, table, columns } of await dataTables(db)) {
    const batch: string[] = [];
    const insertBatch = () => {
      report(`Loading ${name}: ${count} rows so far`);
      return sql`INSERT INTO ${table} (${columns})
        SELECT ${columns} FROM json_populate_recordset(NULL::${table}, ${`[${batch.splice(0).join()}]`})`.execute(
        db,
      );
    };
    for await (const line of (await open(join(folder, file))).readLines()) {
      count++;
      if (batch.push(line) === ROWS_PER_BATCH) await insertBatch();
    }
    await insertBatch();
  }
  return count;
}

/** All of the backup or none of it: the rows go in under one transaction, which commits after the uploads are in place. */
export async function restoreBackup({ db, uploadsDir }: Services, file: string, report: Report) {
  if (await holdsData(db)) throw new Error('This database already holds data. Restore into an empty one.');
  return withScratchFolder(`${uploadsDir}.partial`, async (folder) => {
    const { migrations } = await unpack(file, folder, report);
    await refuseNewerFormat(migrations, 'This backup');
    const count = await db.transaction().execute(async (trx) => {
      // Rows load into the tables that they came from, and later migrations then carry them forward.
      // A server that was started here once has left empty tables of the newest kind, so those go first.
      await undoMigrations(trx);
      await applyMigrations(trx, migrations);
      const loaded = await withoutKeysAndIndexes(trx, report, () => loadTables(trx, folder, report));
      await applyMigrations(trx, await knownMigrations());
      report('Copying the uploads');
      await cp(join(folder, UPLOADS_FOLDER), uploadsDir, { recursive: true });
      return loaded;
    });
    await sql`ANALYZE`.execute(db);
    return `Restored ${count} rows and the uploads.`;
  });
}
