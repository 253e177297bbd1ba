import { LONG_AGO, type Day, type Month } from '@pg-booking/shared/rules/dates';
import type { MonthFigures, WhoOwes } from '@pg-booking/shared/schemas/dues';
import { idField, type PageQuery } from '@pg-booking/shared/schemas/fields';
import { sql } from 'kysely';
import { NIL } from 'uuid';
import { z } from 'zod';
import type { Context } from '../../context';
import { readCursor, toPage } from '../../db/paging';
import { prepared } from '../../db/prepared';
import type { Caller } from '../accounts/caller';
import { roomsOfBookings } from '../beds/holds';
import { bookingsWithPg } from '../bookings/queries';
import { asOfNow } from '../bookings/timeMoves';
import { selectStays } from './access';
import { withDues } from './ledger';
import { chartMonths, updateStandings } from './standings';

const placeInList = z.tuple([z.iso.date().refine((day) => day >= LONG_AGO), idField]);

const selectTotals = prepared<[ownerId: string], Pick<WhoOwes, 'count' | 'outstanding' | 'dueNow'>>(`
  SELECT count(*), coalesce(sum(outstanding), 0) AS outstanding, coalesce(sum(due_now), 0) AS due_now
  FROM standings WHERE owner_id = $1 AND listed_since IS NOT NULL`);

const selectMonths = prepared<[ownerId: string, months: Month[]], MonthFigures>(`
  SELECT month, coalesce(sum((expected -> month)::bigint), 0) AS expected,
    coalesce(sum((collected -> month)::bigint), 0) AS collected
  FROM unnest($2::text[]) month LEFT JOIN standings ON owner_id = $1 AND last_month >= ($2::text[])[1]
  GROUP BY month ORDER BY month`);

function selectPage(ctx: Context, ownerId: string, [day, id]: [Day, string], limit: number) {
  const page = ctx.db
    .selectFrom('standings')
    .select(['bookingId', 'listedSince', 'claimsWaiting'])
    .where('ownerId', '=', ownerId)
    .where('listedSince', 'is not', null)
    .where(sql<boolean>`(listed_since, booking_id) > (${day}, ${id})`)
    .orderBy('listedSince')
    .orderBy('bookingId')
    .limit(limit + 1);
  return selectStays(bookingsWithPg(ctx))
    .innerJoin(page.as('page'), 'page.bookingId', 'bookings.id')
    .select(['page.listedSince', 'page.claimsWaiting'])
    .orderBy('page.listedSince')
    .orderBy('bookings.id')
    .execute();
}

/** The same few queries at any size, and dues are worked out only for the page. */
export async function whoOwes(ctx: Context, owner: Caller, query: PageQuery): Promise<WhoOwes> {
  const after = readCursor(query, placeInList) ?? [LONG_AGO, NIL];
  await updateStandings(ctx, owner.id);
  const rows = await selectPage(ctx, owner.id, after, query.limit);
  const { items, nextCursor } = toPage(rows, query, ({ listedSince, id }) => [listedSince, id]);
  const roomsOf = await roomsOfBookings(ctx, items);
  const [totals = { count: 0, outstanding: 0, dueNow: 0 }] = await selectTotals(ctx.db, owner.id);
  return {
    ...totals,
    today: ctx.today,
    months: await selectMonths(ctx.db, owner.id, chartMonths(ctx.today)),
    nextCursor,
    items: (await withDues(ctx, items)).map(({ booking, dues }) => ({
      ...booking,
      ...dues,
      name: booking.guestName,
      rooms: roomsOf(booking),
      phone: asOfNow(ctx, booking).status === 'Confirmed' || dues.outstanding > 0 ? booking.guestPhone : null,
    })),
  };
}
