import { notFound, Refusal } from '@pg-booking/shared/errors';
import { isBilled } from '@pg-booking/shared/rules/dues';
import type { Context } from '../../context';
import type { Caller } from '../accounts/caller';
import { lockPg } from '../pgs/access';

export const selectStays = (ctx: Context) =>
  ctx.db
    .selectFrom('bookings')
    .innerJoin('pgs', 'pgs.id', 'bookings.pgId')
    .selectAll('bookings')
    .select(['pgs.ownerId', 'pgs.name as pgName', 'pgs.address as pgAddress', 'pgs.upiId', 'pgs.isSample']);

const selectOwnStays = (ctx: Context, user: Caller) =>
  selectStays(ctx).where(user.role === 'owner' ? 'pgs.ownerId' : 'bookings.userId', '=', user.id);

/** A ledger belongs to its resident and the PG's owner. Operators get the same answer as strangers. */
export const stayFor = (ctx: Context, user: Caller, bookingId: string, thing = 'booking') =>
  selectOwnStays(ctx, user)
    .where('bookings.id', '=', bookingId)
    .executeTakeFirstOrThrow(() => notFound(thing));

export type Stay = Awaited<ReturnType<typeof stayFor>>;

export const billedStaysOf = (ctx: Context, user: Caller) =>
  selectOwnStays(ctx, user)
    .where('bookings.status', 'in', ['Confirmed', 'Completed'])
    .orderBy('bookings.id')
    .execute();

/** Every write to a ledger starts here, so that its checks see a balance that cannot change. */
export async function lockStay(ctx: Context, user: Caller, bookingId: string, thing?: string) {
  await lockPg(ctx, (await stayFor(ctx, user, bookingId, thing)).pgId);
  const stay = await stayFor(ctx, user, bookingId, thing);
  if (!isBilled(stay.status)) {
    throw new Refusal('conflict', 'Money can be recorded only on a confirmed or completed stay.');
  }
  return stay;
}
