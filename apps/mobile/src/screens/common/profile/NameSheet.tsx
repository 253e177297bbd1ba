import { zodResolver } from '@hookform/resolvers/zod';
import { nameField } from '@pg-booking/shared/schemas/accounts';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { NAME_INPUT } from '@/components/account/inputs';
import { FormField, SaveFooter, Sheet } from '@/components/ui';
import { useUpdateMeMutation } from '@/store/accountsApi';
import { submitTo } from '@/utils/submitTo';

const schema = z.object({ name: nameField });

export function NameSheet({ name, open, onClose }: { name: string; open: boolean; onClose: () => void }) {
  const [updateMe] = useUpdateMeMutation();
  const form = useForm({ resolver: zodResolver(schema), values: { name } });
  const submit = submitTo(form, (body) => updateMe({ body }).unwrap().then(onClose));
  return (
    <Sheet
      open={open}
      isDirty={form.formState.isDirty}
      onClose={() => {
        form.reset();
        onClose();
      }}
      title="Change name"
      footer={<SaveFooter control={form.control} label="Save name" onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="name"
        {...NAME_INPUT}
        hint="Owners see it on your requests."
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
