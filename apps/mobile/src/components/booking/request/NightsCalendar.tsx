import { bedsFree, nightOf, type Beds } from '@pg-booking/shared/rules/bedsFree';
import { addDays, dayOfMonth, formatDay, monthOf, type Day } from '@pg-booking/shared/rules/dates';
import {
  checkInProblem,
  lastBookableDay,
  MAX_NIGHTS,
  nightsProblem,
} from '@pg-booking/shared/rules/stayLimits';
import { plural } from '@pg-booking/shared/rules/text';
import { createContext, memo, use } from 'react';
import { Pressable, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import type { CalendarHeaderProps } from 'react-native-calendars/src/calendar/header';
import type { DateData } from 'react-native-calendars/src/types';
import { IconButton, Text } from '@/components/ui';

export interface Nights {
  checkIn?: Day;
  checkOut?: Day;
}

interface NightsCalendarProps extends Nights {
  beds: Beds;
  today: Day;
  onChange: (nights: Nights) => void;
}

// Seven columns must fit the narrowest phone.
const MAX_CELL_SCALE = 1.5;
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

// The library memoises its cells on props that it knows, so ours reach them through context.
const Shown = createContext<NightsCalendarProps | null>(null);

interface NightButtonProps extends Pick<NightsCalendarProps, 'onChange'> {
  day: Day;
  /** Null where no count is shown. */
  free: number | null;
  part?: 'check-in' | 'check-out' | 'in your stay';
  canPress: boolean;
  /** The check-in of the stay that a tap would end. */
  endsFrom?: Day;
}

/** Memoised, so that a tap draws only the nights that it changes. */
const NightButton = memo(function NightButton({
  day,
  free,
  part,
  canPress,
  endsFrom,
  onChange,
}: NightButtonProps) {
  const isEnd = part === 'check-in' || part === 'check-out';
  const count = free === null ? undefined : free ? `${plural(free, 'bed')} free` : 'full';
  const countTone = free ? 'muted' : 'danger';
  const fill = isEnd ? 'rounded-xl bg-brand-fill' : part ? 'bg-brand-tint' : '';

  return (
    <Pressable
      role="button"
      aria-label={[formatDay(day, 'D MMMM YYYY'), count, part].filter(Boolean).join(', ')}
      disabled={!canPress}
      onPress={() => onChange(endsFrom ? { checkIn: endsFrom, checkOut: day } : { checkIn: day })}
      className={`min-h-12 w-full items-center justify-center active:opacity-70 ${fill} ${free === null ? 'opacity-40' : ''}`}
    >
      <Text weight="medium" tone={isEnd ? 'white' : 'ink'} maxFontSizeMultiplier={MAX_CELL_SCALE}>
        {dayOfMonth(day)}
      </Text>
      <Text
        variant="caption"
        tone={isEnd ? 'white' : countTone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CELL_SCALE}
      >
        {free === null ? ' ' : free || 'Full'}
      </Text>
    </Pressable>
  );
});

function partOf(day: Day, { checkIn, checkOut }: Nights) {
  if (day === checkIn) return 'check-in';
  if (day === checkOut) return 'check-out';
  return checkIn && checkOut && day > checkIn && day < checkOut ? 'in your stay' : undefined;
}

function NightCell({ date }: { date?: DateData }) {
  const shown = use(Shown);
  if (!shown || !date) return null;
  const { beds, today, checkIn, checkOut, onChange } = shown;
  const day = date.dateString;
  const part = partOf(day, shown);
  const endsFrom = checkIn && !checkOut && !nightsProblem(checkIn, day) ? checkIn : undefined;
  const canPress = endsFrom !== undefined || !checkInProblem(day, today);
  const free = canPress || part ? bedsFree(beds, nightOf(day)) : null;
  return (
    <NightButton
      day={day}
      free={free}
      part={part}
      canPress={canPress}
      endsFrom={endsFrom}
      onChange={onChange}
    />
  );
}

function MonthHeader({ month, addMonth }: CalendarHeaderProps) {
  const shown = use(Shown);
  const first = `${month?.toString('yyyy-MM')}-01`;
  if (!shown) return null;
  const lastMonth = monthOf(addDays(lastBookableDay(shown.today), MAX_NIGHTS));
  return (
    <View className="gap-2 pb-1">
      <View className="flex-row items-center justify-between px-5">
        <IconButton
          icon="chevron-back"
          label="Previous month"
          disabled={first <= shown.today}
          onPress={() => addMonth?.(-1)}
        />
        <Text variant="cardTitle" className="shrink text-center" aria-live="polite">
          {formatDay(first, 'MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={monthOf(first) >= lastMonth}
          onPress={() => addMonth?.(1)}
        />
      </View>
      <View aria-hidden className="flex-row">
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            tone="muted"
            className="flex-1 text-center"
            maxFontSizeMultiplier={MAX_CELL_SCALE}
          >
            {weekday}
          </Text>
        ))}
      </View>
    </View>
  );
}

const Months = memo(function Months({ initialDate }: { initialDate: Day }) {
  return (
    <Calendar
      initialDate={initialDate}
      hideExtraDays
      style={{ paddingLeft: 0, paddingRight: 0 }}
      dayComponent={NightCell}
      customHeader={MonthHeader}
      theme={{ weekVerticalMargin: 2 }}
    />
  );
});

/** A range calendar with the beds free under each night. */
export function NightsCalendar(props: NightsCalendarProps) {
  return (
    <View className="-mx-5">
      <Shown value={props}>
        <Months initialDate={props.checkIn ?? props.today} />
      </Shown>
    </View>
  );
}
