import { constants } from 'node:fs';
import { copyFile, mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Db } from '../db/database';

/** File times are coarse: a file changed this recently could change again and keep its time. */
const SETTLED_AFTER_MS = 2000;

/** Makes `to` match `from`, skipping each file that still has the time of change noted in `copied`. */
async function mirror(from: string, to: string, copied: Map<string, number>) {
  await mkdir(to, { recursive: true, mode: 0o700 });
  const names = new Set(await readdir(from));
  for (const name of await readdir(to)) if (!names.has(name)) await rm(join(to, name), { recursive: true });

  for (const name of names) {
    const [source, target] = [join(from, name), join(to, name)];
    const now = Date.now();
    try {
      const found = await stat(source);
      if (found.isDirectory()) await mirror(source, target, copied);
      else if (copied.get(source) !== found.ctimeMs) {
        await copyFile(source, target, constants.COPYFILE_FICLONE);
        if (now - found.ctimeMs > SETTLED_AFTER_MS) copied.set(source, found.ctimeMs);
      }
    } catch (error) {
      // The database drops and renames its files as it runs.
      const { code, path } = error as NodeJS.ErrnoException;
      if (code !== 'ENOENT' || path !== source) throw error;
    }
  }
}

/**
 * Copies the embedded database's folder as a crash would leave it, which is a state that it opens from.
 * Requests wait only for the second pass, which holds the one connection and takes what the first one missed.
 */
export async function copyRunningDatabase(db: Db, from: string, to: string) {
  const copied = new Map<string, number>();
  await mirror(from, to, copied);
  await db.connection().execute(() => mirror(from, to, copied));
}
