import { idField } from '@pg-booking/shared/schemas/fields';
import {
  MAX_PINS,
  type PinsQuery,
  type SearchOrder,
  type SearchQuery,
} from '@pg-booking/shared/schemas/search';
import { z } from 'zod';
import type { Context } from '../../context';
import { readCursor, toPage } from '../../db/paging';
import { currentCatalogue } from './catalogue/current';
import { listOf } from './catalogue/fragments';
import { matching } from './catalogue/matching';
import { nearest } from './catalogue/nearest';
import { topRanked } from './catalogue/topRanked';

const cursorOf = (order: SearchOrder) => z.tuple([z.literal(order), z.number(), idField]);
const CURSORS = { nearest: cursorOf('nearest'), rating: cursorOf('rating'), best: cursorOf('best') };

export async function searchPgs({ db, today }: Context, query: SearchQuery) {
  const { lat, lng, sort = lat === undefined ? 'rating' : 'nearest' } = query;
  const cursor = readCursor(query, CURSORS[sort]);
  const window = { after: cursor && { key: cursor[1], id: cursor[2] }, count: query.limit + 1 };
  const catalogue = await currentCatalogue(db);
  const match = matching(catalogue, query, today);
  const found =
    sort === 'nearest'
      ? nearest(catalogue, match, { lat: lat!, lng: lng! }, window)
      : topRanked(catalogue, match, sort, window);
  const { items, nextCursor } = toPage(found, query, ({ key, slot }) => [sort, key, catalogue.idOf(slot)]);
  return listOf(
    items.map(({ slot }) => match.cardOf(slot)),
    { nextCursor },
  );
}

export async function pinsIn({ db, today }: Context, area: PinsQuery) {
  const middle = { lat: (area.north + area.south) / 2, lng: (area.east + area.west) / 2 };
  const catalogue = await currentCatalogue(db);
  const match = matching(catalogue, area, today);
  const found = nearest(catalogue, match, middle, { area, count: MAX_PINS + 1 });
  const pins = found.slice(0, MAX_PINS).map(({ slot }) => match.pinOf(slot));
  return listOf(pins, { hasMore: found.length > MAX_PINS });
}
