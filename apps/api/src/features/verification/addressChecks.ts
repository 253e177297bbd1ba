import type { Context } from '../../context';
import type { PgRow } from '../pgs/tables';

type Place = Pick<PgRow, 'address' | 'city' | 'lat' | 'lng'>;
type CheckedPg = Place & Pick<PgRow, 'id' | 'ownerId' | 'status'>;

export const isSamePlace = (a: Place, b: Place) =>
  a.address === b.address && a.city === b.city && a.lat === b.lat && a.lng === b.lng;

export const addressCheckOf = (ctx: Context, pgId: string) =>
  ctx.db.selectFrom('addressChecks').selectAll().where('pgId', '=', pgId).executeTakeFirst();

export async function setAddressCheck(
  ctx: Context,
  { id, ownerId, address, city, lat, lng }: CheckedPg,
  status: 'waiting' | 'changesNeeded' | 'checked',
  reason: string | null = null,
) {
  const check = { ownerId, address, city, lat, lng, status, reason, since: ctx.now };
  await ctx.db
    .insertInto('addressChecks')
    .values({ pgId: id, ...check })
    .onConflict((conflict) => conflict.column('pgId').doUpdateSet(check))
    .execute();
}

/** Call it under the PG's lock after publishing or editing: a new or moved PG joins the operator's queue. */
export async function queueAddressCheck(ctx: Context, pg: CheckedPg) {
  if (pg.status === 'draft') return;
  const check = await addressCheckOf(ctx, pg.id);
  if (!check || !isSamePlace(check, pg)) await setAddressCheck(ctx, pg, 'waiting');
}
