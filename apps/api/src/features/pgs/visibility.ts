import { notFound } from '@pg-booking/shared/errors';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import type { Caller } from '../accounts/caller';
import type { PgRow } from './tables';

export type Visibility = Pick<PgRow, 'id' | 'status' | 'ownerId'>;

const findBooking = prepared<[pgId: string, userId: string], unknown>(
  'SELECT FROM bookings WHERE pg_id = $1 AND user_id = $2 LIMIT 1',
);

async function isInsider({ db }: Context, user: Caller, pg: Visibility) {
  return (
    user.role === 'admin' || user.id === pg.ownerId || (await findBooking(db, pg.id, user.id)).length > 0
  );
}

/** A PG that is not live shows only to its owner, operators and people with a booking there. */
export async function requireVisible<Pg extends Visibility>(ctx: Context, user: Caller | null, pg?: Pg) {
  if (pg && (pg.status === 'live' || (user && (await isInsider(ctx, user, pg))))) return pg;
  throw notFound('PG');
}
