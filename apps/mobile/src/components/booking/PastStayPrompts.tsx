import { payableNow } from '@pg-booking/shared/rules/dues';
import { formatRupees } from '@pg-booking/shared/rules/money';
import type { BookingSummary } from '@pg-booking/shared/schemas/bookings';
import { useNavigation } from '@react-navigation/native';
import { ListRow } from '@/components/ui';
import { useStayReviewQuery } from '@/store/reviewsApi';

function ReviewInvitation({ stay }: { stay: BookingSummary }) {
  const navigation = useNavigation();
  const { currentData } = useStayReviewQuery({ params: { id: stay.id } });
  if (!currentData || currentData.problem || currentData.review) return null;
  return (
    <ListRow
      icon="star-outline"
      title="How was your stay?"
      subtitle={stay.pg.name}
      onPress={() => navigation.navigate('ReviewForm', { bookingId: stay.id })}
    />
  );
}

/** What History still asks of the seeker, shown where they look first. `stays` is newest first. */
export function PastStayPrompts({ stays }: { stays: BookingSummary[] }) {
  const navigation = useNavigation();
  const completed = stays.filter(({ status }) => status === 'Completed');
  const [latest] = completed;
  return (
    <>
      {completed
        .filter((stay) => payableNow(stay) > 0)
        .map((stay) => (
          <ListRow
            key={stay.id}
            icon="wallet-outline"
            title={`${formatRupees(payableNow(stay))} due on a past stay`}
            subtitle={stay.pg.name}
            onPress={() => navigation.navigate('BookingDetail', { id: stay.id })}
          />
        ))}
      {latest && <ReviewInvitation stay={latest} />}
    </>
  );
}
