import { notFound, Refusal } from '@pg-booking/shared/errors';
import type { Context } from '../../context';
import { anyOf } from '../../db/bulk';
import type { Caller } from '../accounts/caller';
import { statusIs } from '../bookings/queries';
import { notify } from '../notifications/notify';
import { lockPg } from '../pgs/access';
import type { PgRow } from '../pgs/tables';

const MAX_OFFERS_SHOWN = 20;

// Only a verified owner's entries are offered, so a stranger cannot put a "stay" in front of any phone.
const offersTo = (ctx: Context, seeker: Caller) =>
  ctx.db
    .selectFrom('bookings')
    .innerJoin('pgs', 'pgs.id', 'bookings.pgId')
    .innerJoin('users as owners', 'owners.id', 'pgs.ownerId')
    .select([
      'bookings.id',
      'bookings.pgId',
      'pgs.name as pgName',
      'pgs.locality',
      'checkIn',
      'rate',
      'guestName',
    ])
    .where('owners.ownerVerified', '=', true)
    .where('guestPhone', '=', seeker.phone)
    .where('userId', 'is', null)
    .where(statusIs('Confirmed'));

export const listOffers = (ctx: Context, seeker: Caller) =>
  offersTo(ctx, seeker).orderBy('bookings.id', 'desc').limit(MAX_OFFERS_SHOWN).execute();

export async function announceOffers(ctx: Context, pg: Pick<PgRow, 'ownerId' | 'name'>, phones: string[]) {
  if (!phones.length) return;
  const verifiedOwner = ctx.db
    .selectFrom('users as owners')
    .select('owners.id')
    .where('owners.id', '=', pg.ownerId)
    .where('owners.ownerVerified', '=', true);
  const seekers = await ctx.db
    .selectFrom('users')
    .select('id')
    .where('phone', '=', anyOf(phones))
    .where('role', '=', 'seeker')
    .where((user) => user.exists(verifiedOwner))
    .execute();
  const text = `${pg.name} has added you as a resident. Open My PGs to accept the stay.`;
  await notify(
    ctx,
    seekers.map(({ id }) => ({ userId: id, kind: 'statusChange', text })),
  );
}

async function lockOffer(ctx: Context, seeker: Caller, id: string) {
  const find = () =>
    offersTo(ctx, seeker)
      .where('bookings.id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('stay'));
  const pg = await lockPg(ctx, (await find()).pgId);
  return { ...(await find()), ownerId: pg.ownerId };
}

export async function acceptOffer(ctx: Context, seeker: Caller, id: string) {
  const ownStays = ctx.db.selectFrom('bookings').select('id').where('userId', '=', seeker.id);
  if (await ownStays.where('id', '=', id).where('addedByOwner', '=', true).executeTakeFirst()) return;

  const { pgId, pgName, ownerId, guestName } = await lockOffer(ctx, seeker, id);
  const other = await ownStays
    .where((stay) => stay.and({ pgId, type: 'month', status: 'Confirmed' }))
    .executeTakeFirst();
  if (other) throw new Refusal('conflict', `You already have a monthly stay at ${pgName}.`);
  await ctx.db
    .updateTable('bookings')
    .set({ userId: seeker.id, acceptedAt: ctx.now })
    .where('id', '=', id)
    .execute();
  const text = `${guestName} now sees their stay at ${pgName} in the app.`;
  await notify(ctx, [{ userId: ownerId, kind: 'statusChange', text, bookingId: id, pgId }]);
}

export async function declineOffer(ctx: Context, seeker: Caller, id: string) {
  const { pgId, pgName, ownerId, guestName } = await lockOffer(ctx, seeker, id);
  await ctx.db.updateTable('bookings').set({ guestPhone: null }).where('id', '=', id).execute();
  const text = `The number you gave for ${guestName} at ${pgName} belongs to someone else, so it was removed.`;
  await notify(ctx, [{ userId: ownerId, kind: 'statusChange', text, bookingId: id, pgId }]);
  return {};
}
