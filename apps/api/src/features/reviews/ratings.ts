import { figuresOf, PARTS, replaceInTally, tallyOfPerson } from '@pg-booking/shared/rules/ratings';
import type { Context } from '../../context';
import { refreshListings } from '../search/listings';
import { findReview } from './queries';
import type { Review, ReviewChange } from './tables';

type Author = Pick<Review, 'pgId' | 'userId'>;

export async function tallyOfPg(ctx: Context, pgId: string) {
  const stored = await ctx.db
    .selectFrom('pgRatings')
    .select('tally')
    .where('pgId', '=', pgId)
    .executeTakeFirst();
  return stored?.tally ?? {};
}

async function tallyOfAuthor(ctx: Context, { pgId, userId }: Author) {
  const reviews = await ctx.db
    .selectFrom('reviews')
    .select(['stars', 'depositReturned', ...PARTS])
    .where('userId', '=', userId)
    .where('pgId', '=', pgId)
    .where('isVisible', '=', true)
    .orderBy('id')
    .execute();
  return tallyOfPerson(reviews);
}

/** Runs a change to one person's reviews of a PG, and moves the PG's figures with it. Hold the PG's lock. */
export async function withRatings(ctx: Context, author: Author, change: () => Promise<unknown>) {
  const { pgId } = author;
  const before = await tallyOfAuthor(ctx, author);
  await change();
  const tally = replaceInTally(await tallyOfPg(ctx, pgId), before, await tallyOfAuthor(ctx, author));
  const { ratingAvg, ratingCount, bestScore } = figuresOf(tally);
  const figures = { ratingAvg, ratingCount, bestScore, tally: JSON.stringify(tally) };
  await ctx.db
    .insertInto('pgRatings')
    .values({ pgId, ...figures })
    .onConflict((conflict) => conflict.column('pgId').doUpdateSet(figures))
    .execute();
  await refreshListings(ctx, [pgId]);
}

/** The one way to change a stored review, so that the figures can never be left behind. */
export async function changeReview(ctx: Context, review: Review, change: ReviewChange) {
  await withRatings(ctx, review, () =>
    ctx.db.updateTable('reviews').set(change).where('id', '=', review.id).execute(),
  );
  return findReview(ctx, review.id);
}
