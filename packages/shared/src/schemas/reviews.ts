import { z } from 'zod';
import { route } from '../contract';
import { PARTS } from '../rules/ratings';
import { emptyObject, idField, optionalTextField, pageOf, pageQuery, queryNumber, textField } from './fields';
import { stayType } from './kinds';

const WHOLE_STARS = 'Choose 1 to 5 whole stars.';
const starsField = z.int({ error: WHOLE_STARS }).min(1, WHOLE_STARS).max(5, WHOLE_STARS);

export const reviewFields = z.object({
  stars: starsField,
  text: optionalTextField('A review').optional(),
  food: starsField.nullish(),
  cleanliness: starsField.nullish(),
  safety: starsField.nullish(),
  helpfulness: starsField.nullish(),
  /** Asked after a monthly stay only. */
  depositReturned: z.boolean().nullish(),
});
export type ReviewFields = z.output<typeof reviewFields>;

export const replyFields = z.object({ text: textField('Your reply') });

/** A review and the owner's reply to it are reported and hidden separately. */
const piece = z.enum(['review', 'reply']);
export type Piece = z.infer<typeof piece>;

const aboutPiece = z.object({ piece: piece.default('review') });
export const pieceWithReason = aboutPiece.extend({ reason: textField('A reason') });

const score = z.number().nullable();

export const publicReview = z.object({
  id: z.string(),
  pgId: z.string(),
  /** A first name, or "Former resident". */
  authorName: z.string(),
  stars: z.number(),
  text: z.string(),
  stayType,
  /** As in "Stayed 7 months · 2-sharing". */
  stay: z.string(),
  createdAt: z.string(),
  isEdited: z.boolean(),
  isMine: z.boolean(),
  reply: z.object({ text: z.string(), createdAt: z.string(), isEdited: z.boolean() }).nullable(),
});
export type PublicReview = z.infer<typeof publicReview>;

export const ownReview = publicReview.extend({
  bookingId: z.string(),
  userId: z.string(),
  food: score,
  cleanliness: score,
  safety: score,
  helpfulness: score,
  depositReturned: z.boolean().nullable(),
  isWithdrawn: z.boolean(),
  hiddenReason: z.string().nullable(),
});
export type OwnReview = z.infer<typeof ownReview>;

/** Carries the reply even while the operator hides it. */
const ownersReview = publicReview.extend({ pgName: z.string(), replyHiddenReason: z.string().nullable() });
export type OwnersReview = z.infer<typeof ownersReview>;

const inboxItem = z.discriminatedUnion('kind', [
  ownersReview.extend({ kind: z.literal('review') }),
  z.object({
    kind: z.literal('feedback'),
    id: z.string(),
    pgName: z.string(),
    authorName: z.string(),
    text: z.string(),
    createdAt: z.string(),
  }),
]);
export type InboxItem = z.infer<typeof inboxItem>;

/** The PG's own owner, the review's author (who can report the reply), or anyone else. */
const reporter = z.enum(['owner', 'author', 'reader']);
export type Reporter = z.infer<typeof reporter>;

export const moderatedReview = ownersReview.extend({
  hiddenReason: z.string().nullable(),
  isWithdrawn: z.boolean(),
  /** Why the stay may have been staged, in words. */
  doubts: z.array(z.string()),
  reports: z.array(z.object({ piece, reporter, reason: z.string(), createdAt: z.string() })),
});
export type ModeratedReview = z.infer<typeof moderatedReview>;

const ratingSummary = z.object({
  ratingAvg: z.number(),
  ratingCount: z.number(),
  bars: z.array(z.object({ stars: z.number(), count: z.number() })),
  parts: z.array(z.object({ part: z.enum(PARTS), average: z.number(), answers: z.number() })),
  deposit: z.object({ returned: z.number(), answers: z.number() }).nullable(),
  /** Whether the caller has hidden anyone's writing for themselves. */
  hasMutedAuthors: z.boolean(),
});
export type RatingSummary = z.infer<typeof ratingSummary>;

const stayReview = z.object({
  pgName: z.string(),
  stayType,
  review: ownReview.nullable(),
  /** Why no review can be written, if so. */
  problem: z.string().nullable(),
});
export type StayReview = z.infer<typeof stayReview>;

