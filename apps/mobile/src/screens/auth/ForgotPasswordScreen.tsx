import { zodResolver } from '@hookform/resolvers/zod';
import { formatPhone } from '@pg-booking/shared/rules/phone';
import { accountsRoutes } from '@pg-booking/shared/schemas/accounts';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { CODE_INPUT, PHONE_INPUT } from '@/components/account/inputs';
import { NewPasswordField } from '@/components/account/NewPasswordField';
import { ResendCode } from '@/components/account/ResendCode';
import { Button, FormError, FormField, Screen, toast } from '@/components/ui';
import { useCodeSending, type CodeSending } from '@/hooks/useCodeSending';
import { tokens } from '@/services/tokens';
import { useResetPasswordMutation } from '@/store/accountsApi';
import { submitTo } from '@/utils/submitTo';
import { AuthHeading } from './AuthHeading';

const newPasswordSchema = accountsRoutes.resetPassword.body.omit({ phone: true });

function NewPasswordStep({ sending, onBack }: { sending: CodeSending; onBack: () => void }) {
  const [resetPassword] = useResetPasswordMutation();
  const form = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { code: '', password: '' },
  });
  const submit = submitTo(form, async (values) => {
    await tokens.set(await resetPassword({ body: { ...values, phone: sending.phone } }).unwrap());
    toast.success('Password changed');
  });

  return (
    <Screen
      onBack={onBack}
      footer={
        <Button variant="ink" label="Save password" busy={form.formState.isSubmitting} onPress={submit} />
      }
    >
      <AuthHeading
        title="Choose a new password"
        message={`Enter the code we sent to ${formatPhone(sending.phone)}. Your other devices will be signed out.`}
      />
      <FormField control={form.control} name="code" {...CODE_INPUT} autoFocus />
      <NewPasswordField control={form.control} name="password" label="New password" />
      <FormError control={form.control} />
      <ResendCode sending={sending} />
    </Screen>
  );
}

export function ForgotPasswordScreen() {
  const sending = useCodeSending();
  const [isSent, setSent] = useState(false);
  const form = useForm({ resolver: zodResolver(accountsRoutes.sendCode.body), defaultValues: { phone: '' } });
  const submit = submitTo(form, ({ phone }) => sending.send(phone).then(() => setSent(true)));

  if (isSent) return <NewPasswordStep sending={sending} onBack={() => setSent(false)} />;
  return (
    <Screen footer={<Button variant="ink" label="Send code" busy={sending.isSending} onPress={submit} />}>
      <AuthHeading
        title="Forgot your password?"
        message="We will text you a code, so that you can choose a new one."
      />
      <FormField control={form.control} name="phone" {...PHONE_INPUT} onSubmitEditing={submit} />
      <FormError control={form.control} />
    </Screen>
  );
}
