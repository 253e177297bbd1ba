import { notFound, invalidField, Refusal } from '@pg-booking/shared/errors';
import type { WardenFields } from '@pg-booking/shared/schemas/pgs';
import type { Context } from '../../context';
import { anyOf } from '../../db/bulk';
import { newId } from '../../db/ids';
import { notify } from '../notifications/notify';
import { lockOwnedPg } from './access';

const MAX_WARDENS = 20;

interface WardenPath {
  id: string;
  wardenId: string;
}

async function lockWardens(ctx: Context, ownerId: string, pgId: string) {
  const pg = await lockOwnedPg(ctx, ownerId, pgId);
  const wardens = await ctx.db
    .selectFrom('wardens')
    .selectAll()
    .where('pgId', '=', pgId)
    .where('archivedAt', 'is', null)
    .execute();
  return { pg, wardens };
}

async function lockWarden(ctx: Context, ownerId: string, { id, wardenId }: WardenPath) {
  const { pg, wardens } = await lockWardens(ctx, ownerId, id);
  const warden = wardens.find((each) => each.id === wardenId);
  if (!warden) throw notFound('warden');
  return { pg, warden, others: wardens.filter((each) => each !== warden) };
}

export async function addWarden(ctx: Context, ownerId: string, pgId: string, fields: WardenFields) {
  const { wardens } = await lockWardens(ctx, ownerId, pgId);
  if (wardens.length >= MAX_WARDENS)
    throw new Refusal('conflict', `A PG can have at most ${MAX_WARDENS} wardens.`);
  const warden = { ...fields, id: newId(), pgId };
  await ctx.db.insertInto('wardens').values(warden).execute();
  return warden;
}

export async function updateWarden(ctx: Context, ownerId: string, path: WardenPath, fields: WardenFields) {
  const { warden } = await lockWarden(ctx, ownerId, path);
  await ctx.db.updateTable('wardens').set(fields).where('id', '=', warden.id).execute();
  return { ...warden, ...fields };
}

export async function removeWarden(ctx: Context, ownerId: string, path: WardenPath, replacementId?: string) {
  const { pg, warden, others } = await lockWarden(ctx, ownerId, path);
  const replacement = others.find(({ id }) => id === replacementId);
  if (replacementId && !replacement) throw invalidField('replacementId', 'Choose another warden of this PG.');

  const stays = await ctx.db
    .selectFrom('bookings')
    .select(['id', 'userId'])
    .where('pgId', '=', pg.id)
    .where('status', '=', 'Confirmed')
    .where('wardenId', '=', warden.id)
    .execute();
  if (stays.length > 0) {
    if (!replacement) {
      throw new Refusal(
        'conflict',
        `${warden.name} looks after confirmed stays. Another warden must take over first.`,
      );
    }
    await ctx.db
      .updateTable('bookings')
      .set({ wardenId: replacement.id })
      .where('id', '=', anyOf(stays.map(({ id }) => id)))
      .execute();
    const text = `${replacement.name} is now your warden at ${pg.name}.`;
    await notify(
      ctx,
      stays.map(({ id, userId }) => ({ userId, kind: 'statusChange', text, bookingId: id })),
    );
  }
  await ctx.db.updateTable('wardens').set({ archivedAt: ctx.now }).where('id', '=', warden.id).execute();
  return {};
}
