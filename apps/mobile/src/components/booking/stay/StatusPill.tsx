import { didNotStay, statusLabel } from '@pg-booking/shared/rules/status';
import type { BookingSummary } from '@pg-booking/shared/schemas/bookings';
import type { BookingStatus } from '@pg-booking/shared/schemas/kinds';
import { Pill, type PillTone } from '@/components/ui';

const TONES: Record<BookingStatus, PillTone> = {
  PendingApproval: 'waiting',
  Confirmed: 'good',
  Completed: 'info',
  Rejected: 'danger',
  Cancelled: 'quiet',
};

export function StatusPill({ booking }: { booking: BookingSummary }) {
  return <Pill label={statusLabel(booking)} tone={didNotStay(booking) ? 'quiet' : TONES[booking.status]} />;
}
