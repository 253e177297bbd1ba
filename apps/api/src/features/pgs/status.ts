import { Refusal } from '@pg-booking/shared/errors';
import { publishingProblems } from '@pg-booking/shared/rules/publishing';
import type { OwnerPg } from '@pg-booking/shared/schemas/pgs';
import type { Updateable } from 'kysely';
import type { Context } from '../../context';
import { anyOf } from '../../db/bulk';
import { closePendingRequests } from '../bookings/access';
import { refreshListings } from '../search/listings';
import { dropAddressCheck, followOwnerStanding, queueAddressCheck } from '../verification/addressChecks';
import { settleDocuments } from '../verification/documents';
import { lockOwnedPg, lockPg } from './access';
import { ownerViewOf } from './ownerView';
import type { PgsTables } from './tables';

type Standing = Pick<Updateable<PgsTables['pgs']>, 'status' | 'operatorHiddenReason' | 'archivedAt'>;

/** The PGs must be locked. */
async function setStanding(ctx: Context, pgIds: string[], standing: Standing) {
  if (pgIds.length === 0) return;
  await ctx.db.updateTable('pgs').set(standing).where('id', '=', anyOf(pgIds)).execute();
  await refreshListings(ctx, pgIds);
}

const closeRequests = (ctx: Context, pgIds: string[]) =>
  closePendingRequests(ctx, { pgIds }, 'listing unavailable');

async function statusWhenShown(ctx: Context, ownerId: string) {
  const owner = await ctx.db
    .selectFrom('users')
    .select('ownerVerified')
    .where('id', '=', ownerId)
    .executeTakeFirstOrThrow();
  return owner.ownerVerified ? 'live' : 'pending';
}

export async function hasConfirmedStay(ctx: Context, pgId: string) {
  const stay = await ctx.db
    .selectFrom('bookings')
    .select('id')
    .where('pgId', '=', pgId)
    .where('status', '=', 'Confirmed')
    .limit(1)
    .executeTakeFirst();
  return stay !== undefined;
}

export function requirePublishable(pg: OwnerPg) {
  const problems = publishingProblems(pg);
  if (problems.length === 0) return;
  throw new Refusal('invalid_input', problems.map(({ message }) => message).join(' '), {
    fields: Object.fromEntries(problems.map(({ field, message }) => [field, message])),
  });
}

export async function publishPg(ctx: Context, ownerId: string, pgId: string): Promise<OwnerPg> {
  const pg = await ownerViewOf(ctx, await lockOwnedPg(ctx, ownerId, pgId));
  if (pg.operatorHiddenReason !== null) {
    throw new Refusal(
      'conflict',
      `Our team hid this PG, and only they can show it again. Their reason: ${pg.operatorHiddenReason}`,
    );
  }
  requirePublishable(pg);
  // Read under the lock, so that a suspension at this moment is either seen here or undoes this.
  const status = await statusWhenShown(ctx, ownerId);
  await setStanding(ctx, [pgId], { status });
  await queueAddressCheck(ctx, { ...pg, status });
  return { ...pg, status };
}

/** Requests that are already waiting can still be answered. */
export async function hidePg(ctx: Context, ownerId: string, pgId: string): Promise<OwnerPg> {
  const pg = await lockOwnedPg(ctx, ownerId, pgId);
  if (pg.status === 'draft')
    throw new Refusal('conflict', 'This PG is a draft, so seekers cannot see it yet.');
  await setStanding(ctx, [pgId], { status: 'hidden' });
  return ownerViewOf(ctx, { ...pg, status: 'hidden' });
}

export async function removePg(ctx: Context, ownerId: string, pgId: string) {
  await lockOwnedPg(ctx, ownerId, pgId);
  if (await hasConfirmedStay(ctx, pgId)) {
    throw new Refusal('conflict', 'This PG has confirmed stays. End them first, or hide the PG instead.');
  }
  await setStanding(ctx, [pgId], { status: 'hidden', archivedAt: ctx.now });
  await dropAddressCheck(ctx, pgId);
  await settleDocuments(ctx, ownerId, pgId);
  await closeRequests(ctx, [pgId]);
  return {};
}

export async function hideByOperator(ctx: Context, pgId: string, reason: string) {
  const pg = await lockPg(ctx, pgId);
  await setStanding(ctx, [pgId], {
    status: pg.status === 'draft' ? 'draft' : 'hidden',
    operatorHiddenReason: reason,
  });
  await closeRequests(ctx, [pgId]);
}

/** The PG stays hidden until its owner publishes it again. */
export async function liftOperatorHide(ctx: Context, pgId: string) {
  await lockPg(ctx, pgId);
  await setStanding(ctx, [pgId], { operatorHiddenReason: null });
}

/** Call it after changing `ownerVerified`, in the same transaction. */
export async function applyOwnerStanding(ctx: Context, ownerId: string) {
  const pgs = await ctx.db
    .selectFrom('pgs')
    .select(['id', 'status'])
    .where('ownerId', '=', ownerId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const status = await statusWhenShown(ctx, ownerId);
  await followOwnerStanding(ctx, ownerId, status === 'live');
  const opposite = status === 'live' ? 'pending' : 'live';
  await setStanding(
    ctx,
    pgs.filter((pg) => pg.status === opposite).map(({ id }) => id),
    { status },
  );
  if (status === 'pending')
    await closeRequests(
      ctx,
      pgs.map(({ id }) => id),
    );
}
