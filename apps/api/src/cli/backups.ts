import { existsSync, statSync } from 'node:fs';
import { dirname } from 'node:path';
import { restoreBackup } from '../backup/restoreBackup';
import { withScratchFolder } from '../backup/scratchFolder';
import { writeBackup } from '../backup/writeBackup';
import { hasTable } from '../db/upkeep';
import { askServer } from '../server/chores';
import type { Settings } from '../server/settings';
import { refuseForeignDataDir } from '../server/sharedFolder';
import { DatabaseInUse, embeddedDirOf, uploadsDirOf, withStorage } from '../server/storage';
import { showLatest } from './progress';

export async function backUp(settings: Settings, file: string) {
  if (!existsSync(settings.DATABASE_URL ? settings.DATA_DIR : embeddedDirOf(settings)))
    throw new Error(`There is no database to back up in ${settings.DATA_DIR}. Check DATA_DIR.`);
  if (!existsSync(dirname(file)))
    throw new Error(`There is no folder ${dirname(file)} to save the backup in.`);
  if (existsSync(file) && !statSync(file).isFile())
    throw new Error(`${file} is not a file. Name the file to write.`);

  const saveFrom = (place: Settings) =>
    withStorage(place, async (services) => {
      if (!(await hasTable(services.db, 'migrations')))
        throw new Error('There is no database here to back up.');
      // With the wrong folder, the backup would look whole and hold no uploads.
      if (place.DATABASE_URL) await refuseForeignDataDir(services);
      return writeBackup({ db: services.db, uploadsDir: uploadsDirOf(settings) }, file, showLatest());
    });

  return saveFrom(settings).catch((error) => {
    if (!(error instanceof DatabaseInUse)) throw error;
    return withScratchFolder(`${file}.partial-database`, async (DATA_DIR) => {
      const copy = { ...settings, DATA_DIR };
      console.log('Asking the server for a copy of its database…');
      console.log(await askServer(settings, { name: 'copy-database', folder: embeddedDirOf(copy) }));
      return saveFrom(copy);
    });
  });
}

export async function restore(settings: Settings, file: string) {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) throw new Error(`There is no file ${file}.`);
  return withStorage(settings, async (services) => {
    const outcome = await restoreBackup(services, file, showLatest());
    // Ties the database to the folder that got its uploads.
    if (settings.DATABASE_URL) await refuseForeignDataDir(services);
    return outcome;
  });
}
