import { Refusal } from '@pg-booking/shared/errors';
import type { Instant } from '@pg-booking/shared/rules/dates';
import { plural } from '@pg-booking/shared/rules/text';
import { sql } from 'kysely';
import { inTransaction, type Context } from '../../context';

/** One transaction at a time for each phone, across processes, so that its limits count exactly. */
export const withPhoneLocked = <T>(ctx: Context, phone: string, work: (ctx: Context) => Promise<T>) =>
  inTransaction(ctx, async (locked) => {
    await sql`SELECT pg_advisory_xact_lock(hashtextextended(${phone}, 0))::text`.execute(locked.db);
    return work(locked);
  });

/** Seconds until one more event fits a limit of `max` in any `seconds`. `events` is newest first. */
export function secondsToWait(
  events: Instant[],
  { max, seconds }: { max: number; seconds: number },
  now: Instant,
) {
  const oldestThatCounts = events[max - 1];
  if (!oldestThatCounts) return 0;
  return Math.max(0, Math.ceil(seconds - (Date.parse(now) - Date.parse(oldestThatCounts)) / 1000));
}

export function tryAgainLater(reason: string, retryAfter: number) {
  const wait = retryAfter < 60 ? plural(retryAfter, 'second') : plural(Math.ceil(retryAfter / 60), 'minute');
  return new Refusal('rate_limited', `${reason} Try again in ${wait}.`, { retryAfter });
}
