import { rateOf } from '@pg-booking/shared/rules/bedsFree';
import type { Day } from '@pg-booking/shared/rules/dates';
import { formatRupees, sumOf } from '@pg-booking/shared/rules/money';
import { rateOnApproval } from '@pg-booking/shared/rules/price';
import { plural } from '@pg-booking/shared/rules/text';
import type { Allocation, AssignedRoom } from '@pg-booking/shared/schemas/beds';
import { sharingLabel, type StayType } from '@pg-booking/shared/schemas/kinds';
import type { RoomFit } from '@pg-booking/shared/schemas/residents';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, Field, Notice, QueryView, Text } from '@/components/ui';
import { useRoomFitsQuery } from '@/store/bedsApi';

const ROOMS_SHOWN = 6;

interface Stay {
  /** Its own beds count as free, for a move. */
  id?: string;
  pgId: string;
  type: StayType;
  /** Any sharing type when absent. */
  sharing?: number;
  beds: number;
  checkIn: Day;
  checkOut?: Day | null;
  /** The rate booked. Rooms at that price come first. */
  rate?: number;
  /** Where the guest is now. Empty for a request. */
  rooms?: AssignedRoom[];
}

interface RoomPickerProps {
  booking: Stay;
  value: Allocation[];
  /** In a sheet, `value` arrives a render late, so a tap builds on the newest choice and not the one shown. */
  onChange: (change: (newest: Allocation[]) => Allocation[]) => void;
}

/** A tap gives a room as many of the unplaced beds as it can take. Once all are placed, it starts again. */
function toggled(value: Allocation[], room: RoomFit, wanted: number) {
  const others = value.filter(({ roomId }) => roomId !== room.id);
  if (others.length < value.length) return value.length === 1 && value[0]?.beds === wanted ? value : others;
  const unplaced = wanted - sumOf(others, (part) => part.beds);
  return [
    ...(unplaced ? others : []),
    { roomId: room.id, beds: Math.min(room.bedsFree, unplaced || wanted) },
  ];
}

function RoomList({ rooms, booking, value, onChange }: RoomPickerProps & { rooms: RoomFit[] }) {
  const [typed, setTyped] = useState('');
  const { sharing, beds, type, rate, rooms: assigned } = booking;
  const bedsIn = (room: RoomFit) => value.find(({ roomId }) => roomId === room.id)?.beds ?? 0;
  const rankOf = (room: RoomFit) => 2 * Number(rateOf(room, type) === rate) + Number(room.bedsFree >= beds);
  const fitting = rooms
    .filter((room) => (room.bedsFree > 0 || bedsIn(room)) && (!sharing || room.sharing === sharing))
    .filter((room) => !assigned?.some((now) => now.id === room.id && now.beds === beds))
    .sort((a, b) => rankOf(b) - rankOf(a));
  const matching = fitting.filter((room) => room.number.toLowerCase().includes(typed.trim().toLowerCase()));
  const firstFew = matching.slice(0, ROOMS_SHOWN);
  const shown = fitting.filter((room) => firstFew.includes(room) || bedsIn(room));
  const chosenRates = fitting.filter(bedsIn).map((room) => rateOf(room, type));
  const approvedRate =
    rate && assigned?.length === 0 && value.length > 0 ? rateOnApproval(rate, chosenRates) : rate;

  if (!fitting.length)
    return (
      <Notice
        tone="caution"
        message={`No ${assigned?.length ? 'other ' : ''}${sharing ? `${sharingLabel(sharing)} ` : ''}room has a bed free for the whole stay.`}
      />
    );
  return (
    <View className="gap-3">
      {fitting.length > ROOMS_SHOWN && (
        <Field
          label="Find a room"
          hint={`Showing ${firstFew.length} of ${fitting.length} rooms with a bed free`}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
        />
      )}
      <View role="radiogroup" aria-label="Room" className="flex-row flex-wrap gap-2">
        {shown.map((room) => {
          const free = `${plural(room.bedsFree, 'bed')} free`;
          const given = bedsIn(room);
          const kind = [!sharing && sharingLabel(room.sharing), room.label].filter(Boolean).join(' · ');
          return (
            <Card
              key={room.id}
              label={`Room ${room.number}, ${free}`}
              selected={given > 0}
              onPress={() => onChange((newest) => toggled(newest, room, beds))}
              flush
              className="min-w-[48%] max-w-full grow px-3 py-2"
            >
              <Text weight="semibold">Room {room.number}</Text>
              <Text variant="caption" tone="muted">
                {[kind, formatRupees(rateOf(room, type))].filter(Boolean).join('\n')}
              </Text>
              <Text
                variant="small"
                weight="medium"
                tone={given || room.bedsFree >= beds ? 'brand' : 'waiting'}
              >
                {given ? `${plural(given, 'bed')} chosen` : free}
              </Text>
            </Card>
          );
        })}
      </View>
      {rate && approvedRate && approvedRate < rate ? (
        <Notice
          tone="caution"
          message={`This is a cheaper room than was booked, so the price drops from ${formatRupees(rate)} to ${formatRupees(approvedRate)}.`}
        />
      ) : null}
      {beds > 1 && (
        <Text variant="small" tone="muted" aria-live="polite">
          {sumOf(value, (part) => part.beds)} of {beds} beds placed. A stay can be split across rooms.
        </Text>
      )}
    </View>
  );
}

/** The rooms with a bed free on every night of a stay, those at its price and with enough beds first. */
export function RoomPicker(props: RoomPickerProps) {
  const { id, pgId, checkIn, checkOut } = props.booking;
  const query = useRoomFitsQuery(
    { params: { id: pgId }, query: { bookingId: id, checkIn, checkOut: checkOut ?? undefined } },
    { refetchOnMountOrArgChange: true },
  );
  return <QueryView query={query}>{({ items }) => <RoomList {...props} rooms={items} />}</QueryView>;
}
