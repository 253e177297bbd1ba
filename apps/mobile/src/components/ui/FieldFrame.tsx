import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export interface FieldLabels {
  label: string;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends FieldLabels {
  children: ReactNode;
  right?: ReactNode;
  counter?: string;
  isFocused?: boolean;
}

export function FieldFrame({ label, hint, error, children, right, counter, isFocused }: FieldFrameProps) {
  const border = error ? 'border-danger' : isFocused ? 'border-brand bg-panel' : 'border-line-field';
  return (
    <View className="gap-1">
      <View className={`min-h-14 flex-row items-center gap-2 rounded-xl border px-4 ${border}`}>
        <View className="flex-1">
          {children}
          {/* Drawn over the input, so that the whole box takes the tap. */}
          <View aria-hidden className="pointer-events-none absolute left-0 right-0 top-2">
            <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </View>
        </View>
        {right}
      </View>
      {error || hint || counter ? (
        <View className="flex-row gap-3 px-1">
          <Text
            variant="caption"
            role={error ? 'alert' : undefined}
            tone={error ? 'danger' : 'muted'}
            className="flex-1"
          >
            {error ?? hint}
          </Text>
          {counter ? (
            <Text variant="caption" tone="muted">
              {counter}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}
