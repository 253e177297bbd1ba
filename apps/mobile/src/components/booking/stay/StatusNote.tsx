import { CHECK_IN_PASSED } from '@pg-booking/shared/rules/status';
import { deadlineOf } from '@pg-booking/shared/rules/stayText';
import type { BookingDetail } from '@pg-booking/shared/schemas/bookings';
import { Notice } from '@/components/ui';
import { useSession } from '@/hooks/useSession';

/** Why a booking stands as it does, and until when. */
export function StatusNote({ booking }: { booking: BookingDetail }) {
  const { isOwner } = useSession();
  const { answerBy, checkInPassed, rejectReason, endReason } = booking;
  if (checkInPassed)
    return (
      <Notice
        tone="caution"
        title={CHECK_IN_PASSED}
        message="This request can no longer be approved. A new one is needed for other dates."
      />
    );
  if (answerBy)
    return isOwner ? (
      <Notice
        tone="waiting"
        title={`Answer by ${deadlineOf(booking)}`}
        message="After that it cannot be approved. No bed is held until you approve."
      />
    ) : (
      <Notice
        tone="waiting"
        title={`The owner has until ${deadlineOf(booking)}`}
        message="No bed is held until the owner approves. Visit before you pay."
      />
    );
  if (rejectReason) return <Notice tone="danger" title="Reason for rejection" message={rejectReason} />;
  return endReason ? <Notice tone="quiet" title="Reason for ending" message={endReason} /> : null;
}
