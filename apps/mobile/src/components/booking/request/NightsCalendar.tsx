import { bedsFree, nightOf, type Beds } from '@pg-booking/shared/rules/bedsFree';
import { addDays, formatDay, monthOf, type Day } from '@pg-booking/shared/rules/dates';
import {
  checkInProblem,
  lastBookableDay,
  MAX_NIGHTS,
  nightsProblem,
} from '@pg-booking/shared/rules/stayLimits';
import { plural } from '@pg-booking/shared/rules/text';
import { createContext, use } from 'react';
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

function NightCell({ date }: { date?: DateData }) {
  const shown = use(Shown);
  if (!shown || !date) return null;
  const { beds, today, checkIn, checkOut, onChange } = shown;
  const day = date.dateString;
  const endsStay = checkIn !== undefined && !checkOut && !nightsProblem(checkIn, day);
  const isEnd = day === checkIn || day === checkOut;
  const isBetween = checkIn !== undefined && checkOut !== undefined && day > checkIn && day < checkOut;
  const canPress = endsStay || !checkInProblem(day, today);
  const free = canPress || isBetween || isEnd ? bedsFree(beds, nightOf(day)) : null;
  const count = free === null ? '' : `, ${free ? `${plural(free, 'bed')} free` : 'full'}`;
  const part = isEnd ? `, ${day === checkIn ? 'check-in' : 'check-out'}` : isBetween ? ', in your stay' : '';
  const countTone = free ? 'muted' : 'danger';
  return (
    <Pressable
      role="button"
      aria-label={`${formatDay(day, 'D MMMM YYYY')}${count}${part}`}
      disabled={!canPress}
      onPress={() => onChange(endsStay ? { checkIn, checkOut: day } : { checkIn: day })}
      className={`min-h-12 w-full items-center justify-center active:opacity-70 ${isEnd ? 'rounded-xl bg-brand-fill' : ''} ${isBetween ? 'bg-brand-tint' : ''} ${free === null ? 'opacity-40' : ''}`}
    >
      <Text weight="medium" tone={isEnd ? 'white' : 'ink'} maxFontSizeMultiplier={MAX_CELL_SCALE}>
        {date.day}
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

/** A range calendar with the beds free under each night. */
export function NightsCalendar(props: NightsCalendarProps) {
  return (
    <View className="-mx-5">
      <Shown value={props}>
        <Calendar
          initialDate={props.checkIn ?? props.today}
          hideExtraDays
          style={{ paddingLeft: 0, paddingRight: 0 }}
          dayComponent={NightCell}
          customHeader={MonthHeader}
          theme={{ weekVerticalMargin: 2 }}
        />
      </Shown>
    </View>
  );
}
