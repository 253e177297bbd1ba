import sharp, { type Sharp } from 'sharp';
import { drawPhoto } from './photo';

const GPS = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '18/1 30/1 0/1',
  GPSLongitudeRef: 'E',
  GPSLongitude: '73/1 48/1 0/1',
};

/** Blocks of colour under a sensor's grain, which makes a file about as large as a camera's. */
export async function drawScene(seed: number, width: number, height: number) {
  const noise = { type: 'gaussian', mean: 128, sigma: 12 } as const;
  const { data, info } = await sharp(Buffer.from(await drawPhoto(seed), 'base64'))
    .resize(width, height, { fit: 'fill' })
    .composite([
      {
        input: { create: { width: 256, height: 256, channels: 3, background: 'grey', noise } },
        tile: true,
        blend: 'overlay',
      },
    ])
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: { width, height, channels: info.channels } });
}

/** Saves a picture as a phone does: on its side, with the turn and the place in its EXIF. */
export const asCameraSaves = (picture: Sharp) =>
  picture
    .clone()
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: GPS })
    .jpeg({ quality: 92 })
    .toBuffer();

/** One file of each kind that must be refused, with words that its refusal should hold. */
export async function unfitFiles() {
  const photo = await asCameraSaves(await drawScene(1, 900, 600));
  const vast = sharp({ create: { width: 8000, height: 7000, channels: 3, background: 'teal' } });
  return [
    { name: 'notes.jpg', buffer: Buffer.from('Not a picture'), says: 'not a photo' },
    {
      name: 'logo.svg',
      buffer: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      says: 'not a photo',
    },
    { name: 'half.jpg', buffer: photo.subarray(0, photo.length / 2), says: 'damaged or incomplete' },
    {
      name: 'vast.jpg',
      buffer: await vast.jpeg({ optimiseCoding: false }).toBuffer(),
      says: '50 megapixels',
    },
    { name: 'heavy.jpg', buffer: Buffer.concat([photo], 10 * 1024 * 1024 + 1), says: '10 MB' },
  ];
}
