import { formatDay } from '@pg-booking/shared/rules/dates';
import { reviewProblem } from '@pg-booking/shared/rules/reviews';
import { guestLabel } from '@pg-booking/shared/rules/stayText';
import type { Notice } from '../notifications/notify';
import type { Booking } from './tables';

const about = ({ id, pgId }: Booking) => ({ kind: 'statusChange', bookingId: id, pgId }) as const;

export const toGuest = (booking: Booking, text: string): Notice => ({
  ...about(booking),
  userId: booking.userId,
  text,
});

export const toOwner = (booking: Booking, text: string): Notice => ({
  ...about(booking),
  userId: booking.ownerId,
  text,
});

/** "Asha Rao’s request at Lakeview PG" */
export const guestsAt = (booking: Booking, thing: 'request' | 'stay') =>
  `${guestLabel(booking)}’s ${thing} at ${booking.pgName}`;

export const rejectionText = ({ pgName, checkIn }: Booking, reason: string) =>
  `Your request at ${pgName} for ${formatDay(checkIn)} was rejected: ${reason}`;

export const withdrawal = (booking: Booking) =>
  toOwner(booking, `${guestsAt(booking, 'request')} was cancelled.`);

export const reviewInvitation = (booking: Booking) =>
  reviewProblem(booking) ? '' : ' How was it? You can now review it.';
