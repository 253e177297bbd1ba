import { itemsOf } from '@pg-booking/client';
import { isBilled } from '@pg-booking/shared/rules/dues';
import type { BookingSummary } from '@pg-booking/shared/schemas/bookings';
import type { StayType } from '@pg-booking/shared/schemas/kinds';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { DuesSummary } from '@/components/booking/DuesSummary';
import { PastStayPrompts } from '@/components/booking/PastStayPrompts';
import { ReviewPrompt } from '@/components/booking/ReviewPrompt';
import { StayCard } from '@/components/booking/stay/StayCard';
import { NotificationBell } from '@/components/common/NotificationBell';
import { StayOffers } from '@/components/pg/StayOffers';
import { ChipGroup, EmptyState, PagedList, Screen, Tabs } from '@/components/ui';
import { useRefetchWithDues } from '@/hooks/useRefetchWithDues';
import { useBookingQuery, useBookingsInfiniteQuery } from '@/store/bookingsApi';
import { useLedgerQuery } from '@/store/duesApi';

const TYPES = [
  { value: 'month', label: 'Monthly' },
  { value: 'day', label: 'Day' },
] as const;

const TABS = [
  { value: 'active', label: 'Active' },
  { value: 'history', label: 'History' },
] as const;

type Tab = (typeof TABS)[number]['value'];

const useStays = (tab: Tab) => ({
  month: useBookingsInfiniteQuery({ query: { tab, type: 'month' } }),
  day: useBookingsInfiniteQuery({ query: { tab, type: 'day' } }),
});

/** Ids rise with time. */
const newestFirst = ({ month, day }: ReturnType<typeof useStays>) =>
  [...itemsOf(month.data), ...itemsOf(day.data)].sort((a, b) => (a.id < b.id ? 1 : -1));

/** Loads a stay's page ahead of need, so that its address, warden and ledger can be read offline. */
function KeepForOffline({ booking: { id, status } }: { booking: BookingSummary }) {
  useBookingQuery({ params: { id } });
  useLedgerQuery({ params: { id } }, { skip: !isBilled(status) });
  return null;
}

export function MyPgsScreen() {
  const navigation = useNavigation();
  // All four lists load together, so each of them is there offline.
  const lists = { active: useStays('active'), history: useStays('history') };
  const active = newestFirst(lists.active);
  const newest = active[0] ?? newestFirst(lists.history)[0];
  const [chosenType, setType] = useState<StayType>();
  const [tab, setTab] = useState<Tab>('active');
  // A resident comes here for their rent, whatever they booked last.
  const home = active.find((stay) => stay.type === 'month' && stay.status === 'Confirmed');
  const type = chosenType ?? (home ?? newest)?.type ?? 'month';
  const list = lists[tab][type];
  const refetch = useRefetchWithDues(list);

  return (
    <Screen
      tab
      scroll={false}
      title="My PGs"
      subtitle="Your requests, stays and dues"
      right={<NotificationBell />}
    >
      {active.map((booking) => (
        <KeepForOffline key={booking.id} booking={booking} />
      ))}
      <PagedList
        query={{ ...list, refetch }}
        renderItem={(booking) => (
          <View className="gap-2">
            <StayCard booking={booking} />
            <ReviewPrompt booking={booking} />
          </View>
        )}
        header={
          <>
            <StayOffers />
            <ChipGroup hideLabel label="Stay type" options={TYPES} value={type} onChange={setType} />
            <DuesSummary type={type} />
            <Tabs label="Stays" options={TABS} value={tab} onChange={setTab} />
            {tab === 'active' && <PastStayPrompts stays={itemsOf(lists.history[type].data)} />}
          </>
        }
        empty={
          <EmptyState
            icon="bed-outline"
            title={
              newest
                ? `No ${tab === 'active' ? 'active' : 'past'} ${type === 'day' ? 'day' : 'monthly'} stays`
                : 'No stays yet'
            }
            message="Find a PG and send its owner a request."
            action={{
              label: 'Explore PGs',
              onPress: () => navigation.navigate('Tabs', { screen: 'Explore' }),
            }}
          />
        }
      />
    </Screen>
  );
}
