import { zodResolver } from '@hookform/resolvers/zod';
import { nameField } from '@pg-booking/shared/schemas/accounts';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { NAME_INPUT } from '@/components/account/inputs';
import { FormField, SaveFooter, Sheet } from '@/components/ui';
import { useUpdateMeMutation } from '@/store/accountsApi';
import { submitTo } from '@/utils/submitTo';

const nameForm = z.object({ name: nameField });

interface NameSheetProps {
  open: boolean;
  onClose: () => void;
  onSaved: () => void;
}

/** An account can be made without a name, but an owner needs one to answer a request. */
export function NameSheet({ open, onClose, onSaved }: NameSheetProps) {
  const [updateMe] = useUpdateMeMutation();
  const form = useForm({ resolver: zodResolver(nameForm), defaultValues: { name: '' } });
  const save = submitTo(form, (body) => updateMe({ body }).unwrap().then(onSaved));
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title="Who is staying?"
      footer={<SaveFooter control={form.control} label="Save and send" onPress={save} />}
    >
      <FormField
        control={form.control}
        name="name"
        {...NAME_INPUT}
        hint="The owner sees this with your request."
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
