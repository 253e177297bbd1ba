import { invalidField, notFound } from '@pg-booking/shared/errors';
import { rateOf } from '@pg-booking/shared/rules/bedsFree';
import { laterOf } from '@pg-booking/shared/rules/dates';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { priceDayStay, rateOnApproval } from '@pg-booking/shared/rules/price';
import { CHECK_IN_PASSED, hasMissedCheckIn } from '@pg-booking/shared/rules/status';
import { roomsText, stayDates } from '@pg-booking/shared/rules/stayText';
import type { Approval } from '@pg-booking/shared/schemas/bookings';
import type { Context } from '../../context';
import { changeBeds, holdBeds } from '../beds/holds';
import { notify } from '../notifications/notify';
import { rejectionText, toGuest, withdrawal } from './messages';
import { beginMove, updateBooking } from './moves';
import type { Booking } from './tables';

/** The warden asked for, or else the PG's first; null when it has none. */
export async function chooseWarden(ctx: Context, pgId: string, wardenId?: string | null) {
  const wardens = ctx.db
    .selectFrom('wardens')
    .select('id')
    .where('pgId', '=', pgId)
    .where('archivedAt', 'is', null);
  const warden = await (
    wardenId ? wardens.where('id', '=', wardenId) : wardens.orderBy('id').limit(1)
  ).executeTakeFirst();
  if (wardenId && !warden) throw notFound('warden');
  return warden?.id ?? null;
}

export async function approveBooking(ctx: Context, booking: Booking, approval: Approval) {
  const move = beginMove(booking, 'approve', approval);
  if (!move) return;
  if (hasMissedCheckIn(booking, ctx.today)) throw invalidField('checkIn', CHECK_IN_PASSED);

  const { pgId, type, beds, checkOut } = booking;
  const { roomId } = approval;
  const allocations = approval.rooms ?? (roomId ? [{ roomId, beds }] : []);
  // A monthly request that is approved late moves in today, and its rent counts from today.
  const checkIn = laterOf(booking.checkIn, ctx.today);
  const wardenId = await chooseWarden(ctx, pgId, approval.wardenId);
  const rooms = await changeBeds(ctx, pgId, () => holdBeds(ctx, { ...booking, checkIn }, allocations));

  const rate = rateOnApproval(
    booking.rate,
    rooms.map((room) => rateOf(room, type)),
  );
  const total = checkOut ? priceDayStay({ dayRate: rate, beds, checkIn, checkOut }).total : null;
  await updateBooking(ctx, booking, { ...move, checkIn, rate, total, wardenId, answeredAt: ctx.now });

  const cheaper = rate < booking.rate ? ` Your rate has dropped to ${formatRupees(rate)}.` : '';
  const text = `Your stay at ${booking.pgName} is confirmed in ${roomsText(rooms)}. ${stayDates({ checkIn, checkOut })}.${cheaper}`;
  await notify(ctx, [toGuest(booking, text)]);
}

export async function rejectBooking(ctx: Context, booking: Booking, { reason }: { reason: string }) {
  const move = beginMove(booking, 'reject', { reason });
  if (!move) return;
  await updateBooking(ctx, booking, {
    ...move,
    rejectReason: reason,
    answeredAt: ctx.now,
    closedAt: ctx.now,
  });
  await notify(ctx, [toGuest(booking, rejectionText(booking, reason))]);
}

export async function cancelBooking(ctx: Context, booking: Booking) {
  const move = beginMove(booking, 'cancel');
  if (!move) return;
  await updateBooking(ctx, booking, { ...move, closedAt: ctx.now });
  await notify(ctx, [withdrawal(booking)]);
}
