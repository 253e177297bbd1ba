import { ReviewsScreen } from '@/screens/seeker/ReviewsScreen';
import { ReviewFormScreen } from '@/screens/seeker/ReviewFormScreen';
import { OwnerInboxScreen } from '@/screens/owner/OwnerInboxScreen';
import type { ScreenGroup } from '../types';

export type ReviewsParams = {
  Reviews: { pgId: string };
  ReviewForm: { bookingId: string };
  OwnerInbox: undefined;
};

export const reviewsScreens: ScreenGroup<ReviewsParams> = {
  Reviews: { component: ReviewsScreen, path: 'pgs/:pgId/reviews', access: 'public' },
  ReviewForm: { component: ReviewFormScreen, path: 'bookings/:bookingId/review', access: 'seeker' },
  OwnerInbox: { component: OwnerInboxScreen, path: 'owner/inbox', access: 'owner' },
};
