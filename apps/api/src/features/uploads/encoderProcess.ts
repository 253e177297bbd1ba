import { DAMAGED_PHOTO, FULL_PHOTO_SIDE, pixelsProblem } from '@pg-booking/shared/rules/photos';
import sharp, { type Sharp } from 'sharp';
import type { EncodedImage, EncoderOutcome, EncoderTask, Numbered } from './encoderMessages';
import { fingerprintOf } from './fingerprint';

const CARD_SIZE = { width: 640, height: 427, withoutEnlargement: true };

// No picture is read twice, so a cache would only hold memory.
sharp.cache(false);
// Otherwise one picture would take every core.
sharp.concurrency(1);

/** Encodes from bare pixels, so nothing else of the original (EXIF, GPS, appended data) survives. */
async function encode(image: Sharp, isPrivate: boolean): Promise<EncodedImage> {
  const { data, info } = await image
    // Turning comes second, so that the decoder can shrink as it reads.
    .resize(FULL_PHOTO_SIDE, FULL_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .autoOrient()
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  const pixels = () =>
    sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
  const [full, card, fingerprint] = await Promise.all([
    pixels().jpeg({ quality: 80 }).toBuffer(),
    isPrivate ? null : pixels().resize(CARD_SIZE).webp({ quality: 60, effort: 2 }).toBuffer(),
    fingerprintOf(pixels()),
  ]);
  return { full, card, fingerprint };
}

let lastTurn: Promise<unknown> = Promise.resolve();

/** Pictures take turns, so a burst costs one picture's memory. A refusal from the headers does not wait. */
async function perform({ source, isPrivate }: EncoderTask): Promise<EncoderOutcome> {
  const image = sharp(source, { limitInputPixels: false });
  const problem = pixelsProblem(await image.metadata());
  if (problem) return { problem };
  const turn = lastTurn.then(() => encode(image, isPrivate));
  lastTurn = turn.catch(() => undefined);
  return turn;
}

// The server has ended or been killed, so nobody waits for the pictures still in line.
process.once('disconnect', () => process.exit());

process.on('message', async ([number, task]: Numbered<EncoderTask>) => {
  const outcome = await perform(task).catch(() => ({ problem: DAMAGED_PHOTO }));
  if (process.connected) process.send?.([number, outcome] satisfies Numbered<EncoderOutcome>);
});
