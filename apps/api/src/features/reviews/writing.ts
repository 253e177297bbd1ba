import { invalidField, Refusal } from '@pg-booking/shared/errors';
import { dayInIndia } from '@pg-booking/shared/rules/dates';
import { doubtsAbout, reviewProblem } from '@pg-booking/shared/rules/reviews';
import { firstName, plural } from '@pg-booking/shared/rules/text';
import type { StayType } from '@pg-booking/shared/schemas/kinds';
import type { ReviewFields, StayReview } from '@pg-booking/shared/schemas/reviews';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import type { Caller } from '../accounts/caller';
import { bookingFor } from '../bookings/access';
import type { Booking } from '../bookings/tables';
import { notify } from '../notifications/notify';
import { lockPg } from '../pgs/access';
import { findReview, lockReview, selectReviews } from './queries';
import { changeReview, withRatings } from './ratings';
import { authorsView } from './views';

const reviewOfBooking = (ctx: Context, bookingId: string) =>
  selectReviews(ctx).where('reviews.bookingId', '=', bookingId).executeTakeFirst();

async function refusalToReview(ctx: Context, user: Caller, booking: Booking) {
  const problem = reviewProblem(booking);
  if (problem) return new Refusal('conflict', problem);
  const sharedNumber = await ctx.db
    .selectFrom('pgs')
    .leftJoin('wardens', 'wardens.pgId', 'pgs.id')
    .select('pgs.id')
    .where('pgs.id', '=', booking.pgId)
    .where((eb) => eb.or([eb('pgs.phone', '=', user.phone), eb('wardens.phone', '=', user.phone)]))
    .executeTakeFirst();
  return (
    sharedNumber && new Refusal('forbidden', 'Your number is one of this PG’s own, so you cannot review it.')
  );
}

function checkDepositAnswer(stayType: StayType, { depositReturned }: Partial<ReviewFields>) {
  if (stayType === 'day' && typeof depositReturned === 'boolean')
    throw invalidField('depositReturned', 'The deposit question is for monthly stays only.');
}

export async function stayReview(ctx: Context, user: Caller, bookingId: string): Promise<StayReview> {
  const booking = await bookingFor(ctx, user, bookingId);
  const review = await reviewOfBooking(ctx, bookingId);
  const refusal = review ? undefined : await refusalToReview(ctx, user, booking);
  return {
    pgName: booking.pgName,
    stayType: booking.type,
    review: review ? authorsView(review) : null,
    problem: refusal?.message ?? null,
  };
}

export async function createReview(
  ctx: Context,
  user: Caller,
  { bookingId, ...fields }: ReviewFields & { bookingId: string },
) {
  await lockPg(ctx, (await bookingFor(ctx, user, bookingId)).pgId);
  const booking = await bookingFor(ctx, user, bookingId);
  const earlier = await reviewOfBooking(ctx, bookingId);
  if (earlier)
    throw new Refusal(
      'already_reviewed',
      'You have already reviewed this stay. You can edit your review instead.',
      { reviewId: earlier.id },
    );
  const refusal = await refusalToReview(ctx, user, booking);
  if (refusal) throw refusal;
  checkDepositAnswer(booking.type, fields);

  const { pgId, sharing, checkIn, addedByOwner } = booking;
  const checkOut = booking.checkOut ?? checkIn;
  const account = await ctx.db
    .selectFrom('users')
    .select('createdAt')
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow();
  const doubts = doubtsAbout({ checkIn, checkOut, addedByOwner }, dayInIndia(account.createdAt), ctx.today);
  const review = {
    ...fields,
    id: newId(),
    bookingId,
    pgId,
    userId: user.id,
    stayType: booking.type,
    sharing,
    checkIn,
    checkOut,
    doubts,
    createdAt: ctx.now,
  };
  await withRatings(ctx, review, () => ctx.db.insertInto('reviews').values(review).execute());
  await notify(ctx, [
    {
      userId: booking.ownerId,
      kind: 'review',
      pgId,
      text: `${firstName(user.name)} gave ${booking.pgName} ${plural(fields.stars, 'star')}. You can reply.`,
    },
  ]);
  return authorsView(await findReview(ctx, review.id));
}

const lockOwnReview = (ctx: Context, user: Caller, id: string) =>
  lockReview(ctx, id, ({ userId }) => userId === user.id);

export async function editReview(ctx: Context, user: Caller, id: string, fields: Partial<ReviewFields>) {
  const review = await lockOwnReview(ctx, user, id);
  checkDepositAnswer(review.stayType, fields);
  const isChanged = Object.entries(fields).some(
    ([name, value]) => value !== undefined && value !== review[name as keyof ReviewFields],
  );
  return authorsView(
    isChanged ? await changeReview(ctx, review, { ...fields, editedAt: ctx.now, isKept: false }) : review,
  );
}

export async function setWithdrawn(ctx: Context, user: Caller, id: string, isWithdrawn: boolean) {
  const review = await lockOwnReview(ctx, user, id);
  if (!isWithdrawn && review.hiddenReason !== null)
    throw new Refusal('forbidden', 'The operator hid this review, and only the operator can restore it.');
  return authorsView(await changeReview(ctx, review, { isWithdrawn }));
}
