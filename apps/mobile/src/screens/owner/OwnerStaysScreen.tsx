import type { BookingsQuery } from '@pg-booking/shared/schemas/bookings';
import { StayCard } from '@/components/booking/stay/StayCard';
import { ChipGroup, EmptyState, PagedList, Screen } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useBookingsInfiniteQuery } from '@/store/bookingsApi';

const FILTERS = [
  { value: 'pending', label: 'Requests', query: { order: 'urgent' }, empty: 'No requests waiting' },
  { value: 'notices', label: 'Notices', query: { notice: 'waiting' }, empty: 'No notices waiting' },
  { value: 'confirmed', label: 'Current', query: { status: 'Confirmed' }, empty: 'No confirmed stays' },
  { value: 'history', label: 'History', query: { tab: 'history' }, empty: 'No past stays' },
] as const satisfies { value: string; label: string; query: Partial<BookingsQuery>; empty: string }[];

export type OwnerStayFilter = (typeof FILTERS)[number]['value'];

export function OwnerStaysScreen({ route, navigation }: ScreenProps<'OwnerStays'>) {
  const filter = FILTERS.find(({ value }) => value === route.params?.show) ?? FILTERS[0];
  const stays = useBookingsInfiniteQuery({ query: filter.query });
  return (
    <Screen scroll={false} title="Bookings">
      <PagedList
        query={stays}
        renderItem={(booking) => <StayCard booking={booking} />}
        header={
          <ChipGroup
            hideLabel
            label="Show"
            options={FILTERS}
            value={filter.value}
            onChange={(show) => navigation.setParams({ show })}
          />
        }
        empty={
          <EmptyState
            icon="calendar-outline"
            title={filter.empty}
            message="Bookings at all your PGs show here."
          />
        }
      />
    </Screen>
  );
}
