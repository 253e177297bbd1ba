import { notFound } from '@pg-booking/shared/errors';
import type { PageQuery } from '@pg-booking/shared/schemas/fields';
import type { Context } from '../../context';
import { readIdCursor, toIdPage } from '../../db/paging';
import { logDecision } from './decisions';

export async function listReports(ctx: Context, query: PageQuery & { state: 'open' | 'closed' }) {
  const before = readIdCursor(query);
  let reports = ctx.db
    .selectFrom('pgReports as r')
    .innerJoin('pgs', 'pgs.id', 'r.pgId')
    .innerJoin('users', 'users.id', 'r.userId')
    .selectAll('r')
    .select(['pgs.name as pgName', 'pgs.ownerId', 'users.name as reporterName'])
    .where('r.closedAt', query.state === 'open' ? 'is' : 'is not', null);
  if (before) reports = reports.where('r.id', '<', before);
  return toIdPage(
    await reports
      .orderBy('r.id', 'desc')
      .limit(query.limit + 1)
      .execute(),
    query,
  );
}

export async function closeReport(ctx: Context, operatorId: string, reportId: string, reason: string) {
  const { pgId, closedAt } = await ctx.db
    .selectFrom('pgReports')
    .select(['pgId', 'closedAt'])
    .where('id', '=', reportId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound('report'));
  if (closedAt) return {};
  await ctx.db.updateTable('pgReports').set({ closedAt: ctx.now }).where('id', '=', reportId).execute();
  await logDecision(ctx, operatorId, { action: 'closeReport', pgId, reason });
  return {};
}
