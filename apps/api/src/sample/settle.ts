import { insertAll } from '../db/bulk';
import { newId } from '../db/ids';
import type { Caller } from '../features/accounts/caller';
import { bookingsJobs } from '../features/bookings/jobs';
import { duesJobs } from '../features/dues/jobs';
import type { Stage } from './business';
import { reviewPastStays } from './reviews';
import { daysAgo } from './stays';

/** Stories are lived one after another, so their notifications need new ids to list in order of time. */
async function fileNotifications({ ctx }: Stage) {
  const notifications = await ctx.db.deleteFrom('notifications').returningAll().execute();
  const readUntil = daysAgo(ctx, 3).now;
  await insertAll(
    ctx.db,
    'notifications',
    notifications
      .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
      .map((row) => ({ ...row, id: newId(), readAt: row.createdAt < readUntil ? ctx.now : null })),
  );
}

/** Brings the stories up to today. */
export async function settle(stage: Stage, reviewers: [bookingId: string, seeker: Caller][]) {
  const { ctx, random } = stage;
  for (const when of [daysAgo(ctx, 4), ctx])
    for (const job of [...bookingsJobs, ...duesJobs]) while (await job.runBatch(when));
  await reviewPastStays(ctx, random, new Map(reviewers));
  await fileNotifications(stage);
}
