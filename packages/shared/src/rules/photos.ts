export const MAX_PG_PHOTOS = 15;

/** The longest side of a stored photo, in pixels. The app shrinks to this before sending. */
export const FULL_PHOTO_SIDE = 1600;

const MEGABYTE = 1024 * 1024;
export const MAX_UPLOAD_BYTES = 10 * MEGABYTE;
const MAX_MEGAPIXELS = 50;

export const NOT_A_PHOTO = 'That file is not a photo. Choose a JPEG, PNG or WebP picture.';
export const DAMAGED_PHOTO = 'That picture is damaged or incomplete. Choose another.';
export const tooLargeMessage = (maxBytes: number) =>
  `That file is too large. The limit is ${maxBytes / MEGABYTE} MB.`;

export const pixelsProblem = ({ width, height }: { width: number; height: number }) =>
  width * height > MAX_MEGAPIXELS * 1_000_000
    ? `That picture is too large. The limit is ${MAX_MEGAPIXELS} megapixels.`
    : null;

const JPEG = { marker: 0xff, start: 0xd8, pixels: 0xda, end: 0xd9 };

/**
 * Whether a JPEG stops before its last pixel. Phones and browsers draw such a file with a grey lower part
 * and report no error, so the app's shrunken copy would reach the server looking whole.
 */
export function isCutShortJpeg(bytes: Uint8Array) {
  if (bytes[0] !== JPEG.marker || bytes[1] !== JPEG.start) return false;
  // The headers are stepped over, since EXIF holds a thumbnail with an end of its own.
  let at = 2;
  while (bytes[at] === JPEG.marker && bytes[at + 1] !== JPEG.pixels)
    at += bytes[at + 1] === JPEG.marker ? 1 : 2 + (bytes[at + 2] ?? 0) * 256 + (bytes[at + 3] ?? 0);
  let end = bytes.lastIndexOf(JPEG.end);
  while (end > at && bytes[end - 1] !== JPEG.marker) end = bytes.lastIndexOf(JPEG.end, end - 1);
  return end <= at;
}

/** Every public photo has a small copy for cards, stored beside it. */
export const thumbnailOf = (url: string) => url.replace(/\.jpg$/, '.card.webp');
