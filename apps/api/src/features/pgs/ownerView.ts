import { thumbnailOf } from '@pg-booking/shared/rules/photos';
import type { PageQuery } from '@pg-booking/shared/schemas/fields';
import type { OwnerPg } from '@pg-booking/shared/schemas/pgs';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { readIdCursor, toIdPage } from '../../db/paging';
import { sortedByNumber } from '../beds/rooms';
import type { PgRow } from './tables';

export async function ownerViewOf(ctx: Context, pg: PgRow): Promise<OwnerPg> {
  const rooms = await ctx.db
    .selectFrom('rooms')
    .selectAll()
    .where('pgId', '=', pg.id)
    .where('archivedAt', 'is', null)
    .execute();
  const wardens = await ctx.db
    .selectFrom('wardens')
    .selectAll()
    .where('pgId', '=', pg.id)
    .where('archivedAt', 'is', null)
    .orderBy('id')
    .execute();
  return { ...pg, rooms: sortedByNumber(rooms), wardens };
}

export async function listOwnerPgs(ctx: Context, ownerId: string, query: PageQuery) {
  const after = readIdCursor(query);
  const rows = await ctx.db
    .selectFrom('pgs')
    .select([
      'id',
      'name',
      'city',
      'locality',
      'status',
      'operatorHiddenReason',
      'bedsUpdatedAt',
      'photoUrls',
    ])
    .select([
      sql<number>`(SELECT coalesce(sum(beds), 0) FROM rooms WHERE pg_id = pgs.id AND archived_at IS NULL)`.as(
        'beds',
      ),
      sql<number>`(SELECT coalesce(sum(beds), 0) FROM holds
        WHERE pg_id = pgs.id AND starts_on <= ${ctx.today} AND ends_on > ${ctx.today})`.as('bedsHeld'),
    ])
    .where('ownerId', '=', ownerId)
    .where('archivedAt', 'is', null)
    .where((eb) => eb.and(after ? [eb('id', '>', after)] : []))
    .orderBy('id')
    .limit(query.limit + 1)
    .execute();
  const cards = rows.map(({ photoUrls: [cover], bedsHeld, ...pg }) => ({
    ...pg,
    thumbnailUrl: cover ? thumbnailOf(cover) : null,
    bedsFree: pg.beds - bedsHeld,
  }));
  return toIdPage(cards, query);
}
