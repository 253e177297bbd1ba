import { notFound } from '@pg-booking/shared/errors';
import { sharingTypes } from '@pg-booking/shared/rules/bedsFree';
import type { Day } from '@pg-booking/shared/rules/dates';
import type { PgDetail } from '@pg-booking/shared/schemas/pgs';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import type { Caller } from '../accounts/caller';
import { bedsColumns, type PgBeds } from '../beds/holds';
import type { PgRow } from './tables';

type Row = PgRow & PgBeds & Pick<PgDetail, 'ratingAvg' | 'ratingCount'>;

const selectPage = prepared<[pgId: string, today: Day, userId: string | null, isOperator: boolean], Row>(`
  SELECT p.*, coalesce(rating.rating_avg, 0) AS rating_avg, coalesce(rating.rating_count, 0) AS rating_count,
    ${bedsColumns('$1', '$2')}
  FROM pgs p LEFT JOIN pg_ratings rating ON rating.pg_id = p.id
  WHERE p.id = $1 AND (p.status = 'live' OR p.owner_id = $3 OR $4
    OR EXISTS (SELECT FROM bookings WHERE pg_id = $1 AND user_id = $3))`);

export async function pgDetail(ctx: Context, user: Caller | null, pgId: string): Promise<PgDetail> {
  const [pg] = await selectPage(ctx.db, pgId, ctx.today, user?.id ?? null, user?.role === 'admin');
  if (!pg) throw notFound('PG');
  return {
    ...pg,
    phone: user ? pg.phone : undefined,
    sharingTypes: sharingTypes(pg, ctx.today),
    today: ctx.today,
  };
}
