import { messageOf } from '@pg-booking/client';
import { sumOf } from '@pg-booking/shared/rules/money';
import { roomsText } from '@pg-booking/shared/rules/stayText';
import type { Allocation } from '@pg-booking/shared/schemas/beds';
import { useState } from 'react';
import { Button, Notice, QueryView, Text, toast } from '@/components/ui';
import { useMoveGuestMutation } from '@/store/bedsApi';
import { useBookingQuery } from '@/store/bookingsApi';
import { RoomPicker } from '../RoomPicker';

export function MoveForm({ bookingId, onDone }: { bookingId: string; onDone: () => void }) {
  const params = { id: bookingId };
  const query = useBookingQuery({ params });
  const [moveGuest, { isLoading, error }] = useMoveGuestMutation();
  const [rooms, setRooms] = useState<Allocation[]>([]);

  async function move() {
    const { data } = await moveGuest({ params, body: { rooms } });
    if (!data) return;
    toast.success(`Now in ${roomsText(data.rooms)}.`);
    onDone();
  }

  return (
    <>
      <Text variant="small" tone="muted">
        The price stays the same. A guest who uses the app is told.
      </Text>
      <QueryView query={query}>
        {(booking) => (
          <>
            <RoomPicker booking={booking} value={rooms} onChange={setRooms} />
            {error ? <Notice tone="danger" message={messageOf(error)} /> : null}
            <Button
              label="Move guest"
              busy={isLoading}
              disabled={sumOf(rooms, (part) => part.beds) !== booking.beds}
              onPress={move}
            />
          </>
        )}
      </QueryView>
    </>
  );
}
