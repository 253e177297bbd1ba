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
import { PRICES, RUNS, type Records } from './Records';

const FIRST_DAY: Day = '1970-01-01';
const PRICE_WIDTH = 3;
const RUN_WIDTH = 5;

const priceColumn = (unit: StayType) => (unit === 'month' ? 1 : 2);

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

/** Reads the offers of each slot, as far as they fit a search. */
export function offersIn(records: Records, { sharing, duration, rentMin = 0, rentMax = Infinity }: Criteria) {
  const { words } = records;
  return {
    /** Infinity when no room matches. */
    lowestPrice(slot: number, unit: StayType) {
      const column = priceColumn(unit);
      const end = records.firstWordOf(slot, PRICES + 1);
      let lowest = Infinity;
      for (let at = records.firstWordOf(slot, PRICES); at < end; at += PRICE_WIDTH) {
        const price = words[at + column]!;
        const fits = price > 0 && rentMin <= price && price <= rentMax && (!sharing || words[at] === sharing);
        if (fits && price < lowest) lowest = price;
      }
      return lowest;
    },

    /** On that night, or for a monthly stay on every night from then. */
    bedsFree(slot: number, day: number) {
      const end = records.firstWordOf(slot, RUNS + 1);
      let free = 0;
      for (let at = records.firstWordOf(slot, RUNS); at < end; at += RUN_WIDTH) {
        if ((!sharing || words[at] === sharing) && words[at + 1]! <= day && day < words[at + 2]!)
          free += words[at + (duration === 'month' ? 4 : 3)]!;
      }
      return free;
    },
  };
}

export function pricesIn({ prices }: Offers, unit: StayType) {
  const rooms = [];
  for (let at = 0; at < prices.length; at += PRICE_WIDTH)
    rooms.push({ sharing: prices[at]!, price: prices[at + priceColumn(unit)]! });
  return rooms.filter(({ price }) => price > 0);
}

/** The stay type that a search prices by, if it names one or moves the rent slider. */
export const askedUnit = ({ duration, rentMin = 0, rentMax }: Criteria) =>
  duration ?? (rentMin > 0 || rentMax !== undefined ? 'month' : undefined);
