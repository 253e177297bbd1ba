import { formatDay } from '@pg-booking/shared/rules/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './Button';
import type { DateFieldProps } from './dateFieldProps';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

export const dateText = (day: DateFieldProps['value']) =>
  day ? formatDay(day, 'ddd, D MMM YYYY') : 'Choose a date';

interface DateFrameProps extends DateFieldProps {
  isFocused: boolean;
  /** The platform's control, laid over the date. */
  children: ReactNode;
}

/** A date field as it looks on every platform: day first, with the month spelled out. */
export function DateFrame({
  label,
  hint,
  error,
  value,
  onChange,
  optional,
  isFocused,
  children,
}: DateFrameProps) {
  const canClear = optional && Boolean(value);
  return (
    <FieldFrame
      {...{ label, hint, error, isFocused }}
      right={canClear && <IconButton icon="close" label={`Clear ${label}`} onPress={() => onChange('')} />}
    >
      <View aria-hidden className="flex-row items-center gap-2">
        <Text tone={value ? 'ink' : 'muted'} className="flex-1 pb-2 pt-6">
          {dateText(value)}
        </Text>
        {!canClear && <Icon name="calendar-outline" tone="muted" />}
      </View>
      {children}
    </FieldFrame>
  );
}
