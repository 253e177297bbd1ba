import { CITIES } from '@pg-booking/shared/places/cities';
import { localitiesOf } from '@pg-booking/shared/places/localities';
import { citiesMatching, searchKey } from '@pg-booking/shared/rules/searchText';
import type { Suggestion } from '@pg-booking/shared/schemas/search';
import { distance } from 'fastest-levenshtein';
import type { Context } from '../../context';
import { bestCards } from './results';

const MOST_OF_A_KIND = { city: 2, locality: 3, pg: 3 };
const PGS_READ = 21;
const LETTERS_PER_SLIP = 4;

const PLACES = CITIES.flatMap(({ id: city, name, aliases }) => [
  ...[name, ...aliases].map((spelling) => ({
    kind: 'city' as const,
    label: name,
    city,
    key: searchKey(spelling),
  })),
  ...localitiesOf(city).map(({ name: label }) => ({
    kind: 'locality' as const,
    label,
    city,
    key: searchKey(label),
  })),
]);

/** The place that takes the fewest changed letters to reach, unless `key` already spells part of it. */
function nearSpelling(key: string, city: string | undefined) {
  let nearest = null;
  let slips = Math.ceil(key.length / LETTERS_PER_SLIP) + 1;
  for (const place of PLACES) {
    const isElsewhere = city && place.kind === 'locality' && place.city !== city;
    if (isElsewhere || Math.abs(place.key.length - key.length) >= slips) continue;
    const apart = distance(place.key, key);
    if (apart < slips) [nearest, slips] = [place, apart];
  }
  return nearest?.key.includes(key) ? null : nearest;
}

/** Localities and PGs come from live listings, so that no suggestion leads to an empty list. */
export async function suggest(ctx: Context, { q, city }: { q: string; city?: string }) {
  const key = searchKey(q);
  const holdsKey = (text: string) => searchKey(text).includes(key);
  const found = await bestCards(ctx, { q, city }, PGS_READ);
  const inLocalities = new Map(
    found.filter((pg) => holdsKey(pg.locality)).map((pg) => [`${pg.city} ${searchKey(pg.locality)}`, pg]),
  );

  const items: Suggestion[] = [
    ...citiesMatching(q)
      .filter(({ id }) => id !== city)
      .slice(0, MOST_OF_A_KIND.city)
      .map(({ id, name }) => ({ kind: 'city' as const, label: name, city: id })),
    ...[...inLocalities.values()]
      .slice(0, MOST_OF_A_KIND.locality)
      .map((pg) => ({ kind: 'locality' as const, label: pg.locality, city: pg.city })),
    ...found
      .filter((pg) => holdsKey(pg.name))
      .slice(0, MOST_OF_A_KIND.pg)
      .map((pg) => ({ kind: 'pg' as const, label: pg.name, city: pg.city, pgId: pg.id })),
  ];
  const isUnknown = found.length === 0 && items.length === 0;
  return { items, nearSpelling: isUnknown ? nearSpelling(key, city) : null };
}
