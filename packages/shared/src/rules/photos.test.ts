import { expect, test } from 'vitest';
import { isCutShortJpeg, pixelsProblem } from './photos';

const START = [0xff, 0xd8];
const END = [0xff, 0xd9];
const EXIF_WITH_THUMBNAIL = [0xff, 0xe1, 0, 8, ...START, 0xff, 0xda, ...END];
const PIXELS = [0xff, 0xda, 0, 2, 7, 0xd9, 0xff, 0, 7];

test.each([
  { name: 'a whole JPEG', bytes: [...START, ...EXIF_WITH_THUMBNAIL, ...PIXELS, ...END], isCut: false },
  {
    name: 'a motion photo, with video after its end',
    bytes: [...START, ...PIXELS, ...END, 1, 0xd9],
    isCut: false,
  },
  { name: 'a JPEG with padding between headers', bytes: [...START, 0xff, ...PIXELS, ...END], isCut: false },
  { name: 'another format', bytes: [0x89, 0x50, 0x4e, 0x47], isCut: false },
  { name: 'a JPEG cut in its pixels', bytes: [...START, ...EXIF_WITH_THUMBNAIL, ...PIXELS], isCut: true },
  { name: 'a JPEG cut in its headers', bytes: [...START, 0xff, 0xe1, 9], isCut: true },
])('$name is cut short: $isCut', ({ bytes, isCut }) => {
  expect(isCutShortJpeg(Uint8Array.from(bytes))).toBe(isCut);
});

test('a phone’s 50-megapixel photo passes, and one pixel row more than the limit does not', () => {
  expect(pixelsProblem({ width: 8160, height: 6120 })).toBeNull();
  expect(pixelsProblem({ width: 10_000, height: 5001 })).toContain('50 megapixels');
});
