import { notFound } from '@pg-booking/shared/errors';
import { BURST, DOUBT_LABELS } from '@pg-booking/shared/rules/reviews';
import type { Piece, Reporter, ReviewQueueQuery } from '@pg-booking/shared/schemas/reviews';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { anyOf } from '../../db/bulk';
import { readIdCursor, toIdPage } from '../../db/paging';
import { logDecision } from '../admin/decisions';
import { notify } from '../notifications/notify';
import { lockReview, selectReviews } from './queries';
import { changeReview } from './ratings';
import type { Review } from './tables';
import { fullView } from './views';

const burstSpan = sql`make_interval(days => ${sql.lit(BURST.days)})`;

const QUEUES = {
  reported: sql<boolean>`reviews.id IN (SELECT review_id FROM review_reports)`,
  hidden: sql<boolean>`(reviews.hidden_reason IS NOT NULL OR reviews.reply_hidden_reason IS NOT NULL)`,
  // Hidden reviews still count as neighbours, so hiding one leaves the rest of its burst in the queue.
  bursts: sql<boolean>`(reviews.stars = 5 AND reviews.doubts <> '{}' AND reviews.is_visible AND NOT reviews.is_kept
    AND EXISTS (SELECT FROM reviews near
      WHERE near.pg_id = reviews.pg_id AND near.stars = 5 AND near.doubts <> '{}'
        AND near.created_at BETWEEN reviews.created_at - ${burstSpan} AND reviews.created_at + ${burstSpan}
      OFFSET ${sql.lit(BURST.size - 1)}))`,
};

const openReports = (ctx: Context, reviews: Review[]) =>
  ctx.db
    .selectFrom('reviewReports')
    .selectAll()
    .where('reviewId', '=', anyOf(reviews.map(({ id }) => id)))
    .orderBy('createdAt')
    .execute();

function reporterOf(review: Review, reporterId: string): Reporter {
  if (reporterId === review.ownerId) return 'owner';
  return reporterId === review.userId ? 'author' : 'reader';
}

const operatorsView = (review: Review, reports: Awaited<ReturnType<typeof openReports>>) => ({
  ...fullView(review),
  doubts: review.doubts.map((doubt) => DOUBT_LABELS[doubt]),
  reports: reports
    .filter(({ reviewId }) => reviewId === review.id)
    .map((report) => ({ ...report, reporter: reporterOf(review, report.reporterId) })),
});

export async function reviewQueue(ctx: Context, query: ReviewQueueQuery) {
  const before = readIdCursor(query);
  let reviews = selectReviews(ctx).where(QUEUES[query.queue]);
  if (before) reviews = reviews.where('reviews.id', '<', before);
  const rows = await reviews
    .orderBy('reviews.id', 'desc')
    .limit(query.limit + 1)
    .execute();
  const reports = await openReports(ctx, rows);
  return toIdPage(
    rows.map((review) => operatorsView(review, reports)),
    query,
  );
}

const closeReports = (ctx: Context, reviewId: string, pieces: Piece[]) =>
  ctx.db
    .deleteFrom('reviewReports')
    .where('reviewId', '=', reviewId)
    .where('piece', '=', anyOf(pieces))
    .returning('piece')
    .execute();

const LOGGED_AS = {
  review: { hide: 'hideReview', restore: 'restoreReview' },
  reply: { hide: 'hideReply', restore: 'restoreReply' },
} as const;

interface Ruling {
  piece: Piece;
  reason: string;
  isHidden: boolean;
}

export async function ruleOnReview(
  ctx: Context,
  operatorId: string,
  id: string,
  { piece, reason, isHidden }: Ruling,
) {
  let review = await lockReview(ctx, id);
  const { pgId, pgName, bookingId } = review;
  if (piece === 'reply' && review.replyText === null) throw notFound('reply');
  const column = piece === 'reply' ? 'replyHiddenReason' : 'hiddenReason';
  if (isHidden !== (review[column] !== null)) {
    review = await changeReview(ctx, review, {
      [column]: isHidden ? reason : null,
      ...(piece === 'review' && { isKept: !isHidden }),
    });
    await closeReports(ctx, id, [piece]);
    await logDecision(ctx, operatorId, {
      action: LOGGED_AS[piece][isHidden ? 'hide' : 'restore'],
      pgId,
      reason,
    });
    const author =
      piece === 'reply'
        ? { userId: review.ownerId }
        : { userId: review.authorDeletedAt ? null : review.userId, bookingId };
    await notify(ctx, [
      {
        ...author,
        kind: 'review',
        pgId,
        text: `Your ${piece} at ${pgName} was ${isHidden ? 'hidden' : 'restored'}: ${reason}`,
      },
    ]);
  }
  return operatorsView(review, await openReports(ctx, [review]));
}

export async function keepReview(ctx: Context, operatorId: string, id: string) {
  const review = await changeReview(ctx, await lockReview(ctx, id), { isKept: true });
  const closed = await closeReports(ctx, id, ['review', 'reply']);
  const isAboutReply = closed.length > 0 && closed.every(({ piece }) => piece === 'reply');
  await logDecision(ctx, operatorId, {
    action: isAboutReply ? 'keepReply' : 'keepReview',
    pgId: review.pgId,
  });
  return operatorsView(review, []);
}
