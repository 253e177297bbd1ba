import { notFound } from '@pg-booking/shared/errors';
import type { PageQuery } from '@pg-booking/shared/schemas/fields';
import type { Context } from '../../context';
import { readIdCursor, toIdPage } from '../../db/paging';

export async function listNotifications(ctx: Context, userId: string, query: PageQuery) {
  const before = readIdCursor(query);
  const own = ctx.db.selectFrom('notifications').where('userId', '=', userId);
  const rows = await (before ? own.where('id', '<', before) : own)
    .selectAll()
    .orderBy('id', 'desc')
    .limit(query.limit + 1)
    .execute();
  const { unreadCount } = await own
    .where('readAt', 'is', null)
    .select(({ fn }) => fn.countAll<number>().as('unreadCount'))
    .executeTakeFirstOrThrow();
  return { ...toIdPage(rows, query), unreadCount };
}

export const markRead = (ctx: Context, userId: string, id: string) =>
  ctx.db
    .updateTable('notifications')
    .set(({ fn, val }) => ({ readAt: fn.coalesce('readAt', val(ctx.now)) }))
    .where('userId', '=', userId)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('notification'));

export async function markAllRead(ctx: Context, userId: string, upToId: string) {
  await ctx.db
    .updateTable('notifications')
    .set({ readAt: ctx.now })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .where('id', '<=', upToId)
    .execute();
  return {};
}
