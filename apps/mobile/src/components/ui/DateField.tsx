import { earlierOf, laterOf, OPEN_END, type Day } from '@pg-booking/shared/rules/dates';
import { COLORS } from '@pg-booking/shared/theme';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { useToday } from '@/hooks/useToday';
import type { DateFieldProps } from './dateFieldProps';
import { DateFrame, dateText } from './DateFrame';

// The picker works in the device's time zone, so days cross over as local noon.
const toDate = (day: Day) => new Date(`${day}T12:00:00`);
const toDay = (date: Date) =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);

export function DateField(props: DateFieldProps) {
  const { label, value, onChange, min, max } = props;
  const [isOpen, setOpen] = useState(false);
  const today = useToday();

  // Android's dialog opens anew whenever these two change, which would undo the day being chosen at each poll.
  const report = useRef(onChange);
  useEffect(() => {
    report.current = onChange;
  });
  const close = useCallback(() => setOpen(false), []);
  const pick = useCallback((_: unknown, date: Date) => {
    setOpen(false);
    report.current(toDay(date));
  }, []);

  function toggle() {
    Keyboard.dismiss();
    setOpen(!isOpen);
  }

  return (
    <View>
      <DateFrame {...props} isFocused={isOpen}>
        <Pressable
          role="button"
          aria-label={label}
          aria-valuetext={dateText(value)}
          onPress={toggle}
          className="absolute inset-0 active:bg-page/30"
        />
      </DateFrame>
      {isOpen && (
        <DateTimePicker
          testID="date-picker"
          display={process.env.EXPO_OS === 'ios' ? 'inline' : 'default'}
          themeVariant="light"
          accentColor={COLORS.brand.fill}
          value={toDate(value || earlierOf(laterOf(today, min ?? today), max ?? OPEN_END))}
          minimumDate={min ? toDate(min) : undefined}
          maximumDate={max ? toDate(max) : undefined}
          onDismiss={close}
          onValueChange={pick}
        />
      )}
    </View>
  );
}
