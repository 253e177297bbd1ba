import { groupBy } from '@pg-booking/shared/rules/bedsFree';
import { BOOKING_MOVES, dueMove, expiryCutoff, NO_RESPONSE } from '@pg-booking/shared/rules/status';
import { sql, type RawBuilder } from 'kysely';
import { inTransaction, type Context } from '../../context';
import { anyOf } from '../../db/bulk';
import { notify, type Notice } from '../notifications/notify';
import { guestsAt, rejectionText, reviewInvitation, toGuest, toOwner } from './messages';
import {
  bookingsOf,
  bookingsWithPg,
  statusIs,
  withColumns,
  type BookingsSelect,
  type Party,
} from './queries';
import type { Booking, BookingRow } from './tables';

/** Small, because on the embedded database every request waits for the batch under way. */
export const STAYS_PER_BATCH = 25;

interface TimeMove {
  /** What an index orders the waiting bookings by. The move is due once that reaches `reached`. */
  clock: RawBuilder<string>;
  reached: (ctx: Context) => string;
  fields: Partial<BookingRow>;
  notices: (booking: Booking) => Notice[];
}

type TimeMoveName = NonNullable<ReturnType<typeof dueMove>>;

const TIME_MOVES: Record<TimeMoveName, TimeMove> = {
  expire: {
    clock: sql`bookings.created_at`,
    reached: ({ now }) => expiryCutoff(now),
    fields: { status: BOOKING_MOVES.expire.to, rejectReason: NO_RESPONSE },
    notices: (booking) => [
      toGuest(booking, rejectionText(booking, NO_RESPONSE)),
      toOwner(booking, `${guestsAt(booking, 'request')} was rejected: ${NO_RESPONSE}`),
    ],
  },
  reachEndDate: {
    clock: sql`(bookings.check_out + (bookings.type = 'day')::integer)`,
    reached: ({ today }) => today,
    fields: { status: BOOKING_MOVES.reachEndDate.to },
    notices: (booking) => [
      toGuest(booking, `Your stay at ${booking.pgName} is completed.${reviewInvitation(booking)}`),
      toOwner(booking, `${guestsAt(booking, 'stay')} is completed.`),
    ],
  },
};

const fieldsOf = (ctx: Context, move: TimeMoveName) => ({
  ...TIME_MOVES[move].fields,
  closedAt: ctx.now,
  lastMove: move,
});

const timeIsUp = (ctx: Context, move: TimeMoveName) =>
  sql<boolean>`${TIME_MOVES[move].clock} <= ${TIME_MOVES[move].reached(ctx)}`;

/** The booking as time has left it, whether or not that is stored yet. A late job can never allow a late move. */
export function asOfNow<Row extends Parameters<typeof dueMove>[0]>(ctx: Context, booking: Row): Row {
  const move = dueMove(booking, ctx.now, ctx.today);
  return move ? { ...booking, ...fieldsOf(ctx, move) } : booking;
}

/** Stores what is due on these bookings and tells both sides. Rows in use elsewhere are left. */
async function storeDueMoves(ctx: Context, among: BookingsSelect) {
  const locked = await withColumns(among).forNoKeyUpdate('bookings').skipLocked().execute();
  for (const [move, due] of groupBy(locked, (booking) => dueMove(booking, ctx.now, ctx.today))) {
    if (!move) continue;
    await ctx.db
      .updateTable('bookings')
      .set(fieldsOf(ctx, move))
      .where('id', '=', anyOf(due.map(({ id }) => id)))
      .execute();
    await notify(
      ctx,
      due.flatMap((booking) => TIME_MOVES[move].notices(asOfNow(ctx, booking))),
    );
  }
  return locked.length;
}

/** One batch of a job, taken from the head of its index. Tells whether more is waiting. */
export async function storeDueBatch(ctx: Context, move: TimeMoveName) {
  const batch = bookingsWithPg(ctx)
    .where(statusIs(BOOKING_MOVES[move].from))
    .where(timeIsUp(ctx, move))
    .orderBy(TIME_MOVES[move].clock)
    .limit(sql.lit(STAYS_PER_BATCH));
  return (await storeDueMoves(ctx, batch)) === STAYS_PER_BATCH;
}

/** Before a read: stores what is due on this user's bookings, so that filters by status need no job. */
export async function catchUp(outer: Context, user: Party) {
  const due = await bookingsOf(outer, user)
    .select('bookings.id')
    .where(statusIs('PendingApproval', 'Confirmed'))
    // CASE keeps the planner off the jobs' indexes, which after downtime hold everybody's backlog.
    .where(
      sql<boolean>`CASE bookings.status WHEN 'Confirmed' THEN ${timeIsUp(outer, 'reachEndDate')}
        ELSE ${timeIsUp(outer, 'expire')} END`,
    )
    .execute();
  if (due.length === 0) return;
  const ids = anyOf(due.map(({ id }) => id));
  await inTransaction(outer, (ctx) => storeDueMoves(ctx, bookingsWithPg(ctx).where('bookings.id', '=', ids)));
}
