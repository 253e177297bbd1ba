import { invalidField, Refusal } from '@pg-booking/shared/errors';
import { passwordProblem } from '@pg-booking/shared/rules/password';
import type { accountsRoutes } from '@pg-booking/shared/schemas/accounts';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import type { Input } from '../../http/endpoint';
import { redeemCode } from './codes';
import { hashPassword } from './hashing';
import { replacePassword, withPassword } from './passwords';
import { startSession } from './sessions';
import { userByPhone } from './users';

type Body<Name extends keyof typeof accountsRoutes> = Input<(typeof accountsRoutes)[Name]>['body'];

async function accountForCode(ctx: Context, phone: string) {
  const account = await userByPhone(ctx, phone);
  if (account?.role === 'admin')
    throw new Refusal('forbidden', 'Operators sign in with their password only.');
  return account;
}

async function createAccount(
  ctx: Context,
  { phone, name = '', password, role = 'seeker', acceptedTerms }: Body<'verifyCode'>,
  passwordHash: string | undefined,
) {
  if (password === undefined) {
    const message = 'Choose a password to create your account.';
    throw new Refusal('profile_required', message, { fields: { password: message } });
  }
  const problem = passwordProblem(password);
  if (problem) throw invalidField('password', problem);

  const account = { id: newId(), phone, name, role, acceptedTerms, createdAt: ctx.now };
  await ctx.db
    .insertInto('users')
    .values({ ...account, passwordHash })
    .execute();
  return account;
}

export async function signInWithCode(outer: Context, body: Body<'verifyCode'>) {
  const passwordHash = body.password && (await hashPassword(body.password));
  return redeemCode(outer, body, async (ctx) =>
    startSession(
      ctx,
      (await accountForCode(ctx, body.phone)) ?? (await createAccount(ctx, body, passwordHash)),
    ),
  );
}

export function signInWithPassword(ctx: Context, body: Body<'login'>) {
  const refusal = new Refusal('wrong_credentials', 'That phone number or password is not right.');
  return withPassword(ctx, { ...body, refusal }, startSession);
}

export async function resetPassword(outer: Context, { phone, code, password }: Body<'resetPassword'>) {
  const passwordHash = await hashPassword(password);
  return redeemCode(outer, { phone, code }, async (ctx) => {
    const account = await accountForCode(ctx, phone);
    if (!account)
      throw new Refusal('profile_required', 'This number has no account yet. Go back to create one.');
    await replacePassword(ctx, { id: account.id, phone }, passwordHash);
    return startSession(ctx, account);
  });
}
