import { sharingTypes, type Beds } from '@pg-booking/shared/rules/bedsFree';
import { pgFacts, type PgDetail } from '@pg-booking/shared/schemas/pgs';
import type { Context } from '../../context';
import { batchedById } from '../../db/batchedRead';
import { snakeCase } from '../../db/bulk';
import { prepared } from '../../db/prepared';
import type { Caller } from '../accounts/caller';
import type { PgRow } from './tables';
import { requireVisible, type Visibility } from './visibility';

const NO_BEDS: Beds = { rooms: [], holds: [] };

// The database writes these fields' JSON, since reading a menu only to write it again was half of a page's cost.
const WRITTEN = pgFacts.omit({ bedsUpdatedAt: true }).keyof().options;

type Row = Visibility &
  Pick<PgRow, 'phone' | 'bedsUpdatedAt'> &
  Pick<PgDetail, 'ratingAvg' | 'ratingCount'> & { beds: Beds | null; written: string };

const selectPage = batchedById(
  prepared<[pgIds: string[]], Row>(`
    SELECT id, status, owner_id, phone, beds_updated_at, beds,
      coalesce(rating_avg, 0) AS rating_avg, coalesce(rating_count, 0) AS rating_count,
      (SELECT to_json(facts)::text FROM (SELECT ${WRITTEN.map((field) => `pgs.${snakeCase(field)} AS "${field}"`)}) facts) AS written
    FROM pgs LEFT JOIN pg_ratings ON pg_id = pgs.id LEFT JOIN listings USING (id)
    WHERE pgs.id = ANY($1)`),
);

export async function pgDetail(ctx: Context, user: Caller | null, pgId: string) {
  const pg = await requireVisible(ctx, user, await selectPage(ctx.db, pgId));
  const rest: Omit<PgDetail, (typeof WRITTEN)[number]> = {
    phone: user ? pg.phone : undefined,
    ratingAvg: pg.ratingAvg,
    ratingCount: pg.ratingCount,
    bedsUpdatedAt: pg.bedsUpdatedAt,
    sharingTypes: sharingTypes(pg.beds ?? NO_BEDS, ctx.today),
    today: ctx.today,
  };
  return Buffer.from(`${pg.written.slice(0, -1)},${JSON.stringify(rest).slice(1)}`);
}
