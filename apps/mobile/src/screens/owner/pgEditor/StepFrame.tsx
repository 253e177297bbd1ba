import { useContext, useState } from 'react';
import { WizardPage, type WizardPageProps } from '@/components/owner/wizard/WizardPage';
import { Button, Sheet, type ButtonProps } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { StepList } from './StepList';
import { STEP_NAMES, WizardContext, type StepName } from './wizard';

interface StepFrameProps extends Pick<WizardPageProps, 'title' | 'hint' | 'children' | 'error'> {
  isDirty?: boolean;
  /** Runs before any move to another step, which it stops by answering false. */
  save?: () => Promise<boolean>;
  /** Takes the place of Next on the last step. */
  finish?: ButtonProps;
}

export function StepFrame({ isDirty = false, save, finish, ...page }: StepFrameProps) {
  const { step, goTo, leave, pg } = useContext(WizardContext);
  const [isSaving, setSaving] = useState(false);
  const [isListOpen, setListOpen] = useState(false);
  useLeaveGuard(isDirty);
  const at = STEP_NAMES.indexOf(step);
  const [previous, next = step] = [STEP_NAMES[at - 1], STEP_NAMES[at + 1]];

  async function saveThen(move: () => void) {
    setListOpen(false);
    setSaving(true);
    const isSaved = (await save?.()) ?? true;
    setSaving(false);
    if (isSaved) move();
  }
  const moveTo = (target: StepName) => saveThen(() => goTo(target));

  return (
    <>
      <WizardPage
        {...page}
        action={
          pg && (
            <Button
              small
              variant="link"
              icon="list-outline"
              label="All steps"
              onPress={() => setListOpen(true)}
            />
          )
        }
        onBack={previous && (() => moveTo(previous))}
        next={
          finish ?? { label: isDirty ? 'Save and next' : 'Next', busy: isSaving, onPress: () => moveTo(next) }
        }
      />
      {pg && (
        <Sheet
          footer={<Button variant="outline" label="Save and close" onPress={() => saveThen(leave)} />}
          title="All steps"
          open={isListOpen}
          onClose={() => setListOpen(false)}
        >
          <StepList pg={pg} current={step} onPick={moveTo} />
        </Sheet>
      )}
    </>
  );
}
