import { zodResolver } from '@hookform/resolvers/zod';
import { accountsRoutes } from '@pg-booking/shared/schemas/accounts';
import { useForm } from 'react-hook-form';
import { KNOWN_PASSWORD_INPUT } from '@/components/account/inputs';
import { FormField, Notice, SaveFooter, Screen, Text, toast } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { tokens } from '@/services/tokens';
import { useDeleteMeMutation } from '@/store/accountsApi';
import { submitTo } from '@/utils/submitTo';

const FOR_SEEKER =
  'Your pending requests close, and your reviews stay, from “Former resident”. If you owe money, that owner keeps your name and number until it is settled. A confirmed stay must end first.';
const FOR_OWNER =
  'Your PGs are hidden and their pending requests close. Residents keep their records of stays and payments. Every confirmed stay must end first.';

export function DeleteAccountScreen() {
  const { isOwner } = useSession();
  const [deleteMe] = useDeleteMeMutation();
  const form = useForm({
    resolver: zodResolver(accountsRoutes.deleteMe.body),
    defaultValues: { password: '' },
  });
  const submit = submitTo(form, async (body) => {
    await deleteMe({ body }).unwrap();
    await tokens.set(null);
    toast.success('Your account is deleted');
  });

  return (
    <Screen
      title="Delete account"
      footer={
        <SaveFooter control={form.control} variant="danger" label="Delete my account" onPress={submit} />
      }
    >
      <Notice
        tone="caution"
        title="This cannot be undone"
        message="Your number, name, photo and messages are erased. Signing up again starts afresh."
      />
      <Text tone="muted">{isOwner ? FOR_OWNER : FOR_SEEKER}</Text>
      <FormField control={form.control} name="password" {...KNOWN_PASSWORD_INPUT} />
    </Screen>
  );
}
