import { notFound } from '@pg-booking/shared/errors';
import { addMinutes } from '@pg-booking/shared/rules/dates';
import { ownerRecord, RECORD_REQUESTS } from '@pg-booking/shared/rules/ownerRecord';
import type { PgOwner } from '@pg-booking/shared/schemas/verification';
import type { Context } from '../../context';
import type { Caller } from '../accounts/caller';
import { addressCheckOf, isSamePlace } from './addressChecks';
import { standingOf } from './standing';

const ANSWER_MINUTES = 48 * 60;

/** A PG that is not live stays visible to its owner, operators and people with a booking there. */
export async function visiblePg(ctx: Context, user: Caller | null, pgId: string) {
  const pg = await ctx.db.selectFrom('pgs').selectAll().where('id', '=', pgId).executeTakeFirst();
  if (pg && (pg.status === 'live' || pg.ownerId === user?.id || user?.role === 'admin')) return pg;
  const booking =
    user &&
    (await ctx.db
      .selectFrom('bookings')
      .select('id')
      .where('userId', '=', user.id)
      .where('pgId', '=', pgId)
      .executeTakeFirst());
  if (!pg || !booking) throw notFound('PG');
  return pg;
}

/** Requests that the owner answered or let run out. One withdrawn or closed before then says nothing of them. */
async function recentWaits(ctx: Context, ownerId: string) {
  const requests = await ctx.db
    .selectFrom('bookings as b')
    .innerJoin('pgs', 'pgs.id', 'b.pgId')
    .select(['b.createdAt', 'b.answeredAt'])
    .where('pgs.ownerId', '=', ownerId)
    .where('b.addedByOwner', '=', false)
    .where((eb) =>
      eb.or([
        eb('b.answeredAt', 'is not', null),
        eb('b.rejectReason', '=', 'no response'),
        eb('b.status', '=', 'PendingApproval').and('b.createdAt', '<=', addMinutes(ctx.now, -ANSWER_MINUTES)),
      ]),
    )
    .orderBy('b.createdAt', 'desc')
    .limit(RECORD_REQUESTS)
    .execute();
  return requests.map(({ createdAt, answeredAt }) =>
    answeredAt ? Math.round((Date.parse(answeredAt) - Date.parse(createdAt)) / 60_000) : null,
  );
}

export async function pgOwnerOf(ctx: Context, user: Caller | null, pgId: string): Promise<PgOwner> {
  const pg = await visiblePg(ctx, user, pgId);
  const owner = await ctx.db
    .selectFrom('users')
    .select(['name', 'photoUrl', 'isSample', 'ownerVerified', 'createdAt as joinedAt'])
    .where('id', '=', pg.ownerId)
    .executeTakeFirstOrThrow();
  const { legalName, verifiedAt } = await standingOf(ctx, pg.ownerId);
  const check = await addressCheckOf(ctx, pgId);
  const isChecked = owner.ownerVerified && check?.status === 'checked' && isSamePlace(check, pg);
  return {
    ...owner,
    // The mark stands beside the name that was checked; a profile's name can be changed at will.
    name: owner.ownerVerified && legalName ? legalName : owner.name,
    verifiedAt: owner.ownerVerified ? verifiedAt : null,
    addressCheckedAt: isChecked ? check.since : null,
    record: ownerRecord(await recentWaits(ctx, pg.ownerId)),
  };
}
