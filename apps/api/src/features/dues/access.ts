import { notFound, Refusal } from '@pg-booking/shared/errors';
import { isBilled } from '@pg-booking/shared/rules/dues';
import type { Context } from '../../context';
import type { Caller } from '../accounts/caller';
import { updateBooking } from '../bookings/moves';
import { bookingsOf, withColumns, type BookingsSelect } from '../bookings/queries';
import { lockPg } from '../pgs/access';

export const selectStays = (bookings: BookingsSelect) =>
  withColumns(bookings).select(['pgs.address', 'pgs.city', 'pgs.upiId', 'pgs.isSample']);

/** A ledger belongs to its resident and the PG's owner. Operators get the same answer as strangers. */
export const stayFor = (ctx: Context, user: Caller, bookingId: string, thing = 'booking') =>
  selectStays(bookingsOf(ctx, user))
    .where('bookings.id', '=', bookingId)
    .executeTakeFirstOrThrow(() => notFound(thing));

export type Stay = Awaited<ReturnType<typeof stayFor>>;

export const billedStaysOf = (ctx: Context, user: Caller) =>
  selectStays(bookingsOf(ctx, user))
    .where('bookings.status', 'in', ['Confirmed', 'Completed'])
    .orderBy('bookings.id')
    .execute();

/**
 * Every write to a ledger starts here, so that its checks see a balance that cannot change, and so that
 * the stay's standing is worked out again afterwards.
 */
export async function lockStay(ctx: Context, user: Caller, bookingId: string, thing?: string) {
  await lockPg(ctx, (await stayFor(ctx, user, bookingId, thing)).pgId);
  const stay = await stayFor(ctx, user, bookingId, thing);
  if (!isBilled(stay.status)) {
    throw new Refusal('conflict', 'Money can be recorded only on a confirmed or completed stay.');
  }
  await updateBooking(ctx, stay);
  return stay;
}
