import type { StaySheetProps } from '@/components/booking/stay/stayProps';
import { WhySheet } from '@/components/dues/WhySheet';
import { useRejectBookingMutation } from '@/store/bookingsApi';

export function RejectSheet({ booking: { id }, onClose }: StaySheetProps) {
  const [reject] = useRejectBookingMutation();
  return (
    <WhySheet
      title="Reject this request"
      submitLabel="Reject request"
      hint="The seeker will read this."
      onClose={onClose}
      save={async (body) => {
        await reject({ params: { id }, body }).unwrap();
        return 'Request rejected';
      }}
    />
  );
}
