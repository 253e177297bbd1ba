import { rateOf } from '@pg-booking/shared/rules/bedsFree';
import type { BedCalendar } from '@pg-booking/shared/schemas/beds';
import type { StayType } from '@pg-booking/shared/schemas/kinds';
import type { PgDetail } from '@pg-booking/shared/schemas/pgs';
import { useNavigation } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { EmptyState, QueryView, Screen } from '@/components/ui';
import { useBookingPolling } from '@/hooks/useBookingPolling';
import { useBedCalendarQuery } from '@/store/bedsApi';
import { useGetPgQuery } from '@/store/pgsApi';

export interface RequestFormProps {
  pg: PgDetail;
  /** Has only the rooms that are let for this stay type, and at least one. */
  calendar: BedCalendar;
}

interface RequestPageProps {
  pgId: string;
  type: StayType;
  title: string;
  Form: ComponentType<RequestFormProps>;
}

/** Loads a PG for a booking form and keeps its beds fresh while the form is in view. */
export function RequestPage({ pgId, type, title, Form }: RequestPageProps) {
  const navigation = useNavigation();
  const params = { id: pgId };
  const pgQuery = useGetPgQuery({ params });
  const calendarQuery = useBedCalendarQuery({ params }, useBookingPolling());

  function formFor(pg: PgDetail, calendar: BedCalendar) {
    const rooms = calendar.rooms.filter((room) => rateOf(room, type) > 0);
    if (rooms.length && (type === 'day' ? pg.allowsDay : pg.allowsMonth))
      return <Form pg={pg} calendar={{ ...calendar, rooms }} />;
    return (
      <EmptyState
        icon="bed-outline"
        title={`This PG does not take ${type === 'day' ? 'day' : 'monthly'} stays`}
        action={{ label: 'See the PG', onPress: () => navigation.navigate('PgDetail', { id: pgId }) }}
      />
    );
  }

  return (
    <Screen title={title} subtitle={pgQuery.data?.name} scroll={false}>
      <QueryView query={pgQuery}>
        {(pg) => <QueryView query={calendarQuery}>{(calendar) => formFor(pg, calendar)}</QueryView>}
      </QueryView>
    </Screen>
  );
}
