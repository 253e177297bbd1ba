import { notFound } from '@pg-booking/shared/errors';
import type { Context } from '../../context';
import { lockPg } from '../pgs/access';
import type { Review } from './tables';

export const selectReviews = (ctx: Context) =>
  ctx.db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.userId')
    .innerJoin('pgs', 'pgs.id', 'reviews.pgId')
    .selectAll('reviews')
    .select([
      'users.name as fullName',
      'users.deletedAt as authorDeletedAt',
      'pgs.name as pgName',
      'pgs.ownerId',
    ]);

type Check = (review: Review) => boolean;

/** A review that fails `isAllowed` is not found, so that its existence stays private. */
export async function findReview(ctx: Context, id: string, isAllowed: Check = () => true): Promise<Review> {
  const review = await selectReviews(ctx).where('reviews.id', '=', id).executeTakeFirst();
  if (!review || !isAllowed(review)) throw notFound('review');
  return review;
}

/** Takes the lock of the review's PG, and reads the review as it stands under it. */
export async function lockReview(ctx: Context, id: string, isAllowed?: Check) {
  await lockPg(ctx, (await findReview(ctx, id, isAllowed)).pgId);
  return findReview(ctx, id, isAllowed);
}
