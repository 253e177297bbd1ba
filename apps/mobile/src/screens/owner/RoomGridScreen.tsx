import type { Day } from '@pg-booking/shared/rules/dates';
import type { GridRoom } from '@pg-booking/shared/schemas/residents';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { GridSummary } from '@/components/owner/beds/GridSummary';
import { RoomSheet } from '@/components/owner/beds/RoomSheet';
import { RoomTile } from '@/components/owner/beds/RoomTile';
import { EmptyState, ErrorState, Field, Loading, QueryView, Screen } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/types';
import { useRoomGridQuery } from '@/store/bedsApi';

const ROOMS_AT_A_GLANCE = 6;

function matches({ number, occupants }: GridRoom, typed: string) {
  const wanted = typed.trim().toLowerCase();
  return [number, ...occupants.map(({ name }) => name)].some((text) => text.toLowerCase().includes(wanted));
}

export function RoomGridScreen({ route, navigation }: ScreenProps<'RoomGrid'>) {
  const { pgId } = route.params;
  const today = useToday();
  const [chosenDate, setDate] = useState<Day>();
  const date = chosenDate ?? today;
  const [typed, setTyped] = useState('');
  const [sheet, setSheet] = useState({ roomId: '', open: false });
  const query = useRoomGridQuery(
    { params: { id: pgId }, query: { date } },
    { refetchOnMountOrArgChange: true },
  );
  const room = query.data?.rooms.find(({ id }) => id === sheet.roomId);
  // The last grid stays up while another date loads, so the date field keeps its place.
  const isBehind = query.currentData === undefined;

  return (
    <Screen title="Rooms and beds" subtitle={query.data?.pgName} scroll={false}>
      <QueryView query={{ ...query, currentData: query.data }}>
        {(grid) =>
          grid.rooms.length === 0 ? (
            <EmptyState
              icon="bed-outline"
              title="No rooms yet"
              message="Add rooms to this PG, then the people who live in them."
              action={{ label: 'Edit the PG', onPress: () => navigation.navigate('PgEditor', { pgId }) }}
            />
          ) : (
            <FlatList
              data={isBehind ? [] : grid.rooms.filter((one) => matches(one, typed))}
              keyboardShouldPersistTaps="handled"
              numColumns={2}
              contentContainerClassName="px-[18px] pb-8"
              ListHeaderComponent={
                <GridSummary pgId={pgId} grid={grid} date={date} onDate={(day) => setDate(day || undefined)}>
                  {grid.rooms.length > ROOMS_AT_A_GLANCE && (
                    <Field
                      label="Find a room or resident"
                      value={typed}
                      onChangeText={setTyped}
                      autoCorrect={false}
                    />
                  )}
                </GridSummary>
              }
              ListEmptyComponent={
                !isBehind ? (
                  <EmptyState icon="search-outline" title="No room or resident matches" />
                ) : query.error ? (
                  <ErrorState error={query.error} onRetry={query.refetch} />
                ) : (
                  <Loading />
                )
              }
              renderItem={({ item }) => (
                <View className="w-1/2 p-1.5">
                  <RoomTile room={item} onPress={() => setSheet({ roomId: item.id, open: true })} />
                </View>
              )}
            />
          )
        }
      </QueryView>
      {room && (
        <RoomSheet
          pgId={pgId}
          room={room}
          open={sheet.open}
          onClose={() => setSheet({ ...sheet, open: false })}
        />
      )}
    </Screen>
  );
}
