import { invalidField } from '@pg-booking/shared/errors';
import type { User } from '@pg-booking/shared/schemas/accounts';
import type { Context } from '../../context';
import { requireOwnUploads } from '../uploads/records';
import type { Caller } from './caller';
import { hashPassword } from './hashing';
import { replacePassword, withPassword } from './passwords';

export async function profileOf(ctx: Context, { id, phone }: Caller): Promise<User> {
  return {
    ...(await ctx.db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow()),
    phone,
  };
}

export async function updateProfile(
  ctx: Context,
  user: Caller,
  changes: Partial<Pick<User, 'name' | 'photoUrl' | 'mutedKinds'>>,
) {
  if (typeof changes.photoUrl === 'string')
    await requireOwnUploads(ctx, user.id, [changes.photoUrl], { field: 'photoUrl' });
  if (Object.keys(changes).length > 0) {
    await ctx.db.updateTable('users').set(changes).where('id', '=', user.id).execute();
  }
  return profileOf(ctx, user);
}

export async function changePassword(
  outer: Context,
  user: Caller,
  { currentPassword, password }: { currentPassword: string; password: string },
) {
  const refusal = invalidField('currentPassword', 'That is not your current password.');
  const passwordHash = await hashPassword(password);
  await withPassword(outer, { phone: user.phone, password: currentPassword, refusal }, (ctx) =>
    replacePassword(ctx, user, passwordHash, user.sessionId),
  );
  return {};
}
