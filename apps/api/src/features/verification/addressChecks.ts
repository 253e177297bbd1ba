import type { Context } from '../../context';
import type { PgRow } from '../pgs/tables';

type Place = Pick<PgRow, 'address' | 'city' | 'lat' | 'lng'>;
type CheckedPg = Place & Pick<PgRow, 'id' | 'ownerId' | 'status'>;

const isSamePlace = (a: Place, b: Place) =>
  a.address === b.address && a.city === b.city && a.lat === b.lat && a.lng === b.lng;

export const addressCheckOf = (ctx: Context, pgId: string) =>
  ctx.db.selectFrom('addressChecks').selectAll().where('pgId', '=', pgId).executeTakeFirst();

/** The PG must be locked, as it also is when its owner's standing changes. */
export async function setAddressCheck(
  ctx: Context,
  { id, ownerId, address, city, lat, lng }: CheckedPg,
  status: 'waiting' | 'changesNeeded' | 'checked',
  reason: string | null = null,
) {
  const ownerVerified = ctx.db.selectFrom('users').select('ownerVerified').where('id', '=', ownerId);
  const check = { ownerId, ownerVerified, address, city, lat, lng, status, reason, since: ctx.now };
  await ctx.db
    .insertInto('addressChecks')
    .values({ pgId: id, ...check })
    .onConflict((conflict) => conflict.column('pgId').doUpdateSet(check))
    .execute();
}

/**
 * Call it under the PG's lock after publishing or editing: a new or moved PG joins the operator's queue.
 * A check keeps no copy of the locality, so an edit says whether it changed that.
 */
export async function queueAddressCheck(ctx: Context, pg: CheckedPg, { hasNewLocality = false } = {}) {
  if (pg.status === 'draft') return;
  const check = await addressCheckOf(ctx, pg.id);
  if (!check || hasNewLocality || !isSamePlace(check, pg)) await setAddressCheck(ctx, pg, 'waiting');
}

/** A verified owner's waiting addresses are in the queue by themselves. Their PGs must be locked. */
export const followOwnerStanding = (ctx: Context, ownerId: string, ownerVerified: boolean) =>
  ctx.db.updateTable('addressChecks').set({ ownerVerified }).where('ownerId', '=', ownerId).execute();

export const dropAddressCheck = (ctx: Context, pgId: string) =>
  ctx.db.deleteFrom('addressChecks').where('pgId', '=', pgId).execute();
