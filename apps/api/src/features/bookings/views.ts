import { notFound } from '@pg-booking/shared/errors';
import { daysBetween } from '@pg-booking/shared/rules/dates';
import { dueDayOf, payableNow } from '@pg-booking/shared/rules/dues';
import { noticeShortBy } from '@pg-booking/shared/rules/ending';
import { thumbnailOf } from '@pg-booking/shared/rules/photos';
import { ACTIVE_STATUSES, answerDeadline, hasMissedCheckIn } from '@pg-booking/shared/rules/status';
import type { BookingDetail } from '@pg-booking/shared/schemas/bookings';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { anyOf } from '../../db/bulk';
import { roomsOfBookings } from '../beds/holds';
import { duesOfBooking, withDues, type StayDues } from '../dues/ledger';
import { activeBookingsOf, overlap } from './overlaps';
import { bookingsOf, bookingsWithPg, withColumns, type BookingsSelect, type Party } from './queries';
import type { Booking } from './tables';
import { asOfNow } from './timeMoves';

const selectSummaries = (bookings: BookingsSelect) =>
  withColumns(bookings).select([
    'pgs.locality',
    'pgs.city',
    'pgs.isSample',
    sql<string | null>`pgs.photo_urls[1]`.as('coverUrl'),
  ]);

type SummaryRow = Awaited<ReturnType<ReturnType<typeof selectSummaries>['executeTakeFirstOrThrow']>>;

function summaryOf(ctx: Context, booking: SummaryRow, dues: StayDues) {
  const { pgId, pgName, locality, city, isSample, coverUrl, type, status, checkIn, checkOut } = booking;
  return {
    ...booking,
    ...dues,
    pg: { id: pgId, name: pgName, locality, city, isSample, photoUrl: coverUrl && thumbnailOf(coverUrl) },
    currentRate: dues.schedule.findLast(({ dueOn }) => dueOn <= ctx.today)?.amount ?? booking.rate,
    nights: checkOut ? daysBetween(checkIn, checkOut) : null,
    dueDay: type === 'month' ? dueDayOf(checkIn) : null,
    answerBy: status === 'PendingApproval' ? answerDeadline(booking.createdAt) : null,
    checkInPassed: hasMissedCheckIn(booking, ctx.today),
    leavingOn: status === 'Confirmed' ? booking.leavingOn : null,
  };
}

/** These bookings as a list shows them, in the order given. */
export async function bookingSummaries(ctx: Context, ids: string[]) {
  if (ids.length === 0) return [];
  const rows = await selectSummaries(bookingsWithPg(ctx)).where('bookings.id', '=', anyOf(ids)).execute();
  const bookings = rows.map((row) => asOfNow(ctx, row)).sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  const roomsOf = await roomsOfBookings(ctx, bookings);
  return (await withDues(ctx, bookings)).map(({ booking, dues }) => ({
    ...summaryOf(ctx, booking, dues),
    rooms: roomsOf(booking),
  }));
}

async function requestsOverlapping(ctx: Context, seekerId: string, stay: Booking) {
  return (await activeBookingsOf(ctx, seekerId))
    .filter((other) => other.status === 'PendingApproval' && overlap(other, stay))
    .map(({ id, pgName }) => ({ id, pgName }));
}

const selectDetails = (bookings: BookingsSelect) =>
  selectSummaries(bookings)
    .leftJoin('wardens', 'wardens.id', 'bookings.wardenId')
    .select([
      'pgs.address',
      'pgs.phone as pgPhone',
      'pgs.upiId',
      'wardens.name as wardenName',
      'wardens.phone as wardenPhone',
    ]);

type DetailRow = Awaited<ReturnType<ReturnType<typeof selectDetails>['executeTakeFirstOrThrow']>>;

export async function bookingDetail(ctx: Context, user: Party, id: string) {
  const stored = await selectDetails(bookingsOf(ctx, user))
    .where('bookings.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('booking'));
  return detailOf(ctx, user, asOfNow(ctx, stored));
}

/** One booking as its seeker or its PG's owner may see it. Numbers show only while they are needed. */
export async function detailOf(ctx: Context, user: Party, booking: DetailRow): Promise<BookingDetail> {
  const { status, wardenId, wardenName, wardenPhone } = booking;
  const isOwner = user.role === 'owner';
  const isConfirmed = status === 'Confirmed';

  const dues = await duesOfBooking(ctx, booking);
  const hasDues = payableNow(dues) > 0;
  const hasBalance = hasDues || dues.advance > 0 || dues.depositHeld > 0;
  const rooms = (await roomsOfBookings(ctx, [booking]))(booking);
  const summary = summaryOf(ctx, booking, dues);
  return {
    ...summary,
    pg: { ...summary.pg, address: booking.address, phone: booking.pgPhone },
    guestPhone: !isOwner || ACTIVE_STATUSES.includes(status) || hasBalance ? booking.guestPhone : null,
    upiId: isConfirmed || hasDues ? booking.upiId : null,
    rooms,
    roomId: rooms[0]?.id ?? null,
    warden:
      wardenId && wardenName
        ? { id: wardenId, name: wardenName, phone: isOwner || isConfirmed ? wardenPhone : null }
        : null,
    noticeShortBy: isConfirmed ? noticeShortBy(booking) : 0,
    otherRequests: isConfirmed && !isOwner ? await requestsOverlapping(ctx, user.id, booking) : [],
    today: ctx.today,
  };
}
