import { zodResolver } from '@hookform/resolvers/zod';
import { parseRoomNumbers } from '@pg-booking/shared/rules/roomNumbers';
import { plural } from '@pg-booking/shared/rules/text';
import { MAX_ROOMS_AT_ONCE, newRoom, type OwnedRoom } from '@pg-booking/shared/schemas/beds';
import { rupeesField, textField } from '@pg-booking/shared/schemas/fields';
import { sharingLabel } from '@pg-booking/shared/schemas/kinds';
import type { OwnerPg } from '@pg-booking/shared/schemas/pgs';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  Button,
  ChipGroup,
  FormError,
  FormField,
  FormRupeeField,
  Stepper,
  useConfirm,
} from '@/components/ui';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useAddRoomsMutation, useArchiveRoomMutation, useEditRoomMutation } from '@/store/bedsApi';
import { showServerError } from '@/utils/showServerError';

const SHARINGS = [1, 2, 3, 4, 5, 6].map((value) => ({ value, label: sharingLabel(value) }));
const BLANK = { number: '', label: '', sharing: 2, beds: 2, monthlyRent: 0, dayRate: 0 };

const numbersIn = (text: string) => parseRoomNumbers(text, MAX_ROOMS_AT_ONCE) ?? [];

const priceField = (label: string, isNeeded: boolean) =>
  z
    .unknown()
    .transform((price) => price ?? 0)
    .pipe(rupeesField(label, isNeeded ? 1 : 0));

const schemaFor = (pg: OwnerPg, isNew: boolean) =>
  z.object({
    ...newRoom.shape,
    number: isNew
      ? textField('Room number').refine(
          (text) => numbersIn(text).length > 0,
          `Add from 1 to ${MAX_ROOMS_AT_ONCE} rooms at a time.`,
        )
      : newRoom.shape.number,
    monthlyRent: priceField('Monthly rent', pg.allowsMonth),
    dayRate: priceField('Day rate', pg.allowsDay),
  });

function numbersHint(numbers: string[]) {
  if (numbers.length < 2) return 'One room, a range or a list: 101-110, G01';
  return `${numbers.length} rooms, from ${numbers[0]} to ${numbers.at(-1)}`;
}

export function RoomForm({ pg, room, onDone }: { pg: OwnerPg; room?: OwnedRoom; onDone: () => void }) {
  const saved = room ?? BLANK;
  const form = useForm({
    resolver: zodResolver(schemaFor(pg, !room)),
    defaultValues: { ...saved, monthlyRent: saved.monthlyRent || null, dayRate: saved.dayRate || null },
  });
  const { control, setValue } = form;
  const [number, sharing, beds] = useWatch({ control, name: ['number', 'sharing', 'beds'] });
  const [addRooms] = useAddRoomsMutation();
  const [editRoom] = useEditRoomMutation();
  const [archiveRoom, archiving] = useArchiveRoomMutation();
  const { idempotencyKey } = useIdempotencyKey();
  const confirm = useConfirm();
  const numbers = numbersIn(number);
  const finish = (saving: { unwrap: () => Promise<unknown> }) =>
    saving.unwrap().then(onDone, (error: unknown) => showServerError(form, error));

  const submit = form.handleSubmit((body) =>
    finish(
      room
        ? editRoom({ params: { id: pg.id, roomId: room.id }, body })
        : addRooms({
            params: { id: pg.id },
            body: { rooms: numbers.map((each) => ({ ...body, number: each })) },
            idempotencyKey,
          }),
    ),
  );

  async function remove({ id: roomId, number: name }: OwnedRoom) {
    if (
      !(await confirm({
        title: `Remove room ${name}?`,
        message: 'Past stays in it are kept.',
        confirmLabel: 'Remove',
        danger: true,
      }))
    )
      return;
    await finish(archiveRoom({ params: { id: pg.id, roomId } }));
  }

  function chooseSharing(chosen: number) {
    setValue('sharing', chosen);
    setValue('beds', chosen);
  }

  return (
    <>
      <FormField
        control={control}
        name="number"
        label={room ? 'Room number' : 'Room numbers'}
        autoCapitalize="characters"
        hint={room ? undefined : numbersHint(numbers)}
      />
      <ChipGroup label="Sharing type" options={SHARINGS} value={sharing} onChange={chooseSharing} />
      <Stepper
        label="Beds"
        hint="In each room"
        min={1}
        max={sharing}
        value={beds}
        onChange={(count) => setValue('beds', count)}
      />
      <FormRupeeField
        control={control}
        name="monthlyRent"
        label="Monthly rent for one bed"
        hint={pg.allowsMonth ? undefined : 'Only needed if you take monthly stays.'}
      />
      <FormRupeeField
        control={control}
        name="dayRate"
        label="Day rate for one bed"
        hint={pg.allowsDay ? undefined : 'Only needed if you take day stays.'}
      />
      <FormField control={control} name="label" label="Label (optional)" placeholder="AC" />
      <FormError control={control} />
      <Button
        label={room ? 'Save room' : `Add ${plural(numbers.length || 1, 'room')}`}
        busy={form.formState.isSubmitting}
        onPress={submit}
      />
      {room && (
        <Button
          variant="danger"
          label="Remove room"
          busy={archiving.isLoading}
          onPress={() => remove(room)}
        />
      )}
    </>
  );
}
