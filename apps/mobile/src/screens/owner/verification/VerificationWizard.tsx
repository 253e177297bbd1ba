import { zodResolver } from '@hookform/resolvers/zod';
import type { Verification } from '@pg-booking/shared/schemas/verification';
import { useState, type ComponentType } from 'react';
import { useForm } from 'react-hook-form';
import { StepProgress } from '@/components/owner/wizard/StepProgress';
import { WizardPage } from '@/components/owner/wizard/WizardPage';
import { Notice, toast } from '@/components/ui';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSendVerificationMutation } from '@/store/verificationApi';
import { submitTo } from '@/utils/submitTo';
import { DocumentsStep } from './DocumentsStep';
import { bodyOf, valuesOf, wizardSchema, type StepProps, type WizardValues } from './form';
import { NameStep } from './NameStep';
import { NeedsStep } from './NeedsStep';
import { SummaryStep } from './SummaryStep';

interface Step {
  title: string;
  hint: string;
  Content: ComponentType<StepProps>;
  fields: (keyof WizardValues)[];
}

const STEPS: Step[] = [
  {
    title: 'What you need',
    hint: 'Seekers find only verified owners. Keep these ready.',
    Content: NeedsStep,
    fields: [],
  },
  {
    title: 'Your name',
    hint: 'Seekers see it beside the Verified mark.',
    Content: NameStep,
    fields: ['legalName'],
  },
  {
    title: 'Your documents',
    hint: 'Lay each one flat in good light, with all four corners showing.',
    Content: DocumentsStep,
    fields: ['id', 'address'],
  },
  {
    title: 'Check and send',
    hint: 'You are told in the app when we have decided.',
    Content: SummaryStep,
    fields: [],
  },
];

export function VerificationWizard({
  verification,
  onSent,
}: {
  verification: Verification;
  onSent: () => void;
}) {
  const first = verification.status === 'notSent' ? 0 : 1;
  const [at, goTo] = useState(first);
  const form = useForm({
    resolver: zodResolver(wizardSchema),
    defaultValues: valuesOf(verification),
    mode: 'onChange',
  });
  const [sendVerification] = useSendVerificationMutation();
  const { idempotencyKey } = useIdempotencyKey();
  const { isDirty, isSubmitting, errors } = form.formState;
  useLeaveGuard(isDirty);

  const send = submitTo(form, async (values) => {
    await sendVerification({ body: bodyOf(values), idempotencyKey }).unwrap();
    toast.success('Documents sent');
    onSent();
  });

  const { Content, fields, ...heading } = STEPS[at]!;
  async function next() {
    if (await form.trigger(fields)) goTo(at + 1);
  }

  return (
    <>
      <StepProgress at={at} count={STEPS.length} />
      <WizardPage
        key={at}
        {...heading}
        error={errors.root?.message}
        onBack={at > first ? () => goTo(at - 1) : undefined}
        next={
          at < STEPS.length - 1
            ? { label: 'Next', onPress: next }
            : { label: 'Send', accessibilityLabel: 'Send documents', busy: isSubmitting, onPress: send }
        }
      >
        {verification.reason ? (
          <Notice tone="caution" title="Changes needed" message={verification.reason} />
        ) : null}
        <Content control={form.control} />
      </WizardPage>
    </>
  );
}
