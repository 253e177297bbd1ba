import { formatRupees, sumOf } from '@pg-booking/shared/rules/money';
import { plural } from '@pg-booking/shared/rules/text';
import type { OwnedRoom } from '@pg-booking/shared/schemas/beds';
import { sharingLabel } from '@pg-booking/shared/schemas/kinds';
import { RecordList } from './RecordList';
import { RoomSheet } from './RoomSheet';
import { StepFrame } from './StepFrame';
import type { StepProps } from './wizard';

const line = (...parts: (string | 0)[]) => parts.filter(Boolean).join(' · ');

const rowOf = ({ number, sharing, label, beds, monthlyRent, dayRate }: OwnedRoom) => ({
  title: line(`Room ${number}`, sharingLabel(sharing), label),
  subtitle: line(
    plural(beds, 'bed'),
    monthlyRent && `${formatRupees(monthlyRent)} a month`,
    dayRate && `${formatRupees(dayRate)} a night`,
  ),
});

export function RoomsStep({ pg }: StepProps) {
  const beds = sumOf(pg.rooms, (room) => room.beds);
  return (
    <StepFrame title="Rooms" hint="List every room, taken or not. Free beds are counted from these.">
      <RecordList
        pg={pg}
        records={pg.rooms}
        addLabel="Add rooms"
        total={`${plural(pg.rooms.length, 'room')}, ${plural(beds, 'bed')}`}
        empty={{
          icon: 'bed-outline',
          title: 'No rooms yet',
          message: 'Add a whole floor at once, such as 101-110.',
        }}
        rowOf={rowOf}
        EditSheet={RoomSheet}
      />
    </StepFrame>
  );
}
