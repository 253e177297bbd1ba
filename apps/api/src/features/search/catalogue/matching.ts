import type { Day } from '@pg-booking/shared/rules/dates';
import type { Criteria } from '@pg-booking/shared/schemas/search';
import { TypedFastBitSet as Slots } from 'typedfastbitset';
import type { Catalogue } from './Catalogue';
import { askedUnit, dayNumber } from './offers';
import { readingsOf, type Reading } from './readings';
import { filterTags, LISTED, tagsToFind } from './tags';

/** Neither changes the sets that it is given. */
const inAny = ([first = new Slots(), ...rest]: Slots[]) =>
  rest.length === 0 ? first : rest.reduce((all, set) => all.union(set), first.clone());
const inAll = ([first, ...rest]: Slots[]) =>
  rest.length === 0 ? first! : rest.reduce((common, set) => common.intersection(set), first!.clone());

function candidatesFor(catalogue: Catalogue, criteria: Criteria, readings: Reading[]) {
  const tagged = catalogue.tagged.bind(catalogue);
  const forReading = ({ keys, cities = [] }: Reading) =>
    inAll([
      cities.length > 0 ? inAny(cities.map(tagged)) : tagged(LISTED),
      ...keys.flatMap(tagsToFind).map(tagged),
    ]);
  const chosen = criteria.ids?.flatMap((id) => catalogue.slotOf.get(id) ?? []);
  return inAll([
    inAny(readings.map(forReading)),
    ...filterTags(criteria).map((tags) => inAny(tags.map(tagged))),
    ...(chosen ? [new Slots(chosen)] : []),
  ]);
}

/** What a search asks of a PG, and what it shows of one. */
export function matching(catalogue: Catalogue, criteria: Criteria, today: Day) {
  const { cities, texts, pins, details, offers } = catalogue;
  const readings = readingsOf(criteria.q, criteria.city);
  const unit = askedUnit(criteria);
  const day = dayNumber(today);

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
      (criteria.q === undefined || fitsText(candidate)) &&
      offers.lowestPrice(candidate, unitOf(candidate), criteria) < Infinity &&
      (!criteria.hasBeds || bedsOf(candidate) > 0),
    /** These two give fragments. */
    pinOf,
    cardOf: (slot: number) => `${pinOf(slot)},${details[slot]},"bedsFree":${bedsOf(slot)}`,
  };
}

export type Matching = ReturnType<typeof matching>;
