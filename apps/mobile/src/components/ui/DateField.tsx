import { formatDay, type Day } from '@pg-booking/shared/rules/dates';
import { COLORS } from '@pg-booking/shared/theme';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useToday } from '@/hooks/useToday';
import type { DateFieldProps } from './dateFieldProps';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

// The picker works in the device's time zone, so days cross over as local noon.
const toDate = (day: Day) => new Date(`${day}T12:00:00`);
const toDay = (date: Date) =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);

export function DateField({ value, onChange, min, max, ...labels }: DateFieldProps) {
  const [isOpen, setOpen] = useState(false);
  const today = useToday();
  const shown = value ? formatDay(value, 'ddd, D MMM YYYY') : 'Choose a date';
  return (
    <View>
      <FieldFrame {...labels} isFocused={isOpen} right={<Icon name="calendar-outline" tone="muted" />}>
        <Pressable
          role="button"
          aria-label={labels.label}
          aria-valuetext={shown}
          onPress={() => setOpen(!isOpen)}
          className="pb-2 pt-6 active:opacity-70"
        >
          <Text tone={value ? 'ink' : 'muted'}>{shown}</Text>
        </Pressable>
      </FieldFrame>
      {isOpen && (
        <DateTimePicker
          testID="date-picker"
          display={process.env.EXPO_OS === 'ios' ? 'inline' : 'default'}
          accentColor={COLORS.brand.fill}
          value={toDate(value || min || today)}
          minimumDate={min ? toDate(min) : undefined}
          maximumDate={max ? toDate(max) : undefined}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, date) => {
            setOpen(false);
            onChange(toDay(date));
          }}
        />
      )}
    </View>
  );
}
