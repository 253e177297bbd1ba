import {
  BOOKING_MOVES,
  dueMove,
  expiryCutoff,
  lastFinishedCheckOut,
  NO_RESPONSE,
} from '@pg-booking/shared/rules/status';
import { sql } from 'kysely';
import { inTransaction, type Context } from '../../context';
import { anyOf } from '../../db/bulk';
import { notify, type Notice } from '../notifications/notify';
import { guestsAt, rejectionText, reviewInvitation, toGuest, toOwner } from './messages';
import { bookingsOf, withColumns, type BookingsSelect, type Party } from './queries';
import type { Booking, BookingRow } from './tables';

const BATCH_SIZE = 200;

interface TimeMove {
  isDue: (ctx: Context) => ReturnType<typeof sql<boolean>>;
  fields: Partial<BookingRow>;
  notices: (booking: Booking) => Notice[];
}

// The statuses are spelled out because a partial index cannot serve a bound value.
const TIME_MOVES = {
  expire: {
    isDue: ({ now }) =>
      sql`(bookings.status = 'PendingApproval' AND bookings.created_at <= ${expiryCutoff(now)})`,
    fields: { status: BOOKING_MOVES.expire.to, rejectReason: NO_RESPONSE },
    notices: (booking) => [
      toGuest(booking, rejectionText(booking, NO_RESPONSE)),
      toOwner(booking, `${guestsAt(booking, 'request')} was rejected: ${NO_RESPONSE}`),
    ],
  },
  reachEndDate: {
    isDue: ({ today }) => sql`(bookings.status = 'Confirmed' AND (
      (bookings.type = 'day' AND bookings.check_out <= ${lastFinishedCheckOut('day', today)}) OR
      (bookings.type = 'month' AND bookings.check_out <= ${lastFinishedCheckOut('month', today)})))`,
    fields: { status: BOOKING_MOVES.reachEndDate.to },
    notices: (booking) => [
      toGuest(booking, `Your stay at ${booking.pgName} is completed.${reviewInvitation(booking)}`),
      toOwner(booking, `${guestsAt(booking, 'stay')} is completed.`),
    ],
  },
} satisfies Record<string, TimeMove>;

type TimeMoveName = keyof typeof TIME_MOVES;

const fieldsOf = (ctx: Context, move: TimeMoveName) => ({
  ...TIME_MOVES[move].fields,
  closedAt: ctx.now,
  lastMove: move,
});

/** The booking as time has left it, whether or not that is stored yet. A late job can never allow a late move. */
export function asOfNow<Row extends BookingRow>(ctx: Context, booking: Row): Row {
  const move = dueMove(booking, ctx.now, ctx.today);
  return move ? { ...booking, ...fieldsOf(ctx, move) } : booking;
}

/** Stores one batch of a move that is due, and tells whether more is waiting. Rows in use elsewhere are left. */
export async function storeDueBatch(ctx: Context, move: TimeMoveName, among: BookingsSelect) {
  const { isDue, notices }: TimeMove = TIME_MOVES[move];
  const due = await withColumns(among)
    .where(isDue(ctx))
    .limit(BATCH_SIZE)
    .forNoKeyUpdate('bookings')
    .skipLocked()
    .execute();
  if (due.length === 0) return false;
  await ctx.db
    .updateTable('bookings')
    .set(fieldsOf(ctx, move))
    .where('id', '=', anyOf(due.map(({ id }) => id)))
    .execute();
  await notify(
    ctx,
    due.flatMap((booking) => notices(asOfNow(ctx, booking))),
  );
  return due.length === BATCH_SIZE;
}

/** Before a read: stores what is due on this user's bookings, so that filters by status need no job. */
export async function catchUp(outer: Context, user: Party) {
  const { expire, reachEndDate }: Record<TimeMoveName, TimeMove> = TIME_MOVES;
  const anyDue = await bookingsOf(outer, user)
    .select('bookings.id')
    .where((eb) => eb.or([expire.isDue(outer), reachEndDate.isDue(outer)]))
    .limit(1)
    .executeTakeFirst();
  if (!anyDue) return;
  for (const move of ['expire', 'reachEndDate'] as const) {
    while (await inTransaction(outer, (ctx) => storeDueBatch(ctx, move, bookingsOf(ctx, user))));
  }
}
