import { randomUUID } from 'node:crypto';
import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { thumbnailOf } from '@pg-booking/shared/rules/photos';
import type { Services } from '../../context';
import { encodeImage, type EncodedImage } from './encode';

type Storage = Pick<Services, 'uploadsDir'>;

export const PUBLIC_PREFIX = '/uploads/';
export const PRIVATE_PREFIX = '/api/uploads/private/';

export const publicFolder = ({ uploadsDir }: Storage) => join(uploadsDir, 'public');

export const pathOfUpload = (storage: Storage, url: string) =>
  url.startsWith(PRIVATE_PREFIX)
    ? join(storage.uploadsDir, 'private', `${basename(url)}.jpg`)
    : join(publicFolder(storage), basename(url));

/** Syncing a file covers its bytes but not its new name. Windows cannot sync a folder, and needs no such step. */
async function syncNames(path: string) {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

export async function writeImage(storage: Storage, { full, card, fingerprint }: EncodedImage) {
  const url = card ? `${PUBLIC_PREFIX}${randomUUID()}.jpg` : `${PRIVATE_PREFIX}${randomUUID()}`;
  const path = pathOfUpload(storage, url);
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  try {
    await writeFile(path, full, { flush: true });
    if (card) await writeFile(pathOfUpload(storage, thumbnailOf(url)), card, { flush: true });
    await syncNames(dirname(path));
  } catch (error) {
    // No record will name these files, so no sweep would find them.
    await removeImage(storage, url);
    throw error;
  }
  return { url, fingerprint };
}

/** Writes the files only; `recordUpload` makes a picture somebody's own. */
export const storeImage = async (storage: Storage, bytes: Buffer, { isPrivate = false } = {}) =>
  writeImage(storage, await encodeImage(bytes, isPrivate));

export async function removeImage(storage: Storage, url: string) {
  for (const file of new Set([url, thumbnailOf(url)])) await rm(pathOfUpload(storage, file), { force: true });
}
