import { CITIES } from '@pg-booking/shared/places/cities';
import { localitiesOf } from '@pg-booking/shared/places/localities';
import { citiesMatching, searchKey } from '@pg-booking/shared/rules/searchText';
import type { Suggestion } from '@pg-booking/shared/schemas/search';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { findListings } from './findListings';

const MOST_OF_A_KIND = { city: 2, locality: 3, pg: 3 };
const PGS_READ = 21;
const MIN_SIMILARITY = 0.4;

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

const mostSimilar = prepared<[keys: string[], typed: string], { position: number }>(`
  SELECT position FROM unnest($1::text[]) WITH ORDINALITY known(key, position)
  WHERE similarity(key, $2) >= ${MIN_SIMILARITY} ORDER BY similarity(key, $2) DESC, position LIMIT 1`);

async function nearSpelling({ db }: Context, key: string, city: string | undefined) {
  const places = PLACES.filter((place) => place.kind === 'city' || !city || place.city === city);
  const [best] = await mostSimilar(
    db,
    places.map((place) => place.key),
    key,
  );
  const place = best && places[best.position - 1];
  return place && !place.key.includes(key) ? place : null;
}

/** Localities and PGs come from live listings, so that no suggestion leads to an empty list. */
export async function suggest(ctx: Context, { q, city }: { q: string; city?: string }) {
  const key = searchKey(q);
  const holdsKey = (text: string) => searchKey(text).includes(key);
  const found = await findListings(ctx, { q, city }, { order: { by: 'best' }, rows: PGS_READ });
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
  return { items, nearSpelling: isUnknown ? await nearSpelling(ctx, key, city) : null };
}
