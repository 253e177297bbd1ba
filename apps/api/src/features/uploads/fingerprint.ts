import type { Sharp } from 'sharp';

const GRID = 8;

/** A 64-bit difference hash, in hex: whether each cell of a coarse grid is brighter than the next. */
export async function fingerprintOf(picture: Sharp) {
  const greys = await picture
    .resize(GRID + 1, GRID, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
  const rows = Array.from({ length: GRID }, (_, row) =>
    greys.subarray(row * (GRID + 1), (row + 1) * (GRID + 1)),
  );
  const bitsOf = (row: Buffer) =>
    row.subarray(1).reduce((bits, grey, at) => bits * 2 + Number(row.readUInt8(at) > grey), 0);
  return Buffer.from(rows.map(bitsOf)).toString('hex');
}
