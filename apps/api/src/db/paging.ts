import { invalidField } from '@pg-booking/shared/errors';
import { idField, type Page, type PageQuery } from '@pg-booking/shared/schemas/fields';
import type { z } from 'zod';

/** Reads the sort key of the last row sent, or undefined on the first page. */
export function readCursor<Key>({ cursor }: Pick<PageQuery, 'cursor'>, key: z.ZodType<Key>) {
  if (cursor === undefined) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', 'That page is not valid. Start the list again.');
  }
}

export const readIdCursor = (query: Pick<PageQuery, 'cursor'>) => readCursor(query, idField);

/** `rows` comes from a query limited to `limit + 1`: the extra row only tells that there is more. */
export function toPage<Row>(
  rows: Row[],
  { limit }: Pick<PageQuery, 'limit'>,
  keyOf: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  const hasMore = rows.length > limit && last !== undefined;
  return {
    items,
    nextCursor: hasMore ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}

export const toIdPage = <Row extends { id: string }>(rows: Row[], query: Pick<PageQuery, 'limit'>) =>
  toPage(rows, query, (row) => row.id);
