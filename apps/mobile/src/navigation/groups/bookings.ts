import { BookingDetailScreen } from '@/screens/seeker/BookingDetailScreen';
import { RequestReviewScreen } from '@/screens/owner/RequestReviewScreen';
import type { ScreenGroup } from '../types';

export type BookingsParams = {
  BookingDetail: { id: string };
  RequestReview: { id: string };
};

export const bookingsScreens: ScreenGroup<BookingsParams> = {
  BookingDetail: { component: BookingDetailScreen, path: 'bookings/:id', access: 'signedIn' },
  RequestReview: { component: RequestReviewScreen, path: 'owner/bookings/:id', access: 'owner' },
};
