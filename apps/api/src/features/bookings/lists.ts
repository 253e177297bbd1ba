import type { Instant } from '@pg-booking/shared/rules/dates';
import { ACTIVE_STATUSES, approvalDeadline, hasMissedCheckIn } from '@pg-booking/shared/rules/status';
import type { BookingsQuery } from '@pg-booking/shared/schemas/bookings';
import { bookingStatus, type BookingStatus } from '@pg-booking/shared/schemas/kinds';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import { anyOf } from '../../db/bulk';
import { readCursor, readIdCursor, toIdPage, toPage } from '../../db/paging';
import { bookingsOf, type Party } from './queries';
import { bookingSummaries } from './views';

const statusesWanted = ({ tab, status, notice }: BookingsQuery) =>
  bookingStatus.options.filter(
    (one) =>
      (!status || one === status) &&
      (!tab || ACTIVE_STATUSES.includes(one) === (tab === 'active')) &&
      (!notice || one === 'Confirmed'),
  );

async function newestFirst(ctx: Context, user: Party, query: BookingsQuery) {
  const { type, notice, pgId, limit } = query;
  const before = readIdCursor(query);
  const statuses = statusesWanted(query);
  let page = ctx.db
    .selectFrom('bookings')
    .select('bookings.id')
    .orderBy('bookings.id', 'desc')
    .limit(limit + 1);
  if (type) page = page.where('type', '=', type);
  if (notice) page = page.where('leavingOn', 'is not', null);
  if (pgId) page = page.where('pgId', '=', pgId);
  if (before) page = page.where('bookings.id', '<', before);
  if (user.role !== 'owner')
    return toIdPage(
      await page.where('userId', '=', user.id).where('status', '=', anyOf(statuses)).execute(),
      query,
    );

  // One page from each PG and status, each a short walk of an index, so years of past stays are never sorted.
  const pageOfOne = page
    .where('pgId', '=', sql.ref<string>('pgs.id'))
    .where('status', '=', sql.ref<BookingStatus>('wanted'));
  const { rows } = await sql<{ id: string }>`
    SELECT page.id FROM pgs, unnest(${statuses}::text[]) wanted, LATERAL ${pageOfOne} page
    WHERE pgs.owner_id = ${user.id} ORDER BY page.id DESC LIMIT ${limit + 1}`.execute(ctx.db);
  return toIdPage(rows, query);
}

const NEVER: Instant = '9999-12-31T00:00:00.000Z';

/** Sorted here, since no request waits more than 48 hours. Those that can no longer be approved come last. */
async function mostUrgentFirst(ctx: Context, user: Party, query: BookingsQuery) {
  const after = readCursor(query, z.string()) ?? '';
  const pending = await bookingsOf(ctx, user)
    .select(['bookings.id', 'pgId', 'type', 'bookings.status', 'checkIn', 'checkOut', 'bookings.createdAt'])
    .where('bookings.status', '=', anyOf(statusesWanted(query).filter((one) => one === 'PendingApproval')))
    .execute();
  const ranked = pending
    .filter(({ type, pgId }) => type === (query.type ?? type) && pgId === (query.pgId ?? pgId))
    .map((request) => ({
      id: request.id,
      rank: `${hasMissedCheckIn(request, ctx.today) ? NEVER : approvalDeadline(request)} ${request.id}`,
    }))
    .filter(({ rank }) => rank > after)
    .sort((a, b) => (a.rank < b.rank ? -1 : 1));
  return toPage(ranked, query, ({ rank }) => rank);
}

export async function listBookings(ctx: Context, user: Party, query: BookingsQuery) {
  const { items, nextCursor } = await (query.order === 'urgent' ? mostUrgentFirst : newestFirst)(
    ctx,
    user,
    query,
  );
  return {
    items: await bookingSummaries(
      ctx,
      items.map(({ id }) => id),
    ),
    nextCursor,
  };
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
