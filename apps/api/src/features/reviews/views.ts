import { stayLength } from '@pg-booking/shared/rules/reviews';
import { firstName } from '@pg-booking/shared/rules/text';
import { sharingLabel } from '@pg-booking/shared/schemas/kinds';
import type { Review } from './tables';

export const publicName = (name: string, deletedAt: string | null) =>
  deletedAt ? 'Former resident' : firstName(name);

/** Everything about a review, for its PG's owner and the operator. Each route's schema keeps its own part. */
export function fullView(review: Review) {
  const { replyText, repliedAt, replyEditedAt } = review;
  return {
    ...review,
    authorName: publicName(review.fullName, review.authorDeletedAt),
    stay: `${stayLength(review.checkIn, review.checkOut)} · ${sharingLabel(review.sharing)}`,
    isEdited: review.editedAt !== null,
    isMine: false,
    reply:
      replyText && repliedAt
        ? { text: replyText, createdAt: repliedAt, isEdited: replyEditedAt !== null }
        : null,
  };
}

export function readersView(review: Review, readerId: string | undefined, mutedIds: string[] = []) {
  const view = fullView(review);
  const showsReply = review.replyHiddenReason === null && !mutedIds.includes(review.ownerId);
  return { ...view, isMine: review.userId === readerId, reply: showsReply ? view.reply : null };
}

export const authorsView = (review: Review) => readersView(review, review.userId);
