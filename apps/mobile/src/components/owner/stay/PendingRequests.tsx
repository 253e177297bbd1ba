import { itemsOf } from '@pg-booking/client';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { StayCard } from '@/components/booking/stay/StayCard';
import { Badge, Button, QueryView, Text } from '@/components/ui';
import { useBookingPolling } from '@/hooks/useBookingPolling';
import { useBookingsInfiniteQuery } from '@/store/bookingsApi';

const SHOWN = 5;

export function PendingRequests({ count }: { count: number }) {
  const navigation = useNavigation();
  const query = useBookingsInfiniteQuery({ query: { order: 'urgent', limit: SHOWN } }, useBookingPolling());
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2">
        <Text variant="section">Pending requests</Text>
        <Badge count={count} />
      </View>
      <QueryView query={query}>
        {(pages) =>
          itemsOf(pages).length ? (
            itemsOf(pages).map((booking) => <StayCard key={booking.id} booking={booking} />)
          ) : (
            <View className="gap-1 rounded-2xl border border-dashed border-line-field bg-panel p-4">
              <Text weight="medium">No requests waiting</Text>
              <Text variant="small" tone="muted">
                You have up to 48 hours to answer each one. Alerts arrive only while the app is open, so look
                in every day.
              </Text>
            </View>
          )
        }
      </QueryView>
      {count > SHOWN && (
        <Button
          variant="link"
          label={`See all ${count} requests`}
          onPress={() => navigation.navigate('OwnerStays', { show: 'pending' })}
        />
      )}
    </View>
  );
}
