import {
  atRate,
  bedsFree,
  nightOf,
  nightsFrom,
  ofSharing,
  pooled,
  spanOf,
} from '@pg-booking/shared/rules/bedsFree';
import type { Day, Instant } from '@pg-booking/shared/rules/dates';
import type { AvailabilityQuery } from '@pg-booking/shared/schemas/beds';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import type { Caller } from '../accounts/caller';
import { requireVisible, type Visibility } from '../pgs/visibility';
import { bedsColumns, type PgBeds } from './bedsColumns';

const selectBeds = prepared<[string, Day], Visibility & PgBeds & { bedsUpdatedAt: Instant }>(
  `SELECT id, status, owner_id, beds_updated_at, ${bedsColumns('$1', '$2')} FROM pgs WHERE id = $1`,
);

async function visibleBeds(ctx: Context, user: Caller | null, pgId: string, from: Day) {
  const [beds] = await selectBeds(ctx.db, pgId, from);
  return requireVisible(ctx, user, beds);
}

export async function availability(
  ctx: Context,
  user: Caller | null,
  pgId: string,
  query: AvailabilityQuery,
) {
  const { date, checkOut, duration = 'day', sharing, rate } = query;
  const type = ofSharing(await visibleBeds(ctx, user, pgId, date), sharing);
  const dayStay = checkOut ? spanOf({ checkIn: date, checkOut }) : nightOf(date);
  const span = duration === 'month' ? nightsFrom(date) : dayStay;
  return { bedsFree: bedsFree(rate ? atRate(type, duration, rate) : type, span) };
}

export async function bedCalendar(ctx: Context, user: Caller | null, pgId: string) {
  const beds = await visibleBeds(ctx, user, pgId, ctx.today);
  return { today: ctx.today, bedsUpdatedAt: beds.bedsUpdatedAt, ...pooled(beds, ctx.today) };
}
