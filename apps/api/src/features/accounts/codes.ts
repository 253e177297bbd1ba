import { randomInt } from 'node:crypto';
import { invalidField, Refusal } from '@pg-booking/shared/errors';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  MAX_SENDS_PER_HOUR,
  MAX_WRONG_GUESSES,
  RESEND_AFTER_SECONDS,
} from '@pg-booking/shared/rules/codes';
import { addMinutes, type Instant } from '@pg-booking/shared/rules/dates';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { keyedHash } from './keyedHash';
import { secondsToWait, tryAgainLater, withPhoneLocked } from './phoneLimits';
import { userByPhone } from './users';

export const SEND_WINDOW_MINUTES = 60;

const waitBeforeSending = (sends: Instant[], now: Instant) =>
  Math.max(
    secondsToWait(sends, { max: 1, seconds: RESEND_AFTER_SECONDS }, now),
    secondsToWait(sends, { max: MAX_SENDS_PER_HOUR, seconds: SEND_WINDOW_MINUTES * 60 }, now),
  );

const codesOf = (ctx: Context, phone: string) =>
  ctx.db.selectFrom('signInCodes').selectAll().where('phone', '=', phone).orderBy('id', 'desc');

async function reserveSend(ctx: Context, phone: string, code: string) {
  const sends = (await codesOf(ctx, phone).limit(MAX_SENDS_PER_HOUR).execute()).map(({ sentAt }) => sentAt);
  const wait = waitBeforeSending(sends, ctx.now);
  if (wait > 0) throw tryAgainLater('A code was sent to this number recently.', wait);

  const id = newId();
  await ctx.db
    .insertInto('signInCodes')
    .values({ id, phone, hash: keyedHash(ctx, phone + code), sentAt: ctx.now })
    .execute();
  return { id, resendAfter: waitBeforeSending([ctx.now, ...sends], ctx.now) };
}

/** The gateway is called outside any transaction, so a slow one holds up nobody else. */
export async function sendCode(ctx: Context, phone: string) {
  // A sample account's number is made up, and may be a stranger's.
  if ((await userByPhone(ctx, phone))?.isSample) {
    throw invalidField('phone', 'This number belongs to a sample account. Sign in with its password.');
  }
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const { id, resendAfter } = await withPhoneLocked(ctx, phone, (locked) => reserveSend(locked, phone, code));
  try {
    await ctx.codeSender.send(phone, code);
  } catch (error) {
    await ctx.db.deleteFrom('signInCodes').where('id', '=', id).execute();
    throw error;
  }
  await ctx.db.updateTable('signInCodes').set({ delivered: true }).where('id', '=', id).execute();
  return { resendAfter };
}

const wrongCode = (message: string) => new Refusal('wrong_code', message, { fields: { code: message } });

/** Runs `work` if the code is right. The code is used up only when `work` succeeds. */
export async function redeemCode<T>(
  outer: Context,
  { phone, code }: { phone: string; code: string },
  work: (ctx: Context) => Promise<T>,
) {
  const outcome = await withPhoneLocked(outer, phone, async (ctx) => {
    const sent = await codesOf(ctx, phone).where('delivered', '=', true).limit(1).executeTakeFirst();
    if (!sent || sent.used || addMinutes(sent.sentAt, CODE_LIFETIME_MINUTES) <= ctx.now) {
      return wrongCode('That code has expired. Ask for a new one.');
    }
    if (sent.wrongGuesses >= MAX_WRONG_GUESSES) return wrongCode('Too many wrong tries. Ask for a new code.');

    const update = ctx.db.updateTable('signInCodes').where('id', '=', sent.id);
    if (sent.hash !== keyedHash(ctx, phone + code)) {
      await update.set({ wrongGuesses: sent.wrongGuesses + 1 }).execute();
      // Returned and not thrown, so that the guess is committed.
      return wrongCode('That code is not right. Check it and try again.');
    }
    await update.set({ used: true }).execute();
    return work(ctx);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
