import { sharingTypes, type Beds } from '@pg-booking/shared/rules/bedsFree';
import type { PgDetail } from '@pg-booking/shared/schemas/pgs';
import type { Context } from '../../context';
import { batchedById } from '../../db/batchedRead';
import { prepared } from '../../db/prepared';
import type { Caller } from '../accounts/caller';
import type { PgRow } from './tables';
import { requireVisible } from './visibility';

const NO_BEDS: Beds = { rooms: [], holds: [] };

type Row = PgRow & Pick<PgDetail, 'ratingAvg' | 'ratingCount'> & { beds: Beds | null };

const selectPage = batchedById(
  prepared<[pgIds: string[]], Row>(`
    SELECT pgs.*, coalesce(rating_avg, 0) AS rating_avg, coalesce(rating_count, 0) AS rating_count, beds
    FROM pgs LEFT JOIN pg_ratings ON pg_id = pgs.id LEFT JOIN listings USING (id)
    WHERE pgs.id = ANY($1)`),
);

export async function pgDetail(ctx: Context, user: Caller | null, pgId: string): Promise<PgDetail> {
  const pg = await requireVisible(ctx, user, await selectPage(ctx.db, pgId));
  return {
    ...pg,
    phone: user ? pg.phone : undefined,
    sharingTypes: sharingTypes(pg.beds ?? NO_BEDS, ctx.today),
    today: ctx.today,
  };
}
