import { useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Body, Button, Footer, ListRow, Progress, Sheet, Text } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { STEP_NAMES, WizardContext, type StepName } from './wizard';

interface StepFrameProps {
  title: string;
  hint: string;
  children: ReactNode;
  isDirty?: boolean;
  /** Runs before any move to another step, which it stops by answering false. */
  save?: () => Promise<boolean>;
  /** Why the last save failed. It is pinned, since the field at fault may be out of view. */
  error?: string;
  /** Takes the place of Next on the last step. */
  finish?: ReactNode;
}

export function StepFrame({ title, hint, children, isDirty = false, save, error, finish }: StepFrameProps) {
  const { step, goTo, canJump } = useContext(WizardContext);
  const [isSaving, setSaving] = useState(false);
  const [isListOpen, setListOpen] = useState(false);
  useLeaveGuard(isDirty);
  const at = STEP_NAMES.indexOf(step);
  const [previous, next] = [STEP_NAMES[at - 1], STEP_NAMES[at + 1]];

  async function moveTo(target: StepName) {
    setListOpen(false);
    setSaving(true);
    const isSaved = (await save?.()) ?? true;
    setSaving(false);
    if (isSaved) goTo(target);
  }

  return (
    <>
      <View className="px-6 pb-2">
        <Progress label="Steps done" value={at + 1} max={STEP_NAMES.length} />
      </View>
      <Body>
        <View>
          <View className="min-h-11 flex-row items-center justify-between gap-3">
            <Text variant="heading" className="shrink">
              {title}
            </Text>
            {canJump && (
              <Button
                small
                variant="link"
                icon="list-outline"
                label="All steps"
                onPress={() => setListOpen(true)}
              />
            )}
          </View>
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        </View>
        {children}
      </Body>
      <Footer>
        {error ? (
          <Text role="alert" variant="small" tone="danger">
            {error}
          </Text>
        ) : null}
        <View className="flex-row gap-3">
          {previous && (
            <Button
              className="flex-1"
              variant="secondary"
              label="Back"
              accessibilityLabel="Back a step"
              disabled={isSaving}
              onPress={() => moveTo(previous)}
            />
          )}
          {next ? (
            <Button
              className="flex-1"
              label={isDirty ? 'Save and next' : 'Next'}
              busy={isSaving}
              onPress={() => moveTo(next)}
            />
          ) : (
            finish
          )}
        </View>
      </Footer>
      <Sheet title="All steps" open={isListOpen} onClose={() => setListOpen(false)}>
        <View>
          {STEP_NAMES.map((name) => (
            <ListRow
              key={name}
              title={name}
              tone={name === step ? 'brand' : undefined}
              onPress={() => moveTo(name)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
