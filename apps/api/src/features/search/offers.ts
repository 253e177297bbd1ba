import {
  bedsFree,
  nightOf,
  nightsFrom,
  occupancy,
  ofSharing,
  sharingsOf,
  type Beds,
} from '@pg-booking/shared/rules/bedsFree';
import { daysBetween, type Day } from '@pg-booking/shared/rules/dates';
import type { StayType } from '@pg-booking/shared/schemas/kinds';
import type { Criteria } from '@pg-booking/shared/schemas/search';

const FIRST_DAY: Day = '1970-01-01';
const PRICE_WIDTH = 3;
const PRICE_AT: Record<StayType, number> = { month: 1, day: 2 };
const RUN_WIDTH = 5;

/** A PG's prices and free beds as flat lists of whole numbers, which are small enough to keep for every PG. */
export interface Offers {
  /** For each kind of room: its sharing, monthly rent and day rate. A stay type that the PG refuses has 0. */
  prices: number[];
  /**
   * For each run of nights on which a sharing type's count stays the same: the sharing, the first day, the
   * end, the beds free on those nights, and those free for good. So counts stay true as days pass, with no job.
   */
  runs: number[];
}

export const dayNumber = (day: Day) => daysBetween(FIRST_DAY, day);

export const offersOf = (beds: Beds, pg: { allowsDay: boolean; allowsMonth: boolean }): Offers => ({
  prices: beds.rooms.flatMap(({ sharing, monthlyRent, dayRate }) => [
    sharing,
    pg.allowsMonth ? monthlyRent : 0,
    pg.allowsDay ? dayRate : 0,
  ]),
  runs: sharingsOf(beds).flatMap((sharing) => {
    const type = ofSharing(beds, sharing);
    return occupancy(type, nightsFrom(FIRST_DAY)).flatMap(({ startsOn, endsOn }) => [
      sharing,
      dayNumber(startsOn),
      dayNumber(endsOn),
      bedsFree(type, nightOf(startsOn)),
      bedsFree(type, nightsFrom(startsOn)),
    ]);
  }),
});

export function eachPrice(
  prices: ArrayLike<number>,
  unit: StayType,
  visit: (price: number, sharing: number) => void,
) {
  for (let at = 0; at < prices.length; at += PRICE_WIDTH) {
    const price = prices[at + PRICE_AT[unit]]!;
    if (price > 0) visit(price, prices[at]!);
  }
}

type PriceFilter = Pick<Criteria, 'sharing' | 'rentMin' | 'rentMax'>;

/** Infinity when no room matches. */
export function lowestPrice(prices: ArrayLike<number>, unit: StayType, filter: PriceFilter = {}) {
  const { sharing: wanted, rentMin = 0, rentMax = Infinity } = filter;
  let lowest = Infinity;
  eachPrice(prices, unit, (price, sharing) => {
    if ((!wanted || sharing === wanted) && rentMin <= price && price <= rentMax)
      lowest = Math.min(lowest, price);
  });
  return lowest;
}

/** The stay type that a search prices by, if it names one or moves the rent slider. */
export const askedUnit = ({ duration, rentMin = 0, rentMax }: Criteria) =>
  duration ?? (rentMin > 0 || rentMax !== undefined ? 'month' : undefined);

/** With no unit asked for, only a PG that takes no monthly stays shows its day rate. */
export const usualUnit = (prices: ArrayLike<number>): StayType =>
  lowestPrice(prices, 'month') < Infinity ? 'month' : 'day';

export function bedsFreeOn(runs: ArrayLike<number>, day: number, { sharing, duration }: Criteria) {
  let free = 0;
  for (let at = 0; at < runs.length; at += RUN_WIDTH) {
    if ((!sharing || runs[at] === sharing) && runs[at + 1]! <= day && day < runs[at + 2]!)
      free += runs[at + (duration === 'month' ? 4 : 3)]!;
  }
  return free;
}
