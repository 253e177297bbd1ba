import { zodResolver } from '@hookform/resolvers/zod';
import { accountsRoutes } from '@pg-booking/shared/schemas/accounts';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { KNOWN_PASSWORD_INPUT, PHONE_INPUT } from '@/components/account/inputs';
import { Button, FormError, FormField, Icon, Screen, Text } from '@/components/ui';
import { tokens } from '@/services/tokens';
import { useLoginMutation } from '@/store/accountsApi';
import { submitTo } from '@/utils/submitTo';

const WITH_PASSWORD = accountsRoutes.login.body;
const WITH_CODE = WITH_PASSWORD.extend({ password: z.string() });

interface WelcomeStepProps {
  initialPhone: string;
  onSendCode: (phone: string) => Promise<void>;
}

export function WelcomeStep({ initialPhone, onSendCode }: WelcomeStepProps) {
  const navigation = useNavigation();
  const [usesPassword, setUsesPassword] = useState(false);
  const [login] = useLoginMutation();
  const form = useForm({
    resolver: zodResolver(usesPassword ? WITH_PASSWORD : WITH_CODE),
    defaultValues: { phone: initialPhone, password: '' },
  });
  const submit = submitTo(form, async (body) =>
    usesPassword ? tokens.set(await login({ body }).unwrap()) : onSendCode(body.phone),
  );

  function switchMethod() {
    form.clearErrors();
    setUsesPassword(!usesPassword);
  }

  return (
    <Screen>
      <View className="items-center gap-2">
        <View className="mb-2 h-16 w-16 items-center justify-center rounded-2xl bg-brand">
          <Icon name="bed-outline" size={32} tone="white" />
        </View>
        <Text variant="title" className="text-center">
          Welcome
        </Text>
        <Text tone="muted" className="text-center">
          Book straight from verified PG owners, or list a PG of your own.
        </Text>
      </View>
      <View className="gap-4">
        <FormField
          control={form.control}
          name="phone"
          {...PHONE_INPUT}
          hint={usesPassword ? undefined : 'New or returning, we text you a code.'}
          onSubmitEditing={usesPassword ? () => form.setFocus('password') : submit}
        />
        {usesPassword && (
          <FormField
            control={form.control}
            name="password"
            {...KNOWN_PASSWORD_INPUT}
            onSubmitEditing={submit}
          />
        )}
        <FormError control={form.control} />
        <Button
          variant="ink"
          label={usesPassword ? 'Sign in' : 'Send code'}
          busy={form.formState.isSubmitting}
          onPress={submit}
        />
        <View>
          <Button
            variant="link"
            label={usesPassword ? 'Get a code instead' : 'Use password instead'}
            onPress={switchMethod}
          />
          {usesPassword && (
            <Button
              variant="link"
              label="Forgot password?"
              onPress={() => navigation.navigate('ForgotPassword')}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}
