import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_TEXT } from '@pg-booking/shared/rules/text';
import { feedbackRoutes } from '@pg-booking/shared/schemas/feedback';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormChips, FormField, SaveFooter, Screen, Text, toast } from '@/components/ui';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { ScreenProps } from '@/navigation/types';
import { useSendFeedbackMutation } from '@/store/accountsApi';
import { submitTo } from '@/utils/submitTo';

const schema = feedbackRoutes.sendFeedback.body.omit({ pgId: true });

const TARGETS = [
  { value: 'owner', label: 'The owner' },
  { value: 'support', label: 'Support' },
] as const;

const WHO_READS = {
  owner: 'Only the PG’s owner reads this, with your first name. It is not a public review.',
  support: 'Our support team reads this, with your name and number, so that they can call you back.',
};

export function FeedbackScreen({ route, navigation }: ScreenProps<'Feedback'>) {
  const pgId = route.params?.pgId;
  const [sendFeedback, { isSuccess: isSent }] = useSendFeedbackMutation();
  const { idempotencyKey } = useIdempotencyKey();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { target: TARGETS[pgId ? 0 : 1].value, text: '' },
  });
  const { control } = form;
  const { target = 'support', text } = useWatch({ control });
  useLeaveGuard(!isSent && Boolean(text?.trim()));
  useEffect(() => {
    if (isSent) navigation.goBack();
  }, [isSent, navigation]);

  const submit = submitTo(form, async (values) => {
    await sendFeedback({ body: { ...values, pgId }, idempotencyKey }).unwrap();
    toast.success(values.target === 'owner' ? 'Sent to the owner' : 'Sent to support');
  });

  return (
    <Screen
      title={pgId ? 'Send feedback' : 'Write to support'}
      footer={<SaveFooter control={control} label="Send" onPress={submit} />}
    >
      {pgId ? <FormChips control={control} name="target" label="Send to" options={[...TARGETS]} /> : null}
      <FormField control={control} name="text" label="Your message" multiline maxCharacters={MAX_TEXT} />
      <Text variant="small" tone="muted">
        {WHO_READS[target]}
      </Text>
    </Screen>
  );
}
