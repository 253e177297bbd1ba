import { Refusal } from '@pg-booking/shared/errors';
import { addMinutes } from '@pg-booking/shared/rules/dates';
import type { ReportBody } from '@pg-booking/shared/schemas/verification';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import type { Caller } from '../accounts/caller';
import { requireVisible } from '../pgs/visibility';

const REPORTS_PER_DAY = 10;
const DAY_MINUTES = 24 * 60;

async function limitReports(ctx: Context, userId: string) {
  const recent = await ctx.db
    .selectFrom('pgReports')
    .select('createdAt')
    .where('userId', '=', userId)
    .where('createdAt', '>', addMinutes(ctx.now, -DAY_MINUTES))
    .orderBy('createdAt')
    .execute();
  if (!recent[0] || recent.length < REPORTS_PER_DAY) return;
  const retryAfter = Math.ceil(
    (Date.parse(addMinutes(recent[0].createdAt, DAY_MINUTES)) - Date.parse(ctx.now)) / 1000,
  );
  throw new Refusal('rate_limited', `You can send ${REPORTS_PER_DAY} reports a day. Try again tomorrow.`, {
    retryAfter,
  });
}

export async function reportPg(ctx: Context, user: Caller, pgId: string, report: ReportBody) {
  const pg = await ctx.db
    .selectFrom('pgs')
    .select(['id', 'status', 'ownerId'])
    .where('id', '=', pgId)
    .executeTakeFirst();
  await requireVisible(ctx, user, pg);
  await limitReports(ctx, user.id);
  return ctx.db
    .insertInto('pgReports')
    .values({ id: newId(), pgId, userId: user.id, ...report, createdAt: ctx.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new Refusal('conflict', 'You have already reported this. It is waiting for our team.'),
    );
}
