import { invalidField, Refusal } from '@pg-booking/shared/errors';
import { formatDay, type Day } from '@pg-booking/shared/rules/dates';
import { settle } from '@pg-booking/shared/rules/dues';
import { defaultEnd, endProblem, endsAtOnce } from '@pg-booking/shared/rules/ending';
import { formatRupees } from '@pg-booking/shared/rules/money';
import type { Ending } from '@pg-booking/shared/schemas/bookings';
import type { Context } from '../../context';
import { changeBeds, setHoldEnd } from '../beds/holds';
import { duesOfBooking } from '../dues/ledger';
import { notify } from '../notifications/notify';
import { reviewInvitation, toGuest } from './messages';
import { beginMove, expectStatus, updateBooking, type BegunMove } from './moves';
import type { Booking } from './tables';

/** A past end date takes back rent, so it must be meant, and it cannot erase a stay of months. */
export async function checkRentRemoved(ctx: Context, booking: Booking, endOn: Day, isConfirmed?: boolean) {
  if (booking.type !== 'month' || endOn >= ctx.today) return;
  const { lines, charged, entries } = await duesOfBooking(ctx, booking);
  if (endOn === booking.checkIn && lines.filter(({ kind }) => kind === 'rent').length > 1)
    throw invalidField(
      'endOn',
      'A second month has been charged, so this cannot be closed as “Did not stay”. Choose the day they left.',
    );

  const amount = charged - settle(booking, entries, endOn).charged;
  if (amount > 0 && !isConfirmed)
    throw new Refusal(
      'confirmation_needed',
      `Ending on ${formatDay(endOn)} removes ${formatRupees(amount)} of rent that was charged.`,
      { amount },
    );
}

function endingText({ pgName, checkIn, leavingOn }: Booking, endOn: Day, isOver: boolean) {
  if (endOn === checkIn) return `Your booking at ${pgName} was closed as “Did not stay”.`;
  const text = `Your stay at ${pgName} ${isOver ? 'is completed. It ended' : 'will end'} on ${formatDay(endOn)}.`;
  return leavingOn && endOn > leavingOn
    ? `${text} That is later than your notice for ${formatDay(leavingOn)}.`
    : text;
}

/** Frees the beds from `endOn`. The stay is Completed if that day has come, and stays Confirmed otherwise. */
export async function endStayOn(ctx: Context, booking: Booking, move: BegunMove, endOn: Day, reason = '') {
  const isOver = endsAtOnce(booking, endOn, ctx.today);
  // An end later than the resident asked for leaves their notice open, or an owner could stop it from being raised.
  const answersNotice = booking.leavingOn !== null && endOn <= booking.leavingOn;
  await changeBeds(ctx, booking.pgId, () => setHoldEnd(ctx, booking, endOn));
  const changes = {
    checkOut: endOn,
    endReason: reason || null,
    ...(endOn === booking.checkIn && { total: 0 }),
    ...(isOver ? { ...move, closedAt: ctx.now } : answersNotice && { leavingOn: null, noticeRaisedAt: null }),
  };
  await updateBooking(ctx, booking, changes);
  if (!isOver && !answersNotice && endOn === booking.checkOut) return;
  const text = endingText(booking, endOn, isOver) + reviewInvitation({ ...booking, ...changes });
  await notify(ctx, [toGuest(booking, reason ? `${text} Reason: ${reason}` : text)]);
}

export async function completeBooking(ctx: Context, booking: Booking, { confirm, ...ending }: Ending) {
  const move = beginMove(booking, 'endStay', ending);
  if (!move) return;
  const endOn = ending.endOn ?? defaultEnd(booking, ctx.today);
  const problem = endProblem(booking, endOn, ctx.today);
  if (problem) throw invalidField('endOn', problem);
  await checkRentRemoved(ctx, booking, endOn, confirm);
  await endStayOn(ctx, booking, move, endOn, ending.reason);
}

export async function withdrawEndDate(ctx: Context, booking: Booking) {
  expectStatus(booking, 'Confirmed');
  if (booking.type === 'day')
    throw new Refusal('conflict', 'A day stay always has an end. Change its date instead.');
  if (!booking.checkOut) return;
  await changeBeds(ctx, booking.pgId, () => setHoldEnd(ctx, booking, null));
  await updateBooking(ctx, booking, { checkOut: null, endReason: null });
  await notify(ctx, [
    toGuest(
      booking,
      `Your stay at ${booking.pgName} no longer ends on ${formatDay(booking.checkOut)}. It continues.`,
    ),
  ]);
}
