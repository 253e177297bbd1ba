import { groupBy } from '@pg-booking/shared/rules/bedsFree';
import type { Day } from '@pg-booking/shared/rules/dates';
import type { Criteria } from '@pg-booking/shared/schemas/search';
import type { Catalogue } from './Catalogue';
import { FRAGMENT } from './fragments';
import { askedUnit, dayNumber, offersIn } from './offers';
import { readingsOf, type Reading } from './readings';
import { PHOTO, PIN } from './Records';
import { sift } from './sift';
import { SlotSet } from './SlotSet';
import { filterTags, LISTED, textTags, type Tag } from './tags';

const TEXT_TAGS = 6;

/** The rarest pair of letters from each stretch of the text. The pairs of one rare word would all find the same PGs. */
function mostTelling({ sets }: Catalogue, tags: Tag[]) {
  const rarest: Tag[] = [];
  tags.forEach((tag, at) => {
    const stretch = Math.floor((at * Math.min(TEXT_TAGS, tags.length)) / tags.length);
    if (sets.under(tag).size <= sets.under(rarest[stretch] ?? tag).size) rarest[stretch] = tag;
  });
  return rarest;
}

/** A PG that fits any of these readings has a tag from each list. All of them name the same cities. */
function tagsFor(catalogue: Catalogue, readings: Reading[]): Tag[][] {
  const [first = [], ...others] = readings.map(({ keys }) => keys.flatMap(textTags));
  const common = first.filter((tag) => others.every((tags) => tags.includes(tag)));
  const lists = mostTelling(catalogue, common).map((tag) => [tag]);
  const cities = readings[0]?.cities;
  return cities ? [cities, ...lists] : lists;
}

function candidatesFor(catalogue: Catalogue, criteria: Criteria, readings: Reading[]) {
  const filters = filterTags(criteria);
  const chosen = criteria.ids && new SlotSet(criteria.ids.flatMap((id) => catalogue.slotOf(id) ?? []));
  return sift(
    [...groupBy(readings, ({ cities }) => cities?.join()).values()].map((alike) => {
      const wanted = [...tagsFor(catalogue, alike), ...filters];
      const sieve = (wanted.length > 0 ? wanted : [[LISTED]]).map((tags) =>
        tags.map((tag) => catalogue.sets.under(tag).slots),
      );
      return chosen ? [[chosen], ...sieve] : sieve;
    }),
  );
}

/** What a search asks of a PG, and what it shows of one. */
export function matching(catalogue: Catalogue, criteria: Criteria, today: Day) {
  const { records, places, kinds } = catalogue;
  const { q, hasBeds } = criteria;
  const readings = readingsOf(q, criteria.city);
  const unit = askedUnit(criteria);
  const day = dayNumber(today);
  const offers = offersIn(records, criteria);

  // With no unit asked for, only a PG that takes no monthly stays shows its day rate.
  const unitOf = (slot: number) => unit ?? (offers.lowestPrice(slot, 'month') < Infinity ? 'month' : 'day');

  function fitsText(slot: number) {
    const { city, localityKey } = places[slot]!;
    let nameKey: string | undefined;
    const holds = (key: string) =>
      localityKey.includes(key) || (nameKey ??= catalogue.nameKeyOf(slot)).includes(key);
    return readings.some(({ keys, cities }) => (cities?.includes(city) ?? true) && keys.every(holds));
  }

  function pinOf(slot: number) {
    const priceUnit = unitOf(slot);
    const price = `"lowestPrice":${offers.lowestPrice(slot, priceUnit)},"priceUnit":"${priceUnit}"`;
    return `${records.textOf(slot, PIN, FRAGMENT)},${places[slot]!.localityFragment},${price}`;
  }

  function cardOf(slot: number) {
    const own = `"thumbnailUrl":${records.textOf(slot, PHOTO, FRAGMENT)},"bedsFree":${offers.bedsFree(slot, day)}`;
    return `${pinOf(slot)},${places[slot]!.cityFragment},${kinds[slot]},${own}`;
  }

  return {
    /** Every PG that passes, and some listed ones that may not. */
    candidates: candidatesFor(catalogue, criteria, readings),
    passes: (candidate: number) =>
      (q === undefined || fitsText(candidate)) &&
      offers.lowestPrice(candidate, unitOf(candidate)) < Infinity &&
      (!hasBeds || offers.bedsFree(candidate, day) > 0),
    /** These two give fragments. */
    pinOf,
    cardOf,
  };
}

export type Matching = ReturnType<typeof matching>;
