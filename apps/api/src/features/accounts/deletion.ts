import { invalidField, Refusal } from '@pg-booking/shared/errors';
import type { Context } from '../../context';
import { anyOf } from '../../db/bulk';
import { closePendingRequests } from '../bookings/access';
import { withDues } from '../dues/ledger';
import { removePg } from '../pgs/status';
import { eraseUploads } from '../uploads/records';
import type { Caller } from './caller';
import { withPassword } from './passwords';
import { endSessions } from './sessions';

const FORMER_RESIDENT = 'Former resident';

/** Takes the name and number off deleted users' bookings, except where they still owe money. */
export async function forgetSettledGuests(ctx: Context) {
  const users = await ctx.db
    .selectFrom('users')
    .select('id')
    .where('awaitsErasure', '=', true)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  if (users.length === 0) return;
  const userIds = users.map(({ id }) => id);
  const named = ctx.db.selectFrom('bookings').where('guestPhone', 'is not', null);
  const stays = await named.selectAll().where('userId', '=', anyOf(userIds)).execute();
  const settled = (await withDues(ctx, stays)).filter(({ dues }) => dues.outstanding === 0);
  await ctx.db
    .updateTable('bookings')
    .set({ guestName: FORMER_RESIDENT, guestPhone: null, enteredAs: null, note: '' })
    .where('id', '=', anyOf(settled.map(({ booking }) => booking.id)))
    .execute();
  await ctx.db
    .updateTable('users')
    .set({ awaitsErasure: false })
    .where('id', '=', anyOf(userIds))
    .where('id', 'not in', named.select('userId').where('userId', '=', anyOf(userIds)))
    .execute();
}

async function closeBusiness(ctx: Context, userId: string) {
  const pgs = await ctx.db
    .selectFrom('pgs')
    .select('id')
    .where('ownerId', '=', userId)
    .where('archivedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const pgIds = pgs.map(({ id }) => id);
  // Closing comes before the check, so that an approval at this moment is either seen or too late.
  await closePendingRequests(ctx, { pgIds, userId }, 'listing unavailable');
  const stay = await ctx.db
    .selectFrom('bookings')
    .select('id')
    .where('status', '=', 'Confirmed')
    .where((eb) => eb('userId', '=', userId).or('pgId', '=', anyOf(pgIds)))
    .limit(1)
    .executeTakeFirst();
  if (stay)
    throw new Refusal(
      'conflict',
      'A stay is still confirmed. You can delete your account once it has ended.',
    );
  for (const pgId of pgIds) await removePg(ctx, userId, pgId);
}

export function deleteAccount(outer: Context, { id, phone, role }: Caller, password: string) {
  if (role === 'admin') throw new Refusal('forbidden', 'An operator’s account cannot be deleted here.');
  const refusal = invalidField('password', 'That password is not right.');

  return withPassword(outer, { phone, password, refusal }, async (ctx, { photoUrl }) => {
    await closeBusiness(ctx, id);
    await ctx.db
      .updateTable('users')
      .set({
        phone: null,
        name: '',
        passwordHash: null,
        photoUrl: null,
        ownerVerified: false,
        deletedAt: ctx.now,
        awaitsErasure: true,
      })
      .where('id', '=', id)
      .execute();
    for (const table of ['notifications', 'feedback', 'mutedAuthors'] as const) {
      await ctx.db.deleteFrom(table).where('userId', '=', id).execute();
    }
    await endSessions(ctx, id);
    await forgetSettledGuests(ctx);
    if (photoUrl) await eraseUploads(ctx, [photoUrl]);
    return {};
  });
}
