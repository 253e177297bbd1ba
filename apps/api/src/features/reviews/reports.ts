import { notFound, Refusal } from '@pg-booking/shared/errors';
import type { Piece } from '@pg-booking/shared/schemas/reviews';
import type { Context } from '../../context';
import { findReview } from './queries';

/** The author of a piece that the public can read, and that someone else wrote. */
async function authorOfOthers(ctx: Context, userId: string, id: string, piece: Piece) {
  const review = await findReview(ctx, id, ({ isVisible }) => isVisible);
  if (piece === 'reply' && (review.replyText === null || review.replyHiddenReason !== null))
    throw notFound('reply');
  const authorId = piece === 'reply' ? review.ownerId : review.userId;
  if (authorId === userId)
    throw new Refusal('conflict', `This is your own ${piece}. You can edit it instead.`);
  return authorId;
}

/** A report changes nothing by itself, and a person's second one replaces their first. */
export async function reportReview(
  ctx: Context,
  reporterId: string,
  reviewId: string,
  { piece, reason }: { piece: Piece; reason: string },
) {
  await authorOfOthers(ctx, reporterId, reviewId, piece);
  await ctx.db
    .insertInto('reviewReports')
    .values({ reviewId, piece, reporterId, reason, createdAt: ctx.now })
    .onConflict((conflict) => conflict.columns(['reviewId', 'piece', 'reporterId']).doUpdateSet({ reason }))
    .execute();
  return {};
}

export async function muteAuthor(ctx: Context, userId: string, reviewId: string, piece: Piece) {
  const authorId = await authorOfOthers(ctx, userId, reviewId, piece);
  await ctx.db
    .insertInto('mutedAuthors')
    .values({ userId, authorId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return {};
}

export async function unmuteAuthors(ctx: Context, userId: string) {
  await ctx.db.deleteFrom('mutedAuthors').where('userId', '=', userId).execute();
  return {};
}
