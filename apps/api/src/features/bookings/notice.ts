import { invalidField, Refusal } from '@pg-booking/shared/errors';
import { formatDay, type Day } from '@pg-booking/shared/rules/dates';
import {
  isNoticeOverdue,
  leavingProblem,
  noticeShortBy,
  shortNoticeText,
} from '@pg-booking/shared/rules/ending';
import { guestLabel } from '@pg-booking/shared/rules/stayText';
import type { Context } from '../../context';
import { notify } from '../notifications/notify';
import { checkRentRemoved, endStayOn } from './ending';
import { toOwner } from './messages';
import { beginMove, expectStatus, updateBooking } from './moves';
import type { Booking } from './tables';

const tellOwner = (ctx: Context, booking: Booking, did: string) =>
  notify(ctx, [toOwner(booking, `${guestLabel(booking)} at ${booking.pgName} ${did}`)]);

export async function giveNotice(ctx: Context, booking: Booking, { leavingOn }: { leavingOn: Day }) {
  expectStatus(booking, 'Confirmed');
  if (booking.type === 'day')
    throw new Refusal('conflict', 'Notice is for monthly stays. Call the owner to change a day stay.');
  if (booking.leavingOn === leavingOn) return;
  const problem = leavingProblem(booking, leavingOn, ctx.today);
  if (problem) throw invalidField('leavingOn', problem);
  const notice = { leavingOn, noticeGivenOn: ctx.today, noticeRaisedAt: null };
  await updateBooking(ctx, booking, notice);
  const short = shortNoticeText(noticeShortBy({ ...booking, ...notice }), booking.noticeDays);
  await tellOwner(
    ctx,
    booking,
    `gave notice to leave on ${formatDay(leavingOn)}.${short ? ` ${short}` : ''}`,
  );
}

export async function withdrawNotice(ctx: Context, booking: Booking) {
  expectStatus(booking, 'Confirmed');
  if (!booking.leavingOn) return;
  await updateBooking(ctx, booking, { leavingOn: null, noticeRaisedAt: null });
  await tellOwner(
    ctx,
    booking,
    booking.checkOut ? `agreed to leave on ${formatDay(booking.checkOut)}.` : 'took back their notice.',
  );
}

/** Names the date that the owner saw, since the resident may have changed it meanwhile. */
export async function acceptNotice(
  ctx: Context,
  booking: Booking,
  seen: { leavingOn?: Day; confirm?: boolean },
) {
  const { leavingOn, checkOut } = booking;
  const move = beginMove(booking, 'endStay', { acceptsNotice: true });
  const wasAccepted = !leavingOn && checkOut !== null && checkOut === (seen.leavingOn ?? checkOut);
  if (!move || wasAccepted) return;
  if (!leavingOn) throw new Refusal('conflict', 'This resident has no notice waiting.');
  if (seen.leavingOn && seen.leavingOn !== leavingOn)
    throw new Refusal('conflict', `The resident has changed the leaving date to ${formatDay(leavingOn)}.`);
  await checkRentRemoved(ctx, booking, leavingOn, seen.confirm);
  await endStayOn(ctx, booking, move, leavingOn);
}

export async function raiseNotice(ctx: Context, booking: Booking) {
  expectStatus(booking, 'Confirmed');
  if (booking.noticeRaisedAt) return;
  if (!isNoticeOverdue(booking.leavingOn, ctx.today))
    throw new Refusal('conflict', 'You can raise a notice once its leaving date has passed with no answer.');
  await updateBooking(ctx, booking, { noticeRaisedAt: ctx.now });
  await tellOwner(ctx, booking, 'asked support to end their stay, as their notice has no answer.');
}
