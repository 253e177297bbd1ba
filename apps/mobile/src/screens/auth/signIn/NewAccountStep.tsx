import { zodResolver } from '@hookform/resolvers/zod';
import { accountsRoutes, newPasswordField, TERMS_VERSION } from '@pg-booking/shared/schemas/accounts';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { CODE_INPUT, NAME_INPUT } from '@/components/account/inputs';
import { NewPasswordField } from '@/components/account/NewPasswordField';
import { ResendCode } from '@/components/account/ResendCode';
import { Button, FormError, FormField, Screen, Text, useDiscardCheck } from '@/components/ui';
import type { CodeSending } from '@/hooks/useCodeSending';
import { openLegalPage } from '@/services/legal';
import { tokens } from '@/services/tokens';
import { useVerifyCodeMutation } from '@/store/accountsApi';
import { submitTo } from '@/utils/submitTo';
import { RoleChoice } from './RoleChoice';

const schema = accountsRoutes.verifyCode.body
  .pick({ code: true, name: true, role: true })
  .extend({ password: newPasswordField });

interface NewAccountStepProps {
  sending: CodeSending;
  code: string;
  onBack: () => void;
}

export function NewAccountStep({ sending, code, onBack }: NewAccountStepProps) {
  const [verifyCode] = useVerifyCodeMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code, name: '', role: 'seeker', password: '' },
  });
  const { control, formState } = form;
  const submit = submitTo(form, async (values) =>
    tokens.set(
      await verifyCode({ body: { ...values, phone: sending.phone, acceptedTerms: TERMS_VERSION } }).unwrap(),
    ),
  );
  // The code can expire while the form is filled in; a new one is then taken here, and nothing is retyped.
  const needsNewCode = formState.errors.code ?? formState.dirtyFields.code;
  const leave = useDiscardCheck(formState.isDirty, onBack);

  return (
    <Screen
      title="Create your account"
      onBack={leave}
      footer={
        <>
          <FormError control={control} />
          <Button
            variant="ink"
            label="Agree and create account"
            busy={formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      {needsNewCode && (
        <View>
          <FormField control={control} name="code" {...CODE_INPUT} autoFocus />
          <ResendCode sending={sending} />
        </View>
      )}
      <Controller
        control={control}
        name="role"
        render={({ field }) => <RoleChoice value={field.value} onChange={field.onChange} />}
      />
      <FormField control={control} name="name" {...NAME_INPUT} />
      <NewPasswordField control={control} name="password" label="Password" />
      <View className="items-start">
        <Text variant="small" tone="muted">
          By choosing Agree, you confirm that you are 18 or over, accept the terms, and consent to the use of
          your details as the privacy notice describes.
        </Text>
        <Button small variant="link" label="Read the privacy notice and terms" onPress={openLegalPage} />
      </View>
    </Screen>
  );
}
