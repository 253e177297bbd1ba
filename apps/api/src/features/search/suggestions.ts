import { citiesMatching, searchKey, withoutLeadIn } from '@pg-booking/shared/rules/searchText';
import type { Suggestion } from '@pg-booking/shared/schemas/search';
import type { Context } from '../../context';
import { meantPlace } from './meantPlace';
import { bestCards } from './results';

const MOST_OF_A_KIND = { city: 2, locality: 3, pg: 3 };
const PGS_READ = 21;

/** Localities and PGs come from live listings, so that no suggestion leads to an empty list. */
export async function suggest(ctx: Context, { q: typed, city }: { q: string; city?: string }) {
  const q = withoutLeadIn(typed);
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
  return { items, nearSpelling: isUnknown ? meantPlace(q, city) : null };
}
