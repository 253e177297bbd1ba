import type { BookingDetail } from '@pg-booking/shared/schemas/bookings';

export interface StayPageProps {
  booking: BookingDetail;
  onRefresh: () => unknown;
}

/** Mount the sheet to open it. */
export interface StaySheetProps {
  booking: BookingDetail;
  onClose: () => void;
}
