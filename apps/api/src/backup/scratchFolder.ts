import { mkdir, rm } from 'node:fs/promises';

/** A private folder that lasts as long as `work`. Its name is fixed, so a rerun clears what a killed run left. */
export async function withScratchFolder<T>(folder: string, work: (folder: string) => Promise<T>) {
  const remove = () => rm(folder, { recursive: true, force: true });
  await remove();
  await mkdir(folder, { mode: 0o700 });
  return work(folder).finally(remove);
}
