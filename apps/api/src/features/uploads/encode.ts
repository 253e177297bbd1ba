import { invalidField } from '@pg-booking/shared/errors';
import { FULL_PHOTO_SIDE } from '@pg-booking/shared/rules/photos';
import sharp from 'sharp';

const MAX_MEGAPIXELS = 50;
const CARD_SIZE = { width: 640, height: 427 };
const GRID = 8;

// Only these decoders ever see a user's bytes, so an SVG or a TIFF is refused unread.
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

export interface EncodedImage {
  full: Buffer;
  /** Private pictures never appear on cards. */
  card: Buffer | null;
  fingerprint: string;
}

function refuseAsDamaged(): never {
  throw invalidField('file', 'That picture is damaged or incomplete. Choose another.');
}

async function decode(bytes: Buffer) {
  if (!SIGNATURES.test(bytes.toString('hex', 0, 12))) {
    throw invalidField('file', 'That file is not a photo. Send a JPEG, PNG or WebP picture.');
  }
  const image = sharp(bytes, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseAsDamaged);
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw invalidField('file', `That picture is too large. The limit is ${MAX_MEGAPIXELS} megapixels.`);
  }
  const { data, info } = await image
    .autoOrient()
    .resize(FULL_PHOTO_SIDE, FULL_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsDamaged);
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

/** A difference hash: whether each cell of a coarse grid is brighter than the next. */
function fingerprintOf(greys: Buffer) {
  const rows = Array.from({ length: GRID }, (_, row) =>
    greys.subarray(row * (GRID + 1), (row + 1) * (GRID + 1)),
  );
  const bitsOf = (row: Buffer) =>
    row.subarray(1).reduce((bits, grey, at) => bits * 2 + Number(row.readUInt8(at) > grey), 0);
  return Buffer.from(rows.map(bitsOf)).toString('hex');
}

/** Encodes from bare pixels, so nothing else of the original (EXIF, GPS, appended data) survives. */
export async function encodeImage(bytes: Buffer, isPrivate: boolean): Promise<EncodedImage> {
  const pixels = await decode(bytes);
  const [full, card, greys] = await Promise.all([
    pixels.clone().jpeg({ quality: 80 }).toBuffer(),
    isPrivate
      ? null
      : pixels
          .clone()
          .resize({ ...CARD_SIZE, withoutEnlargement: true })
          .webp({ quality: 60, effort: 2 })
          .toBuffer(),
    pixels
      .clone()
      .resize(GRID + 1, GRID, { fit: 'fill' })
      .greyscale()
      .raw()
      .toBuffer(),
  ]);
  return { full, card, fingerprint: fingerprintOf(greys) };
}
