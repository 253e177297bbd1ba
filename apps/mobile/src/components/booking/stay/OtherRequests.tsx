import { plural } from '@pg-booking/shared/rules/text';
import type { BookingDetail } from '@pg-booking/shared/schemas/bookings';
import { Button, Notice } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { reportOutcome } from '@/hooks/useStayAction';
import { useCancelBookingMutation } from '@/store/bookingsApi';

/** Offers to withdraw the requests that a confirmed stay has made needless. */
export function OtherRequests({ requests }: { requests: BookingDetail['otherRequests'] }) {
  const [cancel, { isLoading }] = useCancelBookingMutation();
  const isOffline = useIsOffline();
  if (requests.length === 0) return null;

  const others = plural(requests.length, 'other request');
  const pgNames = [...new Set(requests.map(({ pgName }) => pgName))];
  const withdraw = () =>
    reportOutcome(
      Promise.all(requests.map(({ id }) => cancel({ params: { id }, body: {} }).unwrap())),
      `${others} withdrawn`,
    );
  return (
    <Notice
      title={`You have ${others} for these dates`}
      message={`Still waiting at ${pgNames.join(', ')}. Once approved, a request cannot be cancelled.`}
    >
      <Button
        small
        className="mt-2"
        label={`Withdraw ${others}`}
        busy={isLoading}
        disabled={isOffline}
        onPress={withdraw}
      />
    </Notice>
  );
}
