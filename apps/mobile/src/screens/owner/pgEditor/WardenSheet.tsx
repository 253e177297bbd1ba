import { zodResolver } from '@hookform/resolvers/zod';
import { formatPhone } from '@pg-booking/shared/rules/phone';
import { wardenFields, type Warden } from '@pg-booking/shared/schemas/pgs';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ChipGroup, FormField, FormSheet } from '@/components/ui';
import { useAddWardenMutation, useRemoveWardenMutation, useUpdateWardenMutation } from '@/store/pgsApi';
import type { RecordSheetProps } from './RecordList';
import { RemoveButton } from './RemoveButton';

function Removal({ pg, record: warden, onClose }: Required<RecordSheetProps<Warden>>) {
  const [removeWarden] = useRemoveWardenMutation();
  const [replacementId, setReplacementId] = useState<string>();
  const others = pg.wardens
    .filter(({ id }) => id !== warden.id)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      {others.length > 0 && (
        <ChipGroup
          label="If this warden leaves, who takes over?"
          options={others}
          value={replacementId}
          onChange={setReplacementId}
        />
      )}
      <RemoveButton
        label="Remove warden"
        question={`Remove ${warden.name}?`}
        remove={() => removeWarden({ params: { id: pg.id, wardenId: warden.id }, body: { replacementId } })}
        onRemoved={onClose}
      />
    </>
  );
}

export function WardenSheet({ pg, record: warden, onClose }: RecordSheetProps<Warden>) {
  const form = useForm({
    resolver: zodResolver(wardenFields),
    defaultValues: { name: warden?.name ?? '', phone: warden ? formatPhone(warden.phone) : '' },
  });
  const [addWarden] = useAddWardenMutation();
  const [updateWarden] = useUpdateWardenMutation();
  return (
    <FormSheet
      form={form}
      title={warden ? 'Edit warden' : 'Add a warden'}
      submitLabel="Save warden"
      save={async (request) => {
        await (
          warden
            ? updateWarden({ params: { id: pg.id, wardenId: warden.id }, body: request.body })
            : addWarden({ params: { id: pg.id }, ...request })
        ).unwrap();
        return 'Warden saved';
      }}
      onClose={onClose}
    >
      <FormField control={form.control} name="name" label="Warden’s name" autoCapitalize="words" />
      <FormField control={form.control} name="phone" label="Warden’s phone" inputMode="tel" />
      {warden && <Removal pg={pg} record={warden} onClose={onClose} />}
    </FormSheet>
  );
}
