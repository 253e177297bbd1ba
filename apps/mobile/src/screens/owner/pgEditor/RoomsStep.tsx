import { formatRupees, sumOf } from '@pg-booking/shared/rules/money';
import { plural } from '@pg-booking/shared/rules/text';
import type { OwnedRoom } from '@pg-booking/shared/schemas/beds';
import { sharingLabel } from '@pg-booking/shared/schemas/kinds';
import { View } from 'react-native';
import { Button, EmptyState, ListRow, Sheet, Text } from '@/components/ui';
import { RoomForm } from './RoomForm';
import { StepFrame } from './StepFrame';
import { useEditSheet } from './useEditSheet';
import type { StepProps } from './wizard';

const summaryOf = ({ beds, monthlyRent, dayRate }: OwnedRoom) =>
  [
    plural(beds, 'bed'),
    monthlyRent && `${formatRupees(monthlyRent)} a month`,
    dayRate && `${formatRupees(dayRate)} a night`,
  ]
    .filter(Boolean)
    .join(' · ');

export function RoomsStep({ pg }: StepProps) {
  const sheet = useEditSheet<OwnedRoom>();
  return (
    <StepFrame title="Rooms" hint="List every room, taken or not. Free beds are counted from these.">
      <Button variant="outline" icon="add" label="Add rooms" onPress={() => sheet.open()} />
      {pg.rooms.length === 0 ? (
        <EmptyState
          icon="bed-outline"
          title="No rooms yet"
          message="Add a whole floor at once, such as 101-110."
        />
      ) : (
        <View>
          <Text variant="small" tone="muted">{`${plural(pg.rooms.length, 'room')}, ${plural(
            sumOf(pg.rooms, (room) => room.beds),
            'bed',
          )}`}</Text>
          {pg.rooms.map((room) => (
            <ListRow
              key={room.id}
              title={[`Room ${room.number}`, sharingLabel(room.sharing), room.label]
                .filter(Boolean)
                .join(' · ')}
              subtitle={summaryOf(room)}
              onPress={() => sheet.open(room)}
            />
          ))}
        </View>
      )}
      <Sheet
        title={sheet.item ? `Room ${sheet.item.number}` : 'Add rooms'}
        open={sheet.isOpen}
        onClose={sheet.close}
      >
        <RoomForm key={sheet.opening} pg={pg} room={sheet.item} onDone={sheet.close} />
      </Sheet>
    </StepFrame>
  );
}
