import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Body, Button, Footer, Text, type ButtonProps } from '@/components/ui';
import { useHardwareBack } from '@/components/ui/useHardwareBack';

export interface WizardPageProps {
  title: string;
  hint: string;
  children: ReactNode;
  /** Beside the title. */
  action?: ReactNode;
  /** Why the step cannot be left. It is pinned, since the field at fault may be out of view. */
  error?: string;
  /** Absent on the first step, where Android's Back leaves the wizard. */
  onBack?: () => unknown;
  next: ButtonProps;
}

export function WizardPage({ title, hint, children, action, error, onBack, next }: WizardPageProps) {
  useHardwareBack(onBack !== undefined, () => next.busy || onBack?.());
  return (
    <>
      <Body>
        <View>
          <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="heading" className="shrink">
              {title}
            </Text>
            {action}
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
          {onBack && (
            <Button
              className="min-w-24"
              variant="secondary"
              label="Back"
              accessibilityLabel="Back a step"
              disabled={next.busy}
              onPress={onBack}
            />
          )}
          <Button className="flex-1" {...next} />
        </View>
      </Footer>
    </>
  );
}