const reviewsQuery = pageQuery.extend({
  sort: z.enum(['newest', 'highest', 'lowest']).default('newest'),
  stars: queryNumber(starsField).optional(),
  type: stayType.optional(),
});
export type ReviewsQuery = z.output<typeof reviewsQuery>;

const queueQuery = pageQuery.extend({ queue: z.enum(['reported', 'bursts', 'hidden']).default('reported') });
export type ReviewQueueQuery = z.output<typeof queueQuery>;

export const reviewsRoutes = {
  listReviews: route({
    method: 'GET',
    path: '/pgs/:id/reviews',
    summary: 'A PG’s visible reviews',
    access: 'public',
    query: reviewsQuery,
    reply: pageOf(publicReview),
  }),
  ratingSummary: route({
    method: 'GET',
    path: '/pgs/:id/rating',
    summary: 'A PG’s average, star bars, part scores and deposit answers',
    access: 'public',
    reply: ratingSummary,
  }),
  stayReview: route({
    method: 'GET',
    path: '/bookings/:id/review',
    summary: 'The caller’s review of a stay, or whether they can write one',
    access: 'seeker',
    reply: stayReview,
  }),
  createReview: route({
    method: 'POST',
    path: '/reviews',
    summary: 'Review a completed stay, once',
    access: 'seeker',
    creates: true,
    body: reviewFields.extend({ bookingId: idField }),
    reply: ownReview,
  }),
  editReview: route({
    method: 'PATCH',
    path: '/reviews/:id',
    summary: 'Edit one’s own review',
    access: 'seeker',
    body: reviewFields.partial(),
    reply: ownReview,
  }),
  withdrawReview: route({
    method: 'POST',
    path: '/reviews/:id/withdraw',
    summary: 'Take one’s own review off the PG’s page',
    access: 'seeker',
    reply: ownReview,
  }),
  restoreReview: route({
    method: 'POST',
    path: '/reviews/:id/restore',
    summary: 'Put back a review that one withdrew',
    access: 'seeker',
    reply: ownReview,
  }),
  replyToReview: route({
    method: 'PUT',
    path: '/reviews/:id/reply',
    summary: 'Post or edit the owner’s one public reply',
    access: 'owner',
    body: replyFields,
    reply: ownersReview,
  }),
  ownerInbox: route({
    method: 'GET',
    path: '/owner/inbox',
    summary: 'Reviews and feedback across the caller’s PGs, newest first',
    access: 'owner',
    query: pageQuery,
    reply: pageOf(inboxItem),
  }),
  reportReview: route({
    method: 'POST',
    path: '/reviews/:id/report',
    summary: 'Report a review or its reply to the operator',
    access: 'signedIn',
    body: pieceWithReason,
    reply: emptyObject,
  }),
  muteAuthor: route({
    method: 'POST',
    path: '/reviews/:id/mute-author',
    summary: 'Hide the author of a review or reply, for the caller only',
    access: 'signedIn',
    body: aboutPiece,
    reply: emptyObject,
  }),
  unmuteAuthors: route({
    method: 'DELETE',
    path: '/me/muted-authors',
    summary: 'Show every author again',
    access: 'signedIn',
    reply: emptyObject,
  }),
  reviewQueue: route({
    method: 'GET',
    path: '/admin/reviews',
    summary: 'Reviews that are reported, in a burst, or hidden',
    access: 'admin',
    query: queueQuery,
    reply: pageOf(moderatedReview),
  }),
  hideReview: route({
    method: 'POST',
    path: '/admin/reviews/:id/hide',
    summary: 'Hide a review or its reply, and tell its author why',
    access: 'admin',
    body: pieceWithReason,
    reply: moderatedReview,
  }),
  unhideReview: route({
    method: 'POST',
    path: '/admin/reviews/:id/restore',
    summary: 'Restore what an operator hid',
    access: 'admin',
    body: pieceWithReason,
    reply: moderatedReview,
  }),
  keepReview: route({
    method: 'POST',
    path: '/admin/reviews/:id/keep',
    summary: 'Close a review’s reports and burst flag, leaving it as it is',
    access: 'admin',
    reply: moderatedReview,
  }),
};
