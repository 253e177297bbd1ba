import { Refusal } from '@pg-booking/shared/errors';
import { couldExcludeResidents } from '@pg-booking/shared/rules/publishing';
import type { NewPg, PgChanges } from '@pg-booking/shared/schemas/pgs';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { refreshListings } from '../search/listings';
import { requireOwnUploads } from '../uploads/records';
import { queueAddressCheck } from '../verification/addressChecks';
import { lockOwnedPg } from './access';
import { ownerViewOf } from './ownerView';
import { hasConfirmedStay, requirePublishable } from './status';

const columnsOf = <Fields extends PgChanges>({ menu, upiId, ...fields }: Fields) => ({
  ...fields,
  menu: menu && JSON.stringify(menu),
  upiId: upiId === '' ? null : upiId,
});

const checkPhotos = (ctx: Context, ownerId: string, urls: string[]) =>
  requireOwnUploads(ctx, ownerId, urls, { field: 'photoUrls' });

export async function createPg(ctx: Context, ownerId: string, fields: NewPg) {
  await checkPhotos(ctx, ownerId, fields.photoUrls ?? []);
  const pg = await ctx.db
    .insertInto('pgs')
    .values({ ...columnsOf(fields), id: newId(), ownerId, bedsUpdatedAt: ctx.now, createdAt: ctx.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...pg, rooms: [], wardens: [] };
}

export async function updatePg(ctx: Context, ownerId: string, pgId: string, changes: PgChanges) {
  const before = await lockOwnedPg(ctx, ownerId, pgId);
  const { gender = before.gender, photoUrls = [] } = changes;
  if (couldExcludeResidents(before.gender, gender) && (await hasConfirmedStay(ctx, pgId))) {
    throw new Refusal('conflict', 'You cannot change who this PG is for while it has confirmed stays.');
  }
  await checkPhotos(
    ctx,
    ownerId,
    photoUrls.filter((url) => !before.photoUrls.includes(url)),
  );
  const after = await ctx.db
    .updateTable('pgs')
    .set({ ...columnsOf(changes), gender })
    .where('id', '=', pgId)
    .returningAll()
    .executeTakeFirstOrThrow();
  const pg = await ownerViewOf(ctx, after);
  // A pending PG goes live with no further check, so it is held to the same bar.
  if (pg.status === 'live' || pg.status === 'pending') requirePublishable(pg);
  await queueAddressCheck(ctx, pg, { hasNewLocality: pg.locality !== before.locality });
  await refreshListings(ctx, [pgId]);
  return pg;
}
