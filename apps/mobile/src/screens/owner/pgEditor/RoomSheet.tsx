import { zodResolver } from '@hookform/resolvers/zod';
import { plural } from '@pg-booking/shared/rules/text';
import type { NewRoom, OwnedRoom } from '@pg-booking/shared/schemas/beds';
import { sharingLabel } from '@pg-booking/shared/schemas/kinds';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Checkbox, ChipGroup, FormField, FormRupeeField, FormSheet, FormStepper } from '@/components/ui';
import { useAddRoomsMutation, useArchiveRoomMutation, useEditRoomMutation } from '@/store/bedsApi';
import type { RecordSheetProps } from './RecordList';
import { RemoveButton } from './RemoveButton';
import { numbersIn, roomSchema, roomsLike, valuesOf } from './roomForm';

const SHARINGS = [1, 2, 3, 4, 5, 6].map((value) => ({ value, label: sharingLabel(value) }));
const EDITED = { shouldDirty: true };

function numbersHint(numbers: string[]) {
  if (numbers.length < 2) return 'One room, a range or a list: 101-110, G01';
  return `${numbers.length} rooms, from ${numbers[0]} to ${numbers.at(-1)}`;
}

export function RoomSheet({ pg, record: room, onClose }: RecordSheetProps<OwnedRoom>) {
  const form = useForm({ resolver: zodResolver(roomSchema(pg, room)), defaultValues: valuesOf(room) });
  const { control, setValue } = form;
  const [number, sharing] = useWatch({ control, name: ['number', 'sharing'] });
  const [addRooms] = useAddRoomsMutation();
  const [editRoom] = useEditRoomMutation();
  const [archiveRoom] = useArchiveRoomMutation();
  // Fixed at opening, so that a retry after a failure part-way means the same rooms.
  const [twins] = useState(room ? roomsLike(room, pg) : []);
  const [repricesTwins, setRepricesTwins] = useState(false);
  const numbers = numbersIn(number);
  const pathTo = ({ id }: OwnedRoom) => ({ id: pg.id, roomId: id });

  async function save({ body, idempotencyKey }: { body: NewRoom; idempotencyKey: string }) {
    if (!room) {
      const rooms = numbers.map((each) => ({ ...body, number: each }));
      await addRooms({ params: { id: pg.id }, body: { rooms }, idempotencyKey }).unwrap();
      return `${plural(rooms.length, 'room')} added`;
    }
    await editRoom({ params: pathTo(room), body }).unwrap();
    const repriced = repricesTwins ? twins : [];
    const prices = { monthlyRent: body.monthlyRent, dayRate: body.dayRate };
    for (const twin of repriced) await editRoom({ params: pathTo(twin), body: prices }).unwrap();
    return `${plural(repriced.length + 1, 'room')} saved`;
  }

  function chooseSharing(chosen: number) {
    setValue('sharing', chosen, EDITED);
    setValue('beds', chosen, EDITED);
  }

  return (
    <FormSheet
      form={form}
      title={room ? `Room ${room.number}` : 'Add rooms'}
      submitLabel={room ? 'Save room' : `Add ${plural(numbers.length || 1, 'room')}`}
      save={save}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="number"
        label={room ? 'Room number' : 'Room numbers'}
        autoCapitalize="characters"
        hint={room ? undefined : numbersHint(numbers)}
      />
      <ChipGroup label="Sharing type" options={SHARINGS} value={sharing} onChange={chooseSharing} />
      <FormStepper control={control} name="beds" label="Beds" hint="In each room" min={1} max={sharing} />
      <FormRupeeField
        control={control}
        name="monthlyRent"
        label="Monthly rent for one bed"
        hint={
          pg.allowsMonth
            ? room && 'Current residents keep their rent.'
            : 'Only needed if you take monthly stays.'
        }
      />
      <FormRupeeField
        control={control}
        name="dayRate"
        label="Day rate for one bed"
        hint={pg.allowsDay ? undefined : 'Only needed if you take day stays.'}
      />
      {twins.length > 0 && (
        <Checkbox
          label={`Use these prices for ${plural(twins.length, 'other room')} like it`}
          value={repricesTwins}
          onChange={setRepricesTwins}
        />
      )}
      <FormField
        control={control}
        name="label"
        label="Label (optional)"
        hint="Such as: AC. Seekers see it beside the price."
      />
      {room && (
        <RemoveButton
          label="Remove room"
          question={`Remove room ${room.number}?`}
          consequence="Past stays in it are kept."
          remove={() => archiveRoom({ params: pathTo(room) })}
          onRemoved={onClose}
        />
      )}
    </FormSheet>
  );
}
