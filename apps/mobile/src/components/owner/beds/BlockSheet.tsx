import { zodResolver } from '@hookform/resolvers/zod';
import { addDays } from '@pg-booking/shared/rules/dates';
import { plural } from '@pg-booking/shared/rules/text';
import { newBlock, type GridRoom } from '@pg-booking/shared/schemas/residents';
import { useForm } from 'react-hook-form';
import { FormDateField, FormField, FormSheet, FormStepper } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useBlockBedsMutation } from '@/store/bedsApi';
import { orBlank } from '@/utils/orBlank';

const blockForm = newBlock.extend({ endsOn: orBlank(newBlock.shape.endsOn) });

export function BlockSheet({ pgId, room, onClose }: { pgId: string; room: GridRoom; onClose: () => void }) {
  const today = useToday();
  const [blockBeds] = useBlockBedsMutation();
  const form = useForm({
    resolver: zodResolver(blockForm),
    defaultValues: { roomId: room.id, beds: 1, reason: 'Repairs', startsOn: today },
  });
  const { control } = form;
  return (
    <FormSheet
      title={`Block beds in room ${room.number}`}
      submitLabel="Block beds"
      form={form}
      onClose={onClose}
      save={async (request) => {
        await blockBeds({ params: { id: pgId }, ...request }).unwrap();
        return `${plural(request.body.beds, 'bed')} blocked in room ${room.number}.`;
      }}
    >
      <FormStepper
        control={control}
        name="beds"
        label="Beds"
        hint="Seekers cannot book these"
        min={1}
        max={room.beds}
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
    </FormSheet>
  );
}
