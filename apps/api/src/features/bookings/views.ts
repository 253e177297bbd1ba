import { notFound } from '@pg-booking/shared/errors';
import { daysBetween } from '@pg-booking/shared/rules/dates';
import { dueDayOf, payableNow } from '@pg-booking/shared/rules/dues';
import { thumbnailOf } from '@pg-booking/shared/rules/photos';
import { ACTIVE_STATUSES, answerDeadline, hasMissedCheckIn } from '@pg-booking/shared/rules/status';
import type { BookingDetail, BookingsQuery } from '@pg-booking/shared/schemas/bookings';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { readIdCursor, toIdPage } from '../../db/paging';
import { roomsOfBookings } from '../beds/holds';
import { duesOfBooking, withDues, type StayDues } from '../dues/ledger';
import { activeBookingsOf, overlap } from './overlaps';
import { bookingsOf, withColumns, type Party } from './queries';
import type { Booking } from './tables';
import { asOfNow } from './timeMoves';

const selectSummaries = (ctx: Context, user: Party) =>
  withColumns(bookingsOf(ctx, user)).select([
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

export async function listBookings(ctx: Context, user: Party, query: BookingsQuery) {
  const { type, tab, status, notice, pgId, limit } = query;
  const before = readIdCursor(query);
  let select = selectSummaries(ctx, user);
  if (type) select = select.where('bookings.type', '=', type);
  if (status) select = select.where('bookings.status', '=', status);
  if (tab) select = select.where('bookings.status', tab === 'active' ? 'in' : 'not in', ACTIVE_STATUSES);
  if (notice)
    select = select.where('bookings.status', '=', 'Confirmed').where('bookings.leavingOn', 'is not', null);
  if (pgId) select = select.where('bookings.pgId', '=', pgId);
  if (before) select = select.where('bookings.id', '<', before);

  const { items, nextCursor } = toIdPage(
    await select
      .orderBy('bookings.id', 'desc')
      .limit(limit + 1)
      .execute(),
    query,
  );
  const billed = await withDues(
    ctx,
    items.map((booking) => asOfNow(ctx, booking)),
  );
  return { items: billed.map(({ booking, dues }) => summaryOf(ctx, booking, dues)), nextCursor };
}

export const countBookings = (ctx: Context, owner: Party) =>
  bookingsOf(ctx, owner)
    .where('bookings.status', 'in', ACTIVE_STATUSES)
    .select(({ fn }) => {
      const confirmed = fn.countAll<number>().filterWhere('bookings.status', '=', 'Confirmed');
      return [
        fn.countAll<number>().filterWhere('bookings.status', '=', 'PendingApproval').as('pending'),
        confirmed.as('confirmed'),
        confirmed.filterWhere('bookings.leavingOn', 'is not', null).as('notices'),
      ];
    })
    .executeTakeFirstOrThrow();

async function requestsOverlapping(ctx: Context, seekerId: string, stay: Booking) {
  return (await activeBookingsOf(ctx, seekerId))
    .filter((other) => other.status === 'PendingApproval' && overlap(other, stay))
    .map(({ id, pgName }) => ({ id, pgName }));
}

/** One booking as its seeker or its PG's owner may see it. Numbers show only while they are needed. */
export async function bookingDetail(ctx: Context, user: Party, id: string): Promise<BookingDetail> {
  const stored = await selectSummaries(ctx, user)
    .leftJoin('wardens', 'wardens.id', 'bookings.wardenId')
    .select([
      'pgs.address',
      'pgs.phone as pgPhone',
      'pgs.upiId',
      'wardens.name as wardenName',
      'wardens.phone as wardenPhone',
    ])
    .where('bookings.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('booking'));
  const booking = asOfNow(ctx, stored);
  const { status, wardenId, wardenName, wardenPhone } = booking;
  const isOwner = user.role === 'owner';
  const isConfirmed = status === 'Confirmed';

  const dues = await duesOfBooking(ctx, booking);
  const hasDues = payableNow(dues) > 0;
  const hasBalance = hasDues || dues.advance > 0 || dues.depositHeld > 0;
  const rooms =
    isConfirmed || status === 'Completed' ? ((await roomsOfBookings(ctx, [id])).get(id) ?? []) : [];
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
    otherRequests: isConfirmed && !isOwner ? await requestsOverlapping(ctx, user.id, booking) : [],
    today: ctx.today,
  };
}
