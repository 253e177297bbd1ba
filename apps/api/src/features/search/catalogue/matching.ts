import { groupBy } from '@pg-booking/shared/rules/bedsFree';
import type { Day } from '@pg-booking/shared/rules/dates';
import type { Criteria } from '@pg-booking/shared/schemas/search';
import { TypedFastBitSet as Slots } from 'typedfastbitset';
import type { Catalogue } from './Catalogue';
import { askedUnit, dayNumber } from './offers';
import { readingsOf, type Reading } from './readings';
import { filterTags, LISTED, textTags } from './tags';
import { inAny } from './TagSets';

/** The few rarest pairs of letters narrow a search almost as well as every one. */
const TEXT_SETS = 5;

/** The sets that hold every PG which fits any of these readings. All of them name the same cities. */
function setsFor(catalogue: Catalogue, readings: Reading[]) {
  const [first = [], ...others] = readings.map(({ keys }) => keys.flatMap(textTags));
  const common = first.filter((tag) => others.every((tags) => tags.includes(tag)));
  const sets = catalogue.sets.rarestOf(common, TEXT_SETS);
  const cities = readings[0]?.cities;
  return cities ? [...sets, catalogue.sets.anyOf(cities)] : sets;
}

function candidatesFor(catalogue: Catalogue, criteria: Criteria, readings: Reading[]) {
  const { sets, slotOf } = catalogue;
  const ways = [...groupBy(readings, ({ cities }) => cities?.join()).values()].map((alike) =>
    setsFor(catalogue, alike),
  );
  const chosen = criteria.ids?.flatMap((id) => slotOf.get(id) ?? []);
  return sets.inAll([
    ...(ways.length === 1 ? ways[0]! : [inAny(ways.map((way) => sets.inAll(way)))]),
    ...filterTags(criteria).map((tags) => sets.anyOf(tags)),
    ...(chosen ? [new Slots(chosen)] : []),
  ]);
}

/** What a search asks of a PG, and what it shows of one. */
export function matching(catalogue: Catalogue, criteria: Criteria, today: Day) {
  const { cities, texts, pins, kinds, ratings, photos, offers } = catalogue;
  const readings = readingsOf(criteria.q, criteria.city);
  const unit = askedUnit(criteria);
  const day = dayNumber(today);
  // A PG that is taken down keeps its slot.
  const listed = catalogue.sets.anyOf([LISTED]);

  // With no unit asked for, only a PG that takes no monthly stays shows its day rate.
  const unitOf = (slot: number) => unit ?? (offers.lowestPrice(slot, 'month') < Infinity ? 'month' : 'day');
  const bedsOf = (slot: number) => offers.bedsFree(slot, day, criteria);
  const fitsText = (slot: number) =>
    readings.some(
      (reading) =>
        reading.keys.every((key) => texts[slot]!.includes(key)) &&
        (reading.cities?.includes(cities[slot]!) ?? true),
    );

  function pinOf(slot: number) {
    const priceUnit = unitOf(slot);
    const price = offers.lowestPrice(slot, priceUnit, criteria);
    return `${pins[slot]},"lowestPrice":${price},"priceUnit":"${priceUnit}"`;
  }

  return {
    /** Every PG that passes, and some that may not. */
    candidates: candidatesFor(catalogue, criteria, readings),
    passes: (candidate: number) =>
      listed.has(candidate) &&
      (criteria.q === undefined || fitsText(candidate)) &&
      offers.lowestPrice(candidate, unitOf(candidate), criteria) < Infinity &&
      (!criteria.hasBeds || bedsOf(candidate) > 0),
    /** These two give fragments. */
    pinOf,
    cardOf: (slot: number) =>
      `${pinOf(slot)},${kinds[slot]},${ratings[slot]},${photos[slot]},"bedsFree":${bedsOf(slot)}`,
  };
}

export type Matching = ReturnType<typeof matching>;
