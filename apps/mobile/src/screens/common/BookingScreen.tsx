import { STAY_TYPE_LABELS } from '@pg-booking/shared/rules/stayText';
import { SeekerStay } from '@/components/booking/stay/SeekerStay';
import { OwnerStay } from '@/components/owner/stay/OwnerStay';
import { QueryView, Screen } from '@/components/ui';
import { useBookingPolling } from '@/hooks/useBookingPolling';
import { useRefetchWithDues } from '@/hooks/useRefetchWithDues';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';
import { useBookingQuery } from '@/store/bookingsApi';

/** One booking, for whichever of its two parties opens it. The owner's side is Request Review. */
export function BookingScreen({ route }: ScreenProps<'BookingDetail' | 'RequestReview'>) {
  const { id } = route.params;
  const query = useBookingQuery({ params: { id } }, useBookingPolling());
  const refresh = useRefetchWithDues(query);
  const Page = useSession().isOwner ? OwnerStay : SeekerStay;
  return (
    <Screen scroll={false} title={query.currentData ? STAY_TYPE_LABELS[query.currentData.type] : 'Booking'}>
      <QueryView query={query}>
        {(booking) => <Page key={id} booking={booking} onRefresh={refresh} />}
      </QueryView>
    </Screen>
  );
}
