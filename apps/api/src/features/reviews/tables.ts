import type { Day, Instant } from '@pg-booking/shared/rules/dates';
import type { Scores, Tally } from '@pg-booking/shared/rules/ratings';
import type { Doubt } from '@pg-booking/shared/rules/reviews';
import type { StayType } from '@pg-booking/shared/schemas/kinds';
import type { Piece } from '@pg-booking/shared/schemas/reviews';
import type { ColumnType, Generated, GeneratedAlways, Selectable, Updateable } from 'kysely';

interface ReviewsTable extends Scores {
  id: string;
  bookingId: string;
  pgId: string;
  userId: string;
  text: Generated<string>;
  stayType: StayType;
  sharing: number;
  checkIn: Day;
  checkOut: Day;
  doubts: Doubt[];
  createdAt: Instant;
  editedAt: Instant | null;
  isWithdrawn: Generated<boolean>;
  hiddenReason: string | null;
  isVisible: GeneratedAlways<boolean>;
  isKept: Generated<boolean>;
  replyText: string | null;
  repliedAt: Instant | null;
  replyEditedAt: Instant | null;
  replyHiddenReason: string | null;
}

export interface ReviewsTables {
  reviews: ReviewsTable;
  reviewReports: { reviewId: string; piece: Piece; reporterId: string; reason: string; createdAt: Instant };
  mutedAuthors: { userId: string; authorId: string };
  pgRatings: {
    pgId: string;
    ratingAvg: number;
    ratingCount: number;
    bestScore: number;
    tally: ColumnType<Tally, string | undefined, string>;
  };
}

export type ReviewChange = Updateable<ReviewsTable>;

/** A review with its author and its PG. */
export type Review = Selectable<ReviewsTable> & {
  fullName: string;
  authorDeletedAt: Instant | null;
  pgName: string;
  ownerId: string;
};
