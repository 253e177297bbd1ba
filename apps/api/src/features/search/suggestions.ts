import { citiesMatching, searchKey, withoutLeadIn } from '@pg-booking/shared/rules/searchText';
import type { Suggestion } from '@pg-booking/shared/schemas/search';
import type { Context } from '../../context';
import { currentCatalogue } from './catalogue/current';
import { matching } from './catalogue/matching';
import { topRanked } from './catalogue/topRanked';
import { meantPlace } from './meantPlace';

const MOST_OF_A_KIND = { city: 2, locality: 3, pg: 3 };
const PGS_READ = 21;

/** Localities and PGs come from live listings, so that no suggestion leads to an empty list. */
export async function suggest({ db, today }: Context, { q: typed, city }: { q: string; city?: string }) {
  const q = withoutLeadIn(typed);
  const key = searchKey(q);
  const catalogue = await currentCatalogue(db);
  const found = topRanked(catalogue, matching(catalogue, { q, city }, today), 'best', { count: PGS_READ });
  const localities = new Map(
    found
      .map(({ slot }) => catalogue.places[slot]!)
      .filter(({ localityKey }) => localityKey.includes(key))
      .map((place) => [`${place.city} ${place.localityKey}`, place]),
  );

  const items: Suggestion[] = [
    ...citiesMatching(q)
      .filter(({ id }) => id !== city)
      .slice(0, MOST_OF_A_KIND.city)
      .map(({ id, name }) => ({ kind: 'city' as const, label: name, city: id })),
    ...[...localities.values()]
      .slice(0, MOST_OF_A_KIND.locality)
      .map((place) => ({ kind: 'locality' as const, label: place.locality, city: place.city })),
    ...found
      .filter(({ slot }) => catalogue.nameKeyOf(slot).includes(key))
      .slice(0, MOST_OF_A_KIND.pg)
      .map(({ slot }) => ({
        kind: 'pg' as const,
        label: catalogue.nameOf(slot),
        city: catalogue.places[slot]!.city,
        pgId: catalogue.idOf(slot),
      })),
  ];
  const isUnknown = found.length === 0 && items.length === 0;
  return { items, nearSpelling: isUnknown ? meantPlace(q, city) : null };
}
