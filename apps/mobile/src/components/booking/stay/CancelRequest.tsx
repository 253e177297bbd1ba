import type { BookingDetail } from '@pg-booking/shared/schemas/bookings';
import { Button, Footer, useConfirm } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { reportOutcome } from '@/hooks/useStayAction';
import { useCancelBookingMutation } from '@/store/bookingsApi';

export function CancelRequest({ booking: { id, pg } }: { booking: BookingDetail }) {
  const [cancel, { isLoading }] = useCancelBookingMutation();
  const confirm = useConfirm();
  const isOffline = useIsOffline();

  async function askAndCancel() {
    const isSure = await confirm({
      title: 'Cancel this request?',
      message: `The owner of ${pg.name} will be told.`,
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (isSure) await reportOutcome(cancel({ params: { id }, body: {} }).unwrap(), 'Request cancelled');
  }

  return (
    <Footer>
      <Button
        variant="danger"
        label="Cancel request"
        busy={isLoading}
        disabled={isOffline}
        onPress={askAndCancel}
      />
    </Footer>
  );
}
