import { zodResolver } from '@hookform/resolvers/zod';
import { addDays } from '@pg-booking/shared/rules/dates';
import { newBlock, type GridRoom } from '@pg-booking/shared/schemas/residents';
import { Controller, useForm } from 'react-hook-form';
import { Button, FormDateField, FormError, FormField, Stepper } from '@/components/ui';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useToday } from '@/hooks/useToday';
import { useBlockBedsMutation } from '@/store/bedsApi';
import { showServerError } from '@/utils/showServerError';

export function BlockForm({ pgId, room, onDone }: { pgId: string; room: GridRoom; onDone: () => void }) {
  const today = useToday();
  const [blockBeds, { isLoading }] = useBlockBedsMutation();
  const { idempotencyKey } = useIdempotencyKey();
  const form = useForm({
    resolver: zodResolver(newBlock),
    defaultValues: { roomId: room.id, beds: 1, reason: 'Repairs', startsOn: today },
  });
  const { control } = form;
  const save = form.handleSubmit(async (body) => {
    try {
      await blockBeds({ params: { id: pgId }, body, idempotencyKey }).unwrap();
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
      />
      <FormError control={control} />
      <Button label="Block beds" busy={isLoading} onPress={save} />
      <Button variant="link" label="Back to the room" onPress={onDone} />
    </>
  );
}
