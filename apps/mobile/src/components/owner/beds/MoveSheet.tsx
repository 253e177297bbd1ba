import { messageOf } from '@pg-booking/client';
import { sumOf } from '@pg-booking/shared/rules/money';
import { roomsText } from '@pg-booking/shared/rules/stayText';
import type { Allocation } from '@pg-booking/shared/schemas/beds';
import { useState } from 'react';
import { Button, Notice, QueryView, Sheet, Text, toast } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useMoveGuestMutation } from '@/store/bedsApi';
import { useBookingQuery } from '@/store/bookingsApi';
import { RoomPicker } from '../RoomPicker';

export function MoveSheet({ booking: { id }, onClose }: { booking: { id: string }; onClose: () => void }) {
  const params = { id };
  const query = useBookingQuery({ params });
  const [moveGuest, { isLoading, error }] = useMoveGuestMutation();
  const [rooms, setRooms] = useState<Allocation[]>([]);
  const isOffline = useIsOffline();

  async function move() {
    const { data } = await moveGuest({ params, body: { rooms } });
    if (!data) return;
    toast.success(`Now in ${roomsText(data.rooms)}.`);
    onClose();
  }

  const footer = (
    <>
      {error ? <Notice tone="danger" message={messageOf(error)} /> : null}
      <Button
        label="Move guest"
        busy={isLoading}
        disabled={isOffline || sumOf(rooms, (part) => part.beds) !== query.currentData?.beds}
        onPress={move}
      />
    </>
  );

  return (
    <Sheet open onClose={onClose} title="Move to another room" footer={footer}>
      <Text variant="small" tone="muted">
        The price stays the same. A guest who uses the app is told.
      </Text>
      <QueryView query={query}>
        {(booking) => <RoomPicker booking={booking} value={rooms} onChange={setRooms} />}
      </QueryView>
    </Sheet>
  );
}
