import type { DayStayPlan } from '@pg-booking/shared/rules/alternatives';
import { nightOf, spanOf } from '@pg-booking/shared/rules/bedsFree';
import { formatDay, type Day } from '@pg-booking/shared/rules/dates';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { priceDayStay } from '@pg-booking/shared/rules/price';
import { MAX_DAY_BEDS, MAX_NIGHTS } from '@pg-booking/shared/rules/stayLimits';
import { plural } from '@pg-booking/shared/rules/text';
import { sharingLabel } from '@pg-booking/shared/schemas/kinds';
import { useState } from 'react';
import { View } from 'react-native';
import { Alternatives } from '@/components/booking/request/Alternatives';
import { NightsCalendar, type Nights } from '@/components/booking/request/NightsCalendar';
import { RequestFooter } from '@/components/booking/request/RequestFooter';
import { RequestPage, type RequestFormProps } from '@/components/booking/request/RequestPage';
import { RequestTerms } from '@/components/booking/request/RequestTerms';
import { SharingChoice } from '@/components/booking/request/SharingChoice';
import { useRoomChoice } from '@/components/booking/request/useRoomChoice';
import { Body, Panel, Section, Stepper, Text, ValueRow } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';

const shortDay = (day?: Day) => day && formatDay(day, 'ddd, D MMM');

function Fact({ label, value = '–' }: { label: string; value?: string | number }) {
  return (
    <View>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text weight="medium">{value}</Text>
    </View>
  );
}

function DayForm({ pg, calendar }: RequestFormProps) {
  const [{ checkIn, checkOut }, setNights] = useState<Nights>({});
  const [beds, setBeds] = useState(1);
  const dates = checkIn && checkOut ? { checkIn, checkOut } : undefined;
  const choice = useRoomChoice(
    calendar,
    'day',
    dates ? spanOf(dates) : nightOf(checkIn ?? calendar.today),
    beds,
  );
  const { sharing, rate } = choice;
  const plan = dates && { ...dates, sharing, beds };
  const price = dates && priceDayStay({ ...dates, dayRate: rate, beds });
  const nextStep = checkIn
    ? `Choose your check-out date, up to ${MAX_NIGHTS} nights later.`
    : 'Choose your check-in date.';

  function adopt(other: DayStayPlan) {
    setNights(other);
    if (other.sharing !== sharing) choice.pickSharing(other.sharing);
  }

  return (
    <>
      <Body>
        <SharingChoice choice={choice} />
        <Stepper
          label="Beds"
          hint="One for each guest"
          value={beds}
          min={1}
          max={MAX_DAY_BEDS}
          onChange={setBeds}
        />
        <Section title="Dates">
          <Text variant="small" tone="muted">
            {dates ? '' : `${nextStep} `}Under each date: {sharingLabel(sharing).toLowerCase()} beds free that
            night
            {choice.tiers.length > 1 && !choice.mixesTiers ? ` at ${formatRupees(rate)}` : ''}.
          </Text>
          <NightsCalendar
            beds={choice.supply}
            today={calendar.today}
            checkIn={checkIn}
            checkOut={checkOut}
            onChange={setNights}
          />
          <View className="flex-row flex-wrap justify-between gap-2 rounded-xl border border-line p-4">
            <Fact label="Check-in" value={shortDay(checkIn)} />
            <Fact label="Check-out" value={shortDay(checkOut)} />
            <Fact label="Nights" value={price?.nights} />
          </View>
        </Section>
        {price && (
          <Panel>
            <ValueRow label="Each bed, each night" value={formatRupees(rate)} />
            <ValueRow label="Beds" value={`× ${beds}`} />
            <ValueRow label="Nights" value={`× ${price.nights}`} />
            <ValueRow total label="Total" value={formatRupees(price.total)} />
            <Text variant="caption" tone="muted">
              No tax, fee or brokerage is added.
            </Text>
          </Panel>
        )}
        <RequestTerms pg={pg} calendar={calendar} />
      </Body>
      <RequestFooter
        request={plan ? { ...plan, pgId: pg.id, type: 'day', rate } : nextStep}
        price={formatRupees(price?.total ?? rate)}
        caption={price ? `${plural(beds, 'bed')} · ${plural(price.nights, 'night')}` : 'a bed, each night'}
        alternatives={() => plan && <Alternatives wanted={plan} calendar={calendar} onPick={adopt} />}
      />
    </>
  );
}

export const DayBookingScreen = ({ route }: ScreenProps<'DayBooking'>) => (
  <RequestPage pgId={route.params.pgId} type="day" title="Book a day stay" Form={DayForm} />
);
