import { zodResolver } from '@hookform/resolvers/zod';
import { nameField } from '@pg-booking/shared/schemas/accounts';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, FormError, FormField, Sheet } from '@/components/ui';
import { useUpdateMeMutation } from '@/store/accountsApi';
import { showServerError } from '@/utils/showServerError';

const nameForm = z.object({ name: nameField });

interface NameSheetProps {
  open: boolean;
  onClose: () => void;
  onSaved: () => void;
}

/** An account can be made without a name, but an owner needs one to answer a request. */
export function NameSheet({ open, onClose, onSaved }: NameSheetProps) {
  const [updateMe, { isLoading }] = useUpdateMeMutation();
  const form = useForm({ resolver: zodResolver(nameForm), defaultValues: { name: '' } });
  const save = form.handleSubmit(async (body) => {
    try {
      await updateMe({ body }).unwrap();
      onSaved();
    } catch (error) {
      showServerError(form, error);
    }
  });
  return (
    <Sheet open={open} onClose={onClose} title="Who is staying?">
      <FormField
        control={form.control}
        name="name"
        label="Your name"
        hint="The owner sees this with your request."
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormError control={form.control} />
      <Button label="Save and send" busy={isLoading} onPress={save} />
    </Sheet>
  );
}
