import type { Day } from '@pg-booking/shared/rules/dates';
import type { Criteria, PgPin, PgSummary } from '@pg-booking/shared/schemas/search';
import { TypedFastBitSet as Slots } from 'typedfastbitset';
import { askedUnit, bedsFreeOn, dayNumber, lowestPrice, usualUnit } from '../offers';
import type { Catalogue } from './Catalogue';
import { readingsOf, type Reading } from './readings';
import { filterTags, LISTED, textTags } from './tags';

/** Neither changes the sets that it is given. */
const inAny = (sets: Slots[]) =>
  sets.length === 1 ? sets[0]! : sets.reduce((all, set) => all.union(set), new Slots());
const inAll = ([first, ...rest]: Slots[]) =>
  rest.length === 0 ? first! : rest.reduce((common, set) => common.intersection(set), first!.clone());

function candidatesFor(catalogue: Catalogue, criteria: Criteria, readings: Reading[]) {
  const tagged = catalogue.tagged.bind(catalogue);
  const forReading = ({ keys, cities = [] }: Reading) =>
    inAll([
      cities.length > 0 ? inAny(cities.map(tagged)) : tagged(LISTED),
      ...keys.flatMap(textTags).map(tagged),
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
  const { cards, texts, prices, runs } = catalogue;
  const readings = readingsOf(criteria.q, criteria.city);
  const unit = askedUnit(criteria);
  const day = dayNumber(today);

  const priceUnitOf = (slot: number) => unit ?? usualUnit(prices.get(slot));
  const priceOf = (slot: number) => lowestPrice(prices.get(slot), priceUnitOf(slot), criteria);
  const bedsOf = (slot: number) => bedsFreeOn(runs.get(slot), day, criteria);
  const fitsText = (slot: number) =>
    readings.some(
      ({ keys, cities }) =>
        keys.every((key) => texts[slot]!.includes(key)) && (cities?.includes(cards[slot]!.city) ?? true),
    );

  function pinOf(slot: number): PgPin {
    const { id, name, locality, lat, lng } = cards[slot]!;
    return { id, name, locality, lat, lng, lowestPrice: priceOf(slot), priceUnit: priceUnitOf(slot) };
  }

  return {
    /** Every PG that passes, and some that may not. */
    candidates: candidatesFor(catalogue, criteria, readings),
    passes: (candidate: number) =>
      (criteria.q === undefined || fitsText(candidate)) &&
      priceOf(candidate) < Infinity &&
      (!criteria.hasBeds || bedsOf(candidate) > 0),
    pinOf,
    cardOf: (slot: number): PgSummary => Object.assign(pinOf(slot), cards[slot], { bedsFree: bedsOf(slot) }),
  };
}

export type Matching = ReturnType<typeof matching>;
