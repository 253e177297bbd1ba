import { zodResolver } from '@hookform/resolvers/zod';
import { wardenFields, type OwnerPg, type Warden } from '@pg-booking/shared/schemas/pgs';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button, ChipGroup, FormError, FormField, useConfirm } from '@/components/ui';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useAddWardenMutation, useRemoveWardenMutation, useUpdateWardenMutation } from '@/store/pgsApi';
import { showServerError } from '@/utils/showServerError';

export function WardenForm({ pg, warden, onDone }: { pg: OwnerPg; warden?: Warden; onDone: () => void }) {
  const form = useForm({
    resolver: zodResolver(wardenFields),
    defaultValues: warden ?? { name: '', phone: '' },
  });
  const [addWarden] = useAddWardenMutation();
  const [updateWarden] = useUpdateWardenMutation();
  const [removeWarden, removing] = useRemoveWardenMutation();
  const [replacementId, setReplacementId] = useState<string>();
  const { idempotencyKey } = useIdempotencyKey();
  const confirm = useConfirm();
  const others = pg.wardens
    .filter(({ id }) => id !== warden?.id)
    .map(({ id, name }) => ({ value: id, label: name }));
  const finish = (saving: { unwrap: () => Promise<unknown> }) =>
    saving.unwrap().then(onDone, (error: unknown) => showServerError(form, error));

  const submit = form.handleSubmit((body) =>
    finish(
      warden
        ? updateWarden({ params: { id: pg.id, wardenId: warden.id }, body })
        : addWarden({ params: { id: pg.id }, body, idempotencyKey }),
    ),
  );

  async function remove({ id: wardenId, name }: Warden) {
    if (!(await confirm({ title: `Remove ${name}?`, confirmLabel: 'Remove', danger: true }))) return;
    await finish(removeWarden({ params: { id: pg.id, wardenId }, body: { replacementId } }));
  }

  return (
    <>
      <FormField control={form.control} name="name" label="Warden’s name" autoCapitalize="words" />
      <FormField control={form.control} name="phone" label="Warden’s phone" inputMode="tel" />
      <FormError control={form.control} />
      <Button label="Save warden" busy={form.formState.isSubmitting} onPress={submit} />
      {warden && others.length > 0 && (
        <ChipGroup
          label="If this warden leaves, who takes over?"
          options={others}
          value={replacementId}
          onChange={setReplacementId}
        />
      )}
      {warden && (
        <Button
          variant="danger"
          label="Remove warden"
          busy={removing.isLoading}
          onPress={() => remove(warden)}
        />
      )}
    </>
  );
}
