import { Refusal } from '@pg-booking/shared/errors';
import { newPasswordField } from '@pg-booking/shared/schemas/accounts';
import { mobileField } from '@pg-booking/shared/schemas/fields';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { hashPassword } from './hashing';
import { replacePassword } from './passwords';
import { withPhoneLocked } from './phoneLimits';
import { userByPhone } from './users';

function checked(field: typeof mobileField, typed: string) {
  const { success, data, error } = field.safeParse(typed);
  if (!success) throw new Refusal('invalid_input', error.issues.map(({ message }) => message).join(' '));
  return data;
}

export async function createOperator(outer: Context, typedPhone: string, password: string) {
  const phone = checked(mobileField, typedPhone);
  const passwordHash = await hashPassword(checked(newPasswordField, password));

  return withPhoneLocked(outer, phone, async (ctx): Promise<'created' | 'reset'> => {
    const account = await userByPhone(ctx, phone);
    if (!account) {
      await ctx.db
        .insertInto('users')
        .values({ id: newId(), phone, name: 'Operator', role: 'admin', passwordHash, createdAt: ctx.now })
        .execute();
      return 'created';
    }
    if (account.role !== 'admin') {
      throw new Refusal(
        'conflict',
        'That number belongs to a seeker or an owner. Use another for the operator.',
      );
    }
    await replacePassword(ctx, { id: account.id, phone }, passwordHash);
    return 'reset';
  });
}
