import { invalidField, notFound } from '@pg-booking/shared/errors';
import { addMinutes } from '@pg-booking/shared/rules/dates';
import { firstName } from '@pg-booking/shared/rules/text';
import type { feedbackRoutes } from '@pg-booking/shared/schemas/feedback';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import type { Input } from '../../http/endpoint';
import { secondsToWait, tryAgainLater } from '../accounts/phoneLimits';
import { notify } from '../notifications/notify';

const SEND_LIMIT = { max: 20, seconds: 60 * 60 };

export const senderNameOf = (name: string) => firstName(name) || 'A seeker';

const pgSeenBy = (ctx: Context, userId: string, pgId: string) =>
  ctx.db
    .selectFrom('pgs')
    .select(['id', 'name', 'ownerId'])
    .where('id', '=', pgId)
    .where((eb) =>
      eb.or([
        eb('status', '=', 'live'),
        eb('ownerId', '=', userId),
        eb.exists(
          eb.selectFrom('bookings').select('id').where('pgId', '=', pgId).where('userId', '=', userId),
        ),
      ]),
    )
    .executeTakeFirstOrThrow(() => notFound('PG'));

async function refuseFlood(ctx: Context, userId: string) {
  const recent = await ctx.db
    .selectFrom('feedback')
    .select('createdAt')
    .where('userId', '=', userId)
    .where('createdAt', '>', addMinutes(ctx.now, -SEND_LIMIT.seconds / 60))
    .orderBy('createdAt', 'desc')
    .execute();
  const wait = secondsToWait(
    recent.map(({ createdAt }) => createdAt),
    SEND_LIMIT,
    ctx.now,
  );
  if (wait > 0) throw tryAgainLater('You have sent many messages this hour.', wait);
}

export async function sendFeedback(ctx: Context, { user, body }: Input<typeof feedbackRoutes.sendFeedback>) {
  const { target, pgId, text } = body;
  if (target === 'owner' && !pgId) throw invalidField('pgId', 'Choose the PG whose owner should get this.');
  const pg = pgId ? await pgSeenBy(ctx, user.id, pgId) : null;
  await refuseFlood(ctx, user.id);

  const row = { id: newId(), userId: user.id, pgId: pg?.id ?? null, target, text, createdAt: ctx.now };
  await ctx.db.insertInto('feedback').values(row).execute();
  if (pg && target === 'owner') {
    await notify(ctx, [
      {
        userId: pg.ownerId,
        kind: 'feedback',
        pgId: pg.id,
        text: `${senderNameOf(user.name)} sent feedback about ${pg.name}.`,
      },
    ]);
  }
  return row;
}
