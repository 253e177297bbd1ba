import { cp, mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import { extract } from 'tar';
import type { Services } from '../context';
import type { Db } from '../db/database';
import { applyMigrations, knownMigrations, refuseNewerFormat } from '../db/migrate';
import { holdsData } from '../db/upkeep';
import { dataTables, manifest, MANIFEST_FILE, ROWS_PER_BATCH } from './format';

async function unpack(file: string, folder: string) {
  try {
    await extract({
      file,
      cwd: folder,
      strict: true,
      filter: (_, entry) => 'type' in entry && !/Link/.test(entry.type),
    });
    return manifest.parse(JSON.parse(await readFile(join(folder, MANIFEST_FILE), 'utf8')));
  } catch (cause) {
    throw new Error(`${file} is not a whole pg-booking backup: ${(cause as Error).message}`, { cause });
  }
}

async function loadTables(db: Db, folder: string) {
  // Foreign keys come off for the load, so that tables can arrive in any order, and are checked as they go back on.
  const { rows: keys } = await sql<{ remove: string; add: string }>`
    SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS remove,
      format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) AS add
    FROM pg_constraint WHERE contype = 'f' AND connamespace = current_schema()::regnamespace`.execute(db);
  for (const key of keys) await sql.raw(key.remove).execute(db);

  let count = 0;
  for (const { file, table, columns } of await dataTables(db)) {
    const batch: string[] = [];
    const insertBatch = () =>
      sql`INSERT INTO ${table} (${columns})
        SELECT ${columns} FROM json_populate_recordset(NULL::${table}, ${`[${batch.splice(0).join()}]`})`.execute(
        db,
      );
    for await (const line of (await open(join(folder, file))).readLines()) {
      count++;
      if (batch.push(line) === ROWS_PER_BATCH) await insertBatch();
    }
    await insertBatch();
  }
  for (const key of keys) await sql.raw(key.add).execute(db);
  return count;
}

export async function restoreBackup({ db, uploadsDir }: Services, file: string) {
  if (await holdsData(db)) throw new Error('This database already holds data. Restore into an empty one.');
  const folder = await mkdtemp(join(dirname(uploadsDir), '.restore-'));
  try {
    const { migrations } = await unpack(file, folder);
    await refuseNewerFormat(migrations, 'This backup');
    const count = await db.transaction().execute(async (trx) => {
      // Rows load into the tables that they came from, and later migrations then carry them forward.
      await applyMigrations(trx, migrations);
      const loaded = await loadTables(trx, folder);
      await applyMigrations(trx, await knownMigrations());
      await cp(join(folder, 'uploads'), uploadsDir, { recursive: true });
      return loaded;
    });
    await sql`ANALYZE`.execute(db);
    return `Restored ${count} rows and the uploads.`;
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
