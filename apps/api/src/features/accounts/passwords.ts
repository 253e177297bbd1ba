import { addMinutes } from '@pg-booking/shared/rules/dates';
import type { Context } from '../../context';
import { hashPassword, isPasswordOf } from './hashing';
import { secondsToWait, tryAgainLater, withPhoneLocked } from './phoneLimits';
import { endSessions } from './sessions';
import { userByPhone } from './users';

export const FAILURE_WINDOW_MINUTES = 15;
const FAILURE_LIMIT = { max: 10, seconds: FAILURE_WINDOW_MINUTES * 60 };

async function refuseAfterFailures(ctx: Context, phone: string) {
  const failures = await ctx.db
    .selectFrom('passwordFailures')
    .select('failedAt')
    .where('phone', '=', phone)
    .where('failedAt', '>', addMinutes(ctx.now, -FAILURE_WINDOW_MINUTES))
    .orderBy('failedAt', 'desc')
    .execute();
  const wait = secondsToWait(
    failures.map(({ failedAt }) => failedAt),
    FAILURE_LIMIT,
    ctx.now,
  );
  if (wait > 0) throw tryAgainLater('Too many wrong passwords.', wait);
}

type Account = NonNullable<Awaited<ReturnType<typeof userByPhone>>>;

/**
 * Runs `work` in a transaction if the password is right; otherwise counts a failure and throws `refusal`.
 * Call it outside a transaction, so that the failure stays counted.
 */
export async function withPassword<T>(
  outer: Context,
  { phone, password, refusal }: { phone: string; password: string; refusal: Error },
  work: (ctx: Context, account: Account) => Promise<T>,
) {
  await refuseAfterFailures(outer, phone);
  const checkedHash = (await userByPhone(outer, phone))?.passwordHash;
  // An unknown phone takes as long to refuse as a known one.
  const isRight = checkedHash
    ? await isPasswordOf(checkedHash, password)
    : await hashPassword(password).then(() => false);

  const outcome = await withPhoneLocked(outer, phone, async (ctx) => {
    // Other guesses, or a new password, may have been saved while this one was hashed.
    await refuseAfterFailures(ctx, phone);
    const account = await userByPhone(ctx, phone);
    if (isRight && account && account.passwordHash === checkedHash)
      return { result: await work(ctx, account) };
    await ctx.db.insertInto('passwordFailures').values({ phone, failedAt: ctx.now }).execute();
    return null;
  });
  if (!outcome) throw refusal;
  return outcome.result;
}

/** Signs out every device but `keptSessionId`. */
export async function replacePassword(
  ctx: Context,
  account: { id: string; phone: string },
  passwordHash: string,
  keptSessionId?: string,
) {
  await ctx.db.updateTable('users').set({ passwordHash }).where('id', '=', account.id).execute();
  await ctx.db.deleteFrom('passwordFailures').where('phone', '=', account.phone).execute();
  await endSessions(ctx, account.id, keptSessionId);
}
