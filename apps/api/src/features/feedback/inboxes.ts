import { notFound } from '@pg-booking/shared/errors';
import type { PageQuery } from '@pg-booking/shared/schemas/fields';
import type { Context } from '../../context';
import { readIdCursor, toIdPage } from '../../db/paging';
import { logDecision } from '../admin/decisions';
import { senderNameOf } from './send';

export async function listOwnerFeedback(ctx: Context, ownerId: string, query: PageQuery) {
  const before = readIdCursor(query);
  const all = ctx.db
    .selectFrom('feedback')
    .innerJoin('pgs', 'pgs.id', 'feedback.pgId')
    .innerJoin('users', 'users.id', 'feedback.userId')
    .selectAll('feedback')
    .select(['pgs.name as pgName', 'users.name as senderName'])
    .where('target', '=', 'owner')
    .where('pgs.ownerId', '=', ownerId);
  const rows = await (before ? all.where('feedback.id', '<', before) : all)
    .orderBy('feedback.id', 'desc')
    .limit(query.limit + 1)
    .execute();
  return toIdPage(
    rows.map((row) => ({ ...row, senderName: senderNameOf(row.senderName) })),
    query,
  );
}

const selectSupportFeedback = (ctx: Context) =>
  ctx.db
    .selectFrom('feedback')
    .leftJoin('pgs', 'pgs.id', 'feedback.pgId')
    .innerJoin('users', 'users.id', 'feedback.userId')
    .selectAll('feedback')
    .select(['pgs.name as pgName', 'users.name as senderName', 'users.phone as senderPhone'])
    .where('target', '=', 'support');

export async function listSupportFeedback(ctx: Context, query: PageQuery & { state: 'open' | 'closed' }) {
  const before = readIdCursor(query);
  const all = selectSupportFeedback(ctx).where(
    'feedback.closedAt',
    query.state === 'open' ? 'is' : 'is not',
    null,
  );
  const rows = await (before ? all.where('feedback.id', '<', before) : all)
    .orderBy('feedback.id', 'desc')
    .limit(query.limit + 1)
    .execute();
  return toIdPage(rows, query);
}

export async function decideFeedback(
  ctx: Context,
  operatorId: string,
  id: string,
  action: 'closeFeedback' | 'reopenFeedback',
) {
  const message = await selectSupportFeedback(ctx)
    .where('feedback.id', '=', id)
    .forUpdate('feedback')
    .executeTakeFirstOrThrow(() => notFound('message'));
  const closing = action === 'closeFeedback';
  if (closing === (message.closedAt !== null)) return message;

  const closedAt = closing ? ctx.now : null;
  await ctx.db.updateTable('feedback').set({ closedAt }).where('id', '=', id).execute();
  await logDecision(ctx, operatorId, { action, pgId: message.pgId ?? undefined });
  return { ...message, closedAt };
}
