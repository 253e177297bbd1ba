import type { PageQuery } from '@pg-booking/shared/schemas/fields';
import type { InboxItem } from '@pg-booking/shared/schemas/reviews';
import type { Context } from '../../context';
import { readIdCursor, toIdPage } from '../../db/paging';
import { notify } from '../notifications/notify';
import { lockReview, selectReviews } from './queries';
import { changeReview } from './ratings';
import { fullView, publicName } from './views';

export async function replyToReview(ctx: Context, ownerId: string, id: string, text: string) {
  const review = await lockReview(ctx, id, (found) => found.ownerId === ownerId && found.isVisible);
  if (review.replyText === text) return fullView(review);
  if (review.replyText !== null)
    return fullView(await changeReview(ctx, review, { replyText: text, replyEditedAt: ctx.now }));
  const { userId, bookingId, pgId, pgName, authorDeletedAt } = review;
  await notify(ctx, [
    {
      userId: authorDeletedAt ? null : userId,
      kind: 'review',
      bookingId,
      pgId,
      text: `The owner of ${pgName} replied to your review.`,
    },
  ]);
  return fullView(await changeReview(ctx, review, { replyText: text, repliedAt: ctx.now }));
}

/** Ids rise with time in both tables, so one id can page through the two together. */
export async function ownerInbox(ctx: Context, ownerId: string, query: PageQuery) {
  const before = readIdCursor(query);
  let reviews = selectReviews(ctx).where('pgs.ownerId', '=', ownerId).where('reviews.isVisible', '=', true);
  let feedback = ctx.db
    .selectFrom('feedback')
    .innerJoin('pgs', 'pgs.id', 'feedback.pgId')
    .innerJoin('users', 'users.id', 'feedback.userId')
    .select([
      'feedback.id',
      'feedback.text',
      'feedback.createdAt',
      'pgs.name as pgName',
      'users.name',
      'users.deletedAt',
    ])
    .where('pgs.ownerId', '=', ownerId)
    .where('feedback.target', '=', 'owner');
  if (before) {
    reviews = reviews.where('reviews.id', '<', before);
    feedback = feedback.where('feedback.id', '<', before);
  }
  const reviewRows = await reviews
    .orderBy('reviews.id', 'desc')
    .limit(query.limit + 1)
    .execute();
  const feedbackRows = await feedback
    .orderBy('feedback.id', 'desc')
    .limit(query.limit + 1)
    .execute();
  const items: InboxItem[] = [
    ...reviewRows.map((review) => ({ ...fullView(review), kind: 'review' as const })),
    ...feedbackRows.map((row) => ({
      ...row,
      authorName: publicName(row.name, row.deletedAt),
      kind: 'feedback' as const,
    })),
  ];
  return toIdPage(
    items.sort((a, b) => (a.id < b.id ? 1 : -1)),
    query,
  );
}
