import { thumbnailOf } from '@pg-booking/shared/rules/photos';
import { idField } from '@pg-booking/shared/schemas/fields';
import { MAX_PINS, type PinsQuery, type SearchQuery } from '@pg-booking/shared/schemas/search';
import { z } from 'zod';
import type { Context } from '../../context';
import { readCursor, toPage } from '../../db/paging';
import { findListings, type Order } from './findListings';

const PAGE_SIZE_STEP = 20;

function orderOf({ sort, lat, lng }: SearchQuery): Order {
  if (sort === 'rating' || sort === 'best') return { by: sort };
  return lat === undefined || lng === undefined ? { by: 'rating' } : { by: 'nearest', from: { lat, lng } };
}

export async function searchPgs(ctx: Context, query: SearchQuery) {
  const order = orderOf(query);
  const cursor = readCursor(query, z.tuple([z.literal(order.by), z.number(), idField]));
  const found = await findListings(ctx, query, {
    order,
    after: cursor && [cursor[1], cursor[2]],
    // Rounded up, so that five prepared statements serve every page size.
    rows: Math.ceil(query.limit / PAGE_SIZE_STEP) * PAGE_SIZE_STEP + 1,
  });
  const cards = found.map((row) =>
    Object.assign(row, { thumbnailUrl: row.photoUrl && thumbnailOf(row.photoUrl) }),
  );
  return toPage(cards, query, ({ sortKey, id }) => [order.by, sortKey, id]);
}

export async function pinsIn(ctx: Context, query: PinsQuery) {
  const found = await findListings(ctx, query, { order: { by: 'middle', of: query }, rows: MAX_PINS + 1 });
  return { items: found.slice(0, MAX_PINS), hasMore: found.length > MAX_PINS };
}
