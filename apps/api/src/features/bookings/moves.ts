import { createHash } from 'node:crypto';
import { notFound, Refusal } from '@pg-booking/shared/errors';
import { LONG_AGO } from '@pg-booking/shared/rules/dates';
import { BOOKING_MOVES, STATUS_LABELS, type MoveName } from '@pg-booking/shared/rules/status';
import type { Context } from '../../context';
import { lockPg } from '../pgs/access';
import { withColumns, type BookingsSelect } from './queries';
import type { Booking, BookingRow } from './tables';
import { asOfNow } from './timeMoves';

/** Locks the booking's PG and then the booking, so that what is read stays true until the commit. */
export async function lockBooking(ctx: Context, among: BookingsSelect, id: string): Promise<Booking> {
  const one = among.where('bookings.id', '=', id);
  const missing = () => notFound('booking');
  const { pgId } = await one.select('bookings.pgId').executeTakeFirstOrThrow(missing);
  await lockPg(ctx, pgId);
  return asOfNow(ctx, await withColumns(one).forNoKeyUpdate('bookings').executeTakeFirstOrThrow(missing));
}

export function expectStatus({ status }: BookingRow, expected: BookingRow['status']) {
  if (status !== expected)
    throw new Refusal('status_changed', `This booking is now ${STATUS_LABELS[status]}.`, { status });
}

/** Any change may alter the stay's dues, so each one marks its standing to be worked out again. */
export const updateBooking = (
  ctx: Context,
  { id }: Pick<BookingRow, 'id'>,
  fields: Partial<BookingRow> = {},
) =>
  ctx.db
    .updateTable('bookings')
    .set({ ...fields, recountOn: LONG_AGO })
    .where('id', '=', id)
    .execute();

/**
 * Checks a locked booking against the table of moves. Gives the fields that record the move, or null
 * when this very move was its last, as it is when a reply was lost and the caller tries again.
 */
export function beginMove(booking: BookingRow, move: MoveName, body: object = {}) {
  const { from, to } = BOOKING_MOVES[move];
  const lastMove = `${move} ${createHash('sha256').update(JSON.stringify(body)).digest('base64url')}`;
  if (booking.status === to && booking.lastMove === lastMove) return null;
  expectStatus(booking, from);
  return { status: to, lastMove };
}

export type BegunMove = NonNullable<ReturnType<typeof beginMove>>;
