import { messageOf } from '@pg-booking/client';
import { laterOf } from '@pg-booking/shared/rules/dates';
import { sumOf } from '@pg-booking/shared/rules/money';
import { roomsText } from '@pg-booking/shared/rules/stayText';
import type { Allocation } from '@pg-booking/shared/schemas/beds';
import { useState } from 'react';
import type { StaySheetProps } from '@/components/booking/stay/stayProps';
import { Button, ChipGroup, Notice, Sheet, toast } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useApproveBookingMutation } from '@/store/bookingsApi';
import { useOwnerPgQuery } from '@/store/pgsApi';
import { RoomPicker } from '../RoomPicker';

export function ApproveSheet({ booking, onClose }: StaySheetProps) {
  const { id, pgId, beds, checkIn, today } = booking;
  const [rooms, setRooms] = useState<Allocation[]>([]);
  const [wardenId, setWardenId] = useState<string>();
  const wardens = useOwnerPgQuery({ params: { id: pgId } }).data?.wardens ?? [];
  const [approve, { isLoading, error }] = useApproveBookingMutation();
  const isOffline = useIsOffline();

  async function save() {
    const { data } = await approve({ params: { id }, body: { rooms, wardenId } });
    if (!data) return;
    toast.success(`Approved into ${roomsText(data.rooms)}`);
    onClose();
  }

  const footer = (
    <>
      {error ? <Notice tone="danger" message={messageOf(error)} /> : null}
      <Button
        label="Confirm booking"
        busy={isLoading}
        disabled={isOffline || sumOf(rooms, (room) => room.beds) !== beds}
        onPress={save}
      />
    </>
  );

  return (
    <Sheet open onClose={onClose} title="Assign a room" footer={footer}>
      <RoomPicker
        booking={{ ...booking, checkIn: laterOf(checkIn, today) }}
        value={rooms}
        onChange={setRooms}
      />
      {wardens.length > 0 && (
        <ChipGroup
          label="Warden"
          options={wardens.map((warden) => ({ value: warden.id, label: warden.name }))}
          value={wardenId ?? wardens[0]?.id}
          onChange={setWardenId}
        />
      )}
    </Sheet>
  );
}
