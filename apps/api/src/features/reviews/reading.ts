import { figuresOf } from '@pg-booking/shared/rules/ratings';
import { idField } from '@pg-booking/shared/schemas/fields';
import type { ReviewsQuery } from '@pg-booking/shared/schemas/reviews';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import { anyOf } from '../../db/bulk';
import { readCursor, toPage } from '../../db/paging';
import { prepared } from '../../db/prepared';
import type { Caller } from '../accounts/caller';
import { requireVisible, type Visibility } from '../pgs/visibility';
import { selectReviews } from './queries';
import { tallyOfPg } from './ratings';
import { readersView } from './views';

const selectPg = prepared<[pgId: string, userId: string | null], Visibility & { mutedIds: string[] }>(`
  SELECT id, status, owner_id, ARRAY(SELECT author_id::text FROM muted_authors WHERE user_id = $2) AS muted_ids
  FROM pgs WHERE id = $1`);

/** Reviews are open to whoever can open the PG's page. Gives the authors whom this reader has hidden. */
async function openReviews(ctx: Context, user: Caller | null, pgId: string) {
  const [pg] = await selectPg(ctx.db, pgId, user?.id ?? null);
  return (await requireVisible(ctx, user, pg)).mutedIds;
}

export async function ratingSummary(ctx: Context, user: Caller | null, pgId: string) {
  const mutedIds = await openReviews(ctx, user, pgId);
  return { ...figuresOf(await tallyOfPg(ctx, pgId)), hasMutedAuthors: mutedIds.length > 0 };
}

// Every order falls by a rank and then by id, so each is one walk down an index.
const RANKS = { highest: sql<number>`reviews.stars`, lowest: sql<number>`(-reviews.stars)` };
const cursorKey = z.tuple([z.int().min(-5).max(5), idField]);

export async function listReviews(ctx: Context, user: Caller | null, pgId: string, query: ReviewsQuery) {
  const mutedIds = await openReviews(ctx, user, pgId);
  const after = readCursor(query, cursorKey);
  let reviews = selectReviews(ctx).where('reviews.pgId', '=', pgId).where('reviews.isVisible', '=', true);
  if (mutedIds.length) reviews = reviews.where((eb) => eb.not(eb('reviews.userId', '=', anyOf(mutedIds))));
  if (query.stars) reviews = reviews.where('reviews.stars', '=', query.stars);
  if (query.type) reviews = reviews.where('reviews.stayType', '=', query.type);
  if (query.sort !== 'newest') {
    const rank = RANKS[query.sort];
    reviews = reviews.orderBy(rank, 'desc');
    if (after) reviews = reviews.where(sql<boolean>`(${rank}, reviews.id) < (${after[0]}, ${after[1]})`);
  } else if (after) {
    reviews = reviews.where('reviews.id', '<', after[1]);
  }
  const rows = await reviews
    .orderBy('reviews.id', 'desc')
    .limit(query.limit + 1)
    .execute();
  const views = rows.map((review) => readersView(review, user?.id, mutedIds));
  return toPage(views, query, ({ stars, id }) => [query.sort === 'lowest' ? -stars : stars, id]);
}
