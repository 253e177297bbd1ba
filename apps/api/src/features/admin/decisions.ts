import type { DecisionAction } from '@pg-booking/shared/schemas/admin';
import type { PageQuery } from '@pg-booking/shared/schemas/fields';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { readIdCursor, toIdPage } from '../../db/paging';

interface Decision {
  action: DecisionAction;
  ownerId?: string;
  pgId?: string | null;
  reason?: string | null;
}

/** Call it inside the transaction of the operator's change. A decision on a PG joins its owner's history. */
export async function logDecision(
  ctx: Context,
  operatorId: string,
  { action, ownerId, pgId, reason }: Decision,
) {
  const ownerOfPg = pgId ? ctx.db.selectFrom('pgs').select('ownerId').where('id', '=', pgId) : null;
  await ctx.db
    .insertInto('operatorDecisions')
    .values({
      id: newId(),
      operatorId,
      action,
      ownerId: ownerId ?? ownerOfPg,
      pgId,
      reason,
      createdAt: ctx.now,
    })
    .execute();
}

export async function listDecisions(ctx: Context, query: PageQuery & { ownerId?: string }) {
  const before = readIdCursor(query);
  let decisions = ctx.db
    .selectFrom('operatorDecisions as d')
    .innerJoin('users as operator', 'operator.id', 'd.operatorId')
    .leftJoin('users as owner', 'owner.id', 'd.ownerId')
    .leftJoin('pgs', 'pgs.id', 'd.pgId')
    .selectAll('d')
    .select(['operator.phone as operatorPhone', 'owner.name as ownerName', 'pgs.name as pgName']);
  if (query.ownerId) decisions = decisions.where('d.ownerId', '=', query.ownerId);
  if (before) decisions = decisions.where('d.id', '<', before);
  return toIdPage(
    await decisions
      .orderBy('d.id', 'desc')
      .limit(query.limit + 1)
      .execute(),
    query,
  );
}
