import { createHash } from 'node:crypto';
import sharp from 'sharp';

export async function drawPhoto(seed: number) {
  const colours = createHash('sha512')
    .update(String(seed))
    .digest()
    .subarray(0, 4 * 4 * 3);
  const photo = sharp(colours, { raw: { width: 4, height: 4, channels: 3 } }).resize(480, 320, {
    fit: 'fill',
  });
  return (await photo.jpeg().toBuffer()).toString('base64');
}
