import { formatDay } from '@pg-booking/shared/rules/dates';
import { isBilled, payableNow } from '@pg-booking/shared/rules/dues';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { CHECK_IN_PASSED } from '@pg-booking/shared/rules/status';
import { deadlineOf, roomsLabel } from '@pg-booking/shared/rules/stayText';
import { plural } from '@pg-booking/shared/rules/text';
import type { BookingSummary } from '@pg-booking/shared/schemas/bookings';
import { sharingLabel } from '@pg-booking/shared/schemas/kinds';
import type { Tone } from '@/components/ui';

export const priceOf = ({ type, total, currentRate }: BookingSummary) =>
  type === 'day' ? formatRupees(total ?? 0) : `${formatRupees(currentRate)} a month`;

export const bedsLine = ({ type, rooms, sharing, beds, nights }: BookingSummary) =>
  [
    roomsLabel(rooms) || sharingLabel(sharing),
    ...(type === 'day' ? [plural(beds, 'bed'), plural(nights ?? 0, 'night')] : ['Monthly']),
  ].join(' · ');

/** What happens next, for the foot of a card. */
export function nextStepOf(booking: BookingSummary) {
  const { checkInPassed, answerBy, rejectReason, leavingOn, nextDueDate, status } = booking;
  if (checkInPassed) return CHECK_IN_PASSED;
  if (answerBy) return `Answer due ${deadlineOf(booking)}`;
  if (rejectReason) return `Reason: ${rejectReason}`;
  if (leavingOn) return `Notice for ${formatDay(leavingOn, 'D MMM')}`;
  if (nextDueDate) {
    const day = formatDay(nextDueDate, 'D MMM');
    return booking.nextDueAmount === 0 ? `Rent for ${day} is paid` : `Next rent ${day}`;
  }
  if (!isBilled(status)) return 'Not charged';
  return booking.type === 'day' ? `${priceOf(booking)} in total` : priceOf(booking);
}

/** What is owed on a stay, or the price of a request. */
export function amountOf(booking: BookingSummary): { text: string; tone: Tone } {
  if (!isBilled(booking.status))
    return { text: priceOf(booking), tone: booking.answerBy ? 'brand' : 'muted' };
  const due = payableNow(booking);
  return due > 0
    ? { text: `${formatRupees(due)} due`, tone: 'danger' }
    : { text: 'Nothing due', tone: 'good' };
}
