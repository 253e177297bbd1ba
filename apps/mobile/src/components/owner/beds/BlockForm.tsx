import { zodResolver } from '@hookform/resolvers/zod';
import { addDays } from '@pg-booking/shared/rules/dates';
import { plural } from '@pg-booking/shared/rules/text';
import { newBlock, type GridRoom } from '@pg-booking/shared/schemas/residents';
import { Controller, useForm } from 'react-hook-form';
import { Button, FormDateField, FormError, FormField, Stepper, toast } from '@/components/ui';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useToday } from '@/hooks/useToday';
import { useBlockBedsMutation } from '@/store/bedsApi';
import { orBlank } from '@/utils/orBlank';
import { showServerError } from '@/utils/showServerError';

const blockForm = newBlock.extend({ endsOn: orBlank(newBlock.shape.endsOn) });

export function BlockForm({ pgId, room, onDone }: { pgId: string; room: GridRoom; onDone: () => void }) {
  const today = useToday();
  const [blockBeds, { isLoading }] = useBlockBedsMutation();
  const { idempotencyKey } = useIdempotencyKey();
  const form = useForm({
    resolver: zodResolver(blockForm),
    defaultValues: { roomId: room.id, beds: 1, reason: 'Repairs', startsOn: today },
  });
  const { control } = form;
  const save = form.handleSubmit(async (body) => {
    try {
      await blockBeds({ params: { id: pgId }, body, idempotencyKey }).unwrap();
      toast.success(`${plural(body.beds, 'bed')} blocked in room ${room.number}.`);
      onDone();
    } catch (error) {
      showServerError(form, error);
    }
  });
  return (
    <>
      <Controller
        control={control}
        name="beds"
        render={({ field }) => (
          <Stepper
            label="Beds"
            hint="Seekers cannot book these"
            min={1}
            max={room.beds}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormField control={control} name="reason" label="Reason" />
      <FormDateField control={control} name="startsOn" label="Blocked from" min={today} />
      <FormDateField
        control={control}
        name="endsOn"
        label="Usable again on (optional)"
        min={addDays(today, 1)}
        optional
      />
      <FormError control={control} />
      <Button label="Block beds" busy={isLoading} onPress={save} />
    </>
  );
}
