import { zodResolver } from '@hookform/resolvers/zod';
import { accountsRoutes } from '@pg-booking/shared/schemas/accounts';
import { useForm } from 'react-hook-form';
import { KNOWN_PASSWORD_INPUT } from '@/components/account/inputs';
import { NewPasswordField } from '@/components/account/NewPasswordField';
import { FormField, SaveFooter, Screen, Text, toast } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useChangePasswordMutation } from '@/store/accountsApi';
import { submitTo } from '@/utils/submitTo';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    resolver: zodResolver(accountsRoutes.changePassword.body),
    defaultValues: { currentPassword: '', password: '' },
  });
  const submit = submitTo(form, async (body) => {
    await changePassword({ body }).unwrap();
    toast.success('Password changed');
    navigation.goBack();
  });

  return (
    <Screen
      title="Change password"
      footer={<SaveFooter control={form.control} label="Save password" onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="currentPassword"
        {...KNOWN_PASSWORD_INPUT}
        label="Current password"
      />
      <NewPasswordField control={form.control} name="password" label="New password" />
      <Text variant="small" tone="muted">
        Your other devices will be signed out.
      </Text>
    </Screen>
  );
}
