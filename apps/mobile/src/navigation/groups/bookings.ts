import { BookingScreen } from '@/screens/common/BookingScreen';
import { OwnerStaysScreen, type OwnerStayFilter } from '@/screens/owner/OwnerStaysScreen';
import type { ScreenGroup } from '../types';

export type BookingsParams = {
  BookingDetail: { id: string };
  RequestReview: { id: string };
  OwnerStays: { show?: OwnerStayFilter } | undefined;
};

export const bookingsScreens: ScreenGroup<BookingsParams> = {
  BookingDetail: { component: BookingScreen, path: 'bookings/:id', access: 'signedIn' },
  RequestReview: { component: BookingScreen, path: 'owner/bookings/:id', access: 'owner' },
  OwnerStays: { component: OwnerStaysScreen, path: 'owner/bookings', access: 'owner' },
};
