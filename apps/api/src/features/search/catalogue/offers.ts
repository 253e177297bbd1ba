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
import { PackedLists } from './PackedLists';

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

/** Reads the offers of many PGs, each under its slot. */
export class OfferTable {
  private readonly prices = new PackedLists();
  private readonly runs = new PackedLists();

  set(slot: number, { prices, runs }: Offers) {
    this.prices.set(slot, prices);
    this.runs.set(slot, runs);
  }

  /** Infinity when no room matches. */
  lowestPrice(slot: number, unit: StayType, { sharing, rentMin = 0, rentMax = Infinity }: Criteria = {}) {
    const { numbers, starts, ends } = this.prices;
    const column = priceColumn(unit);
    let lowest = Infinity;
    for (let at = starts[slot]!; at < ends[slot]!; at += PRICE_WIDTH) {
      const price = numbers[at + column]!;
      const fits = price > 0 && rentMin <= price && price <= rentMax && (!sharing || numbers[at] === sharing);
      if (fits && price < lowest) lowest = price;
    }
    return lowest;
  }

  /** On that night, or for a monthly stay on every night from then. */
  bedsFree(slot: number, day: number, { sharing, duration }: Criteria) {
    const { numbers, starts, ends } = this.runs;
    let free = 0;
    for (let at = starts[slot]!; at < ends[slot]!; at += RUN_WIDTH) {
      if ((!sharing || numbers[at] === sharing) && numbers[at + 1]! <= day && day < numbers[at + 2]!)
        free += numbers[at + (duration === 'month' ? 4 : 3)]!;
    }
    return free;
  }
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
