import { zodResolver } from '@hookform/resolvers/zod';
import { toApiError } from '@pg-booking/client';
import { CODE_LIFETIME_MINUTES } from '@pg-booking/shared/rules/codes';
import { formatPhone } from '@pg-booking/shared/rules/phone';
import { accountsRoutes } from '@pg-booking/shared/schemas/accounts';
import { useForm } from 'react-hook-form';
import { CODE_INPUT } from '@/components/account/inputs';
import { ResendCode } from '@/components/account/ResendCode';
import { Button, FormError, FormField, Screen } from '@/components/ui';
import type { CodeSending } from '@/hooks/useCodeSending';
import { tokens } from '@/services/tokens';
import { useVerifyCodeMutation } from '@/store/accountsApi';
import { submitTo } from '@/utils/submitTo';
import { AuthHeading } from '../AuthHeading';

const schema = accountsRoutes.verifyCode.body.pick({ code: true });

interface CodeStepProps {
  sending: CodeSending;
  onBack: () => void;
  /** The code is right, but the number has no account yet. */
  onNewNumber: (code: string) => void;
}

export function CodeStep({ sending, onBack, onNewNumber }: CodeStepProps) {
  const [verifyCode] = useVerifyCodeMutation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { code: '' } });
  const submit = submitTo(form, async ({ code }) => {
    const { data, error } = await verifyCode({ body: { phone: sending.phone, code } });
    if (data) return tokens.set(data);
    if (toApiError(error).code !== 'profile_required') throw error;
    onNewNumber(code);
  });

  return (
    <Screen
      onBack={onBack}
      footer={<Button variant="ink" label="Continue" busy={form.formState.isSubmitting} onPress={submit} />}
    >
      <AuthHeading
        title="Enter your code"
        message={`We sent it to ${formatPhone(sending.phone)}. It works for ${CODE_LIFETIME_MINUTES} minutes.`}
      />
      <FormField control={form.control} name="code" {...CODE_INPUT} autoFocus onSubmitEditing={submit} />
      <FormError control={form.control} />
      <ResendCode sending={sending} />
    </Screen>
  );
}
