import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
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

async function writeDurably(path: string, bytes: Buffer) {
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  await writeFile(path, bytes, { flush: true });
}

export async function writeImage(storage: Storage, { full, card, fingerprint }: EncodedImage) {
  const url = card ? `${PUBLIC_PREFIX}${randomUUID()}.jpg` : `${PRIVATE_PREFIX}${randomUUID()}`;
  await Promise.all([
    writeDurably(pathOfUpload(storage, url), full),
    card && writeDurably(pathOfUpload(storage, thumbnailOf(url)), card),
  ]);
  return { url, fingerprint };
}

/** Writes the files only; `recordUpload` makes a picture somebody's own. */
export const storeImage = async (storage: Storage, bytes: Buffer, { isPrivate = false } = {}) =>
  writeImage(storage, await encodeImage(bytes, isPrivate));

export async function removeImage(storage: Storage, url: string) {
  for (const file of new Set([url, thumbnailOf(url)])) await rm(pathOfUpload(storage, file), { force: true });
}
