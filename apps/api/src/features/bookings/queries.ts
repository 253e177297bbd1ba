import type { BookingStatus } from '@pg-booking/shared/schemas/kinds';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Caller } from '../accounts/caller';

export type Party = Pick<Caller, 'id' | 'role'>;

export const bookingsWithPg = (ctx: Context) =>
  ctx.db.selectFrom('bookings').innerJoin('pgs', 'pgs.id', 'bookings.pgId');

/** A booking belongs to its seeker and its PG's owner, and to nobody else. */
export const bookingsOf = (ctx: Context, user: Party) =>
  bookingsWithPg(ctx).where(user.role === 'owner' ? 'pgs.ownerId' : 'bookings.userId', '=', user.id);

/** Spelled out in the SQL, because a partial index cannot serve a bound value. */
export const statusIs = (...statuses: BookingStatus[]) =>
  sql<boolean>`bookings.status IN (${sql.join(statuses.map((status) => sql.lit(status)))})`;

export type BookingsSelect = ReturnType<typeof bookingsWithPg>;

export const withColumns = (bookings: BookingsSelect) =>
  bookings.selectAll('bookings').select(['pgs.ownerId', 'pgs.name as pgName']);
