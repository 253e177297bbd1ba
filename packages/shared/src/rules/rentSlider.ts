import { formatRupees } from './money';

export const RENT_STEP = 500;
export const RENT_TOP = 100_000;

export interface RentRange {
  low: number;
  high: number;
}
export type Thumb = keyof RentRange;

export const ANY_RENT: RentRange = { low: 0, high: RENT_TOP };

// The track follows the square root, which gives half of it to the rents under ₹25,000 that most PGs ask.
export const trackShareOf = (rent: number) => Math.sqrt(rent / RENT_TOP);
export const rentAtTrackShare = (share: number) => Math.max(0, share) ** 2 * RENT_TOP;

/** Snaps to a step, and keeps the thumbs at least one step apart. */
export function moveThumb(range: RentRange, thumb: Thumb, rent: number): RentRange {
  const [min, max] = thumb === 'low' ? [0, range.high - RENT_STEP] : [range.low + RENT_STEP, RENT_TOP];
  return { ...range, [thumb]: Math.min(max, Math.max(min, Math.round(rent / RENT_STEP) * RENT_STEP)) };
}

/** The top of the slider means no limit, so that a dearer PG can still be found. */
export const rentLimits = ({ low, high }: RentRange) => ({
  rentMin: low > 0 ? low : undefined,
  rentMax: high < RENT_TOP ? high : undefined,
});

export const describeRent = ({ low, high }: RentRange) =>
  `${formatRupees(low)} – ${formatRupees(high)}${high === RENT_TOP ? '+' : ''}`;
