import { firstName, plural } from '@pg-booking/shared/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { NotificationBell } from '@/components/common/NotificationBell';
import { OwnerPgList } from '@/components/owner/OwnerPgList';
import { PendingRequests } from '@/components/owner/stay/PendingRequests';
import { StayCounts } from '@/components/owner/stay/StayCounts';
import { VerificationCard } from '@/components/owner/VerificationCard';
import { ListRow, Screen } from '@/components/ui';
import { useBookingPolling } from '@/hooks/useBookingPolling';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useAppDispatch } from '@/store';
import { useMeQuery } from '@/store/accountsApi';
import { api } from '@/store/api';
import { useOwnerBookingCountsQuery } from '@/store/bookingsApi';
import { useOwnerPgsInfiniteQuery } from '@/store/pgsApi';

export function OwnerHomeScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const name = firstName(useMeQuery().data?.name ?? '');
  const counting = useOwnerBookingCountsQuery(undefined, useBookingPolling());
  useRefetchOnFocus(counting);
  const counts = counting.data;
  const pending = counts?.pending ?? 0;
  const isNew = useOwnerPgsInfiniteQuery().data?.pages[0]?.items.length === 0;

  useEffect(() => navigation.setOptions({ tabBarBadge: pending || undefined }), [navigation, pending]);

  return (
    <Screen
      tab
      title={name ? `Hello, ${name}` : 'Hello'}
      subtitle={
        pending ? `${plural(pending, 'request')} waiting for your answer` : 'Your PGs and their bookings'
      }
      right={<NotificationBell />}
      onRefresh={() => dispatch(api.util.invalidateTags(['Booking', 'Pg', 'Verification']))}
    >
      <VerificationCard />
      {!isNew && counts && <StayCounts counts={counts} />}
      {!isNew && <PendingRequests count={pending} />}
      <OwnerPgList />
      {!isNew && (
        <View>
          <ListRow
            icon="calendar-outline"
            title="All bookings"
            subtitle="Confirmed and past stays"
            onPress={() => navigation.navigate('OwnerStays', { show: 'confirmed' })}
          />
          <ListRow
            icon="chatbubbles-outline"
            title="Inbox"
            subtitle="Reviews and feedback"
            onPress={() => navigation.navigate('OwnerInbox')}
          />
        </View>
      )}
    </Screen>
  );
}
