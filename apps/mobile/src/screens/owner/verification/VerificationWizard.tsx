import { zodResolver } from '@hookform/resolvers/zod';
import type { Verification } from '@pg-booking/shared/schemas/verification';
import { useState, type ComponentType } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Body, Button, Footer, FormError, Notice, Progress, Text, toast } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSendVerificationMutation } from '@/store/verificationApi';
import { showServerError } from '@/utils/showServerError';
import { DocumentsStep } from './DocumentsStep';
import { bodyOf, valuesOf, wizardSchema, type StepProps, type WizardValues } from './form';
import { NameStep } from './NameStep';
import { NeedsStep } from './NeedsStep';
import { SummaryStep } from './SummaryStep';

interface Step {
  title: string;
  Content: ComponentType<StepProps>;
  fields: (keyof WizardValues)[];
}

const STEPS: Step[] = [
  { title: 'What you need', Content: NeedsStep, fields: [] },
  { title: 'Your name', Content: NameStep, fields: ['legalName'] },
  { title: 'Your documents', Content: DocumentsStep, fields: ['id', 'address'] },
  { title: 'Check and send', Content: SummaryStep, fields: ['noBrokerage'] },
];

export function VerificationWizard({
  verification,
  onSent,
}: {
  verification: Verification;
  onSent: () => void;
}) {
  const [position, setPosition] = useState(verification.status === 'notSent' ? 0 : 1);
  const form = useForm({
    resolver: zodResolver(wizardSchema),
    defaultValues: valuesOf(verification),
    mode: 'onChange',
  });
  const [sendVerification] = useSendVerificationMutation();
  const isOffline = useIsOffline();
  const { isDirty, isSubmitting } = form.formState;
  useLeaveGuard(isDirty);

  const send = form.handleSubmit(async (values) => {
    try {
      await sendVerification({ body: bodyOf(values) }).unwrap();
      toast.success('Documents sent');
      onSent();
    } catch (error) {
      showServerError(form, error);
    }
  });

  const { title, Content, fields } = STEPS[position]!;
  async function next() {
    if (await form.trigger(fields)) setPosition(position + 1);
  }

  return (
    <>
      <View className="px-6 pb-3">
        <Progress label={`Step ${position + 1} of ${STEPS.length}`} value={position + 1} max={STEPS.length} />
      </View>
      <Body key={position}>
        <Text variant="heading">{title}</Text>
        {verification.reason ? (
          <Notice tone="caution" title="Changes needed" message={verification.reason} />
        ) : null}
        <Content control={form.control} />
      </Body>
      <Footer>
        <FormError control={form.control} />
        <View className="flex-row gap-3">
          {position > 0 && (
            <Button
              variant="outline"
              label="Back"
              accessibilityLabel="Back a step"
              onPress={() => setPosition(position - 1)}
            />
          )}
          {position < STEPS.length - 1 ? (
            <Button className="flex-1" label="Next" onPress={next} />
          ) : (
            <Button
              className="flex-1"
              label="Send documents"
              busy={isSubmitting}
              disabled={isOffline}
              onPress={send}
            />
          )}
        </View>
      </Footer>
    </>
  );
}
