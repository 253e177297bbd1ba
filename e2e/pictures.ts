import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { asCameraSaves, drawScene } from '@pg-booking/fake-api/cameraPhoto';
import type { Page } from 'playwright-core';
import sharp, { type Sharp } from 'sharp';
import { press } from './harness';

export interface ChosenFile {
  name: string;
  buffer: Buffer;
}

/** Drawn ones, or the JPEGs in the folder that `PHOTOS_DIR` names. Each is saved sideways, with a GPS position. */
export async function cameraPhotos() {
  const folder = process.env.PHOTOS_DIR;
  const scenes = folder
    ? readdirSync(folder)
        .filter((name) => /\.jpe?g$/i.test(name))
        .map((name) => sharp(join(folder, name)))
    : await Promise.all([1, 2, 3].map((seed) => drawScene(seed, 2000, 1500)));
  return Promise.all(
    scenes.map(async (scene, at) => ({ name: `IMG_${at}.jpg`, buffer: await asCameraSaves(scene), scene })),
  );
}

/** From 0 for the same picture the same way up, to about 60 for an unrelated or turned one. */
export async function differenceBetween(a: Sharp, b: Sharp) {
  const coarse = (picture: Sharp) => picture.clone().resize(4, 4, { fit: 'fill' }).raw().toBuffer();
  const [first, second] = await Promise.all([coarse(a), coarse(b)]);
  return first.reduce((total, value, at) => total + Math.abs(value - second.readUInt8(at)), 0) / first.length;
}

export async function chooseFiles(page: Page, button: string, files: ChosenFile[]) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, button);
  const typeOf = (name: string) => (name.endsWith('.svg') ? 'image/svg+xml' : 'image/jpeg');
  await (await chooser).setFiles(files.map(({ name, buffer }) => ({ name, buffer, mimeType: typeOf(name) })));
}

export const photosSent = (page: Page) =>
  page
    .getByRole('progressbar', { name: /^Sending/ })
    .last()
    .waitFor({ state: 'detached' });
