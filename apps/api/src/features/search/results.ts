import { idField } from '@pg-booking/shared/schemas/fields';
import { MAX_PINS, type Criteria, type PinsQuery, type SearchQuery } from '@pg-booking/shared/schemas/search';
import { z } from 'zod';
import type { Context } from '../../context';
import { readCursor, toPage } from '../../db/paging';
import { currentCatalogue } from './catalogue/current';
import { matching } from './catalogue/matching';
import { select, type Order, type Selection } from './catalogue/selection';

const cursorOf = (by: Order['by']) => z.tuple([z.literal(by), z.number(), idField]);
const CURSORS = { nearest: cursorOf('nearest'), rating: cursorOf('rating'), best: cursorOf('best') };

export async function findPgs({ db, today }: Context, criteria: Criteria, selection: Selection) {
  const catalogue = await currentCatalogue(db);
  const match = matching(catalogue, criteria, today);
  return { found: select(catalogue, match, selection), cardOf: match.cardOf, pinOf: match.pinOf };
}

function orderOf({ sort, lat, lng }: SearchQuery): Order {
  if (sort === 'rating' || sort === 'best') return { by: sort };
  return lat === undefined || lng === undefined ? { by: 'rating' } : { by: 'nearest', from: { lat, lng } };
}

export async function searchPgs(ctx: Context, query: SearchQuery) {
  const order = orderOf(query);
  const cursor = readCursor(query, CURSORS[order.by]);
  const after = cursor && { key: cursor[1], id: cursor[2] };
  const { found, cardOf } = await findPgs(ctx, query, { order, after, count: query.limit + 1 });
  const { items, nextCursor } = toPage(found, query, ({ key, id }) => [order.by, key, id]);
  return { items: items.map(({ slot }) => cardOf(slot)), nextCursor };
}

export async function pinsIn(ctx: Context, area: PinsQuery) {
  const from = { lat: (area.north + area.south) / 2, lng: (area.east + area.west) / 2 };
  const order: Order = { by: 'nearest', from, within: area };
  const { found, pinOf } = await findPgs(ctx, area, { order, count: MAX_PINS + 1 });
  return { items: found.slice(0, MAX_PINS).map(({ slot }) => pinOf(slot)), hasMore: found.length > MAX_PINS };
}
