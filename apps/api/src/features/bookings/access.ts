import { notFound } from '@pg-booking/shared/errors';
import { BOOKING_MOVES, expiryCutoff } from '@pg-booking/shared/rules/status';
import type { Context } from '../../context';
import { anyOf } from '../../db/bulk';
import { notify } from '../notifications/notify';
import { guestsAt, rejectionText, toGuest, toOwner, withdrawal } from './messages';
import { bookingsOf, bookingsWithPg, withColumns, type Party } from './queries';
import type { Booking } from './tables';
import { asOfNow } from './timeMoves';

/** The booking as it stands now, for its seeker or its PG's owner. It takes no lock. */
export async function bookingFor(ctx: Context, user: Party, id: string): Promise<Booking> {
  const booking = await withColumns(bookingsOf(ctx, user))
    .where('bookings.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('booking'));
  return asOfNow(ctx, booking);
}

/** Rejects the requests waiting at these PGs with `reason`, and cancels those that this user made. */
export async function closePendingRequests(
  ctx: Context,
  { pgIds = [], userId }: { pgIds?: string[]; userId?: string },
  reason: string,
) {
  const waiting = await withColumns(bookingsWithPg(ctx))
    .where('bookings.status', '=', BOOKING_MOVES.closeRequest.from)
    .where('bookings.createdAt', '>', expiryCutoff(ctx.now))
    .where((eb) =>
      eb.or([
        eb('bookings.pgId', '=', anyOf(pgIds)),
        ...(userId ? [eb('bookings.userId', '=', userId)] : []),
      ]),
    )
    .orderBy('bookings.id')
    .forNoKeyUpdate('bookings')
    .execute();
  const own = waiting.filter((booking) => booking.userId === userId);
  const others = waiting.filter((booking) => booking.userId !== userId);

  const close = (bookings: Booking[], move: 'cancel' | 'closeRequest', rejectReason: string | null) =>
    ctx.db
      .updateTable('bookings')
      .set({ status: BOOKING_MOVES[move].to, rejectReason, closedAt: ctx.now, lastMove: move })
      .where('id', '=', anyOf(bookings.map(({ id }) => id)))
      .execute();
  if (own.length) await close(own, 'cancel', null);
  if (others.length) await close(others, 'closeRequest', reason);
  await notify(ctx, [
    ...own.map(withdrawal),
    ...others.flatMap((booking) => [
      toGuest(booking, rejectionText(booking, reason)),
      toOwner(booking, `${guestsAt(booking, 'request')} was rejected: ${reason}`),
    ]),
  ]);
}
