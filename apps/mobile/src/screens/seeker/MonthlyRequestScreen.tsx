import { nextOpening, nightsFrom } from '@pg-booking/shared/rules/bedsFree';
import { formatDay, type Day } from '@pg-booking/shared/rules/dates';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { lastBookableDay, upcomingDayProblem } from '@pg-booking/shared/rules/stayLimits';
import { MAX_TEXT, plural } from '@pg-booking/shared/rules/text';
import { noteField } from '@pg-booking/shared/schemas/bookings';
import { sharingLabel } from '@pg-booking/shared/schemas/kinds';
import { useState } from 'react';
import { MoveInCost } from '@/components/dues/MoveInCost';
import { RequestFooter } from '@/components/booking/request/RequestFooter';
import { RequestPage, type RequestFormProps } from '@/components/booking/request/RequestPage';
import { RequestTerms } from '@/components/booking/request/RequestTerms';
import { SharingChoice } from '@/components/booking/request/SharingChoice';
import { useRoomChoice, type RoomChoice } from '@/components/booking/request/useRoomChoice';
import { Body, Button, DateField, Field, Notice } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { ScreenProps } from '@/navigation/types';

function NextOpening({
  choice,
  today,
  onPick,
}: {
  choice: RoomChoice;
  today: Day;
  onPick: (day: Day) => void;
}) {
  const opening = nextOpening(choice.rooms, today);
  const title = `${sharingLabel(choice.sharing)} is full on that date`;
  if (!opening) return <Notice tone="caution" title={title} message="No bed is due to open yet." />;
  const day = formatDay(opening.on, 'D MMMM');
  return (
    <Notice tone="caution" title={title} message={`${plural(opening.beds, 'bed')} from ${day}`}>
      {opening.on <= lastBookableDay(today) && (
        <Button
          small
          variant="outline"
          label={`Move in on ${day}`}
          onPress={() => onPick(opening.on)}
          className="mt-2"
        />
      )}
    </Notice>
  );
}

function MonthlyForm({ pg, calendar }: RequestFormProps) {
  const { today } = calendar;
  const [checkIn, setCheckIn] = useState(today);
  const [note, setNote] = useState('');
  const dateProblem = checkIn ? upcomingDayProblem('Move-in', checkIn, today) : 'Choose a move-in date.';
  const noteProblem = noteField.safeParse(note).error?.issues[0]?.message;
  const choice = useRoomChoice(calendar, 'month', nightsFrom(dateProblem ? today : checkIn), 1);
  const { sharing, rate } = choice;
  useLeaveGuard(note.trim() !== '');

  return (
    <>
      <Body>
        <SharingChoice choice={choice} />
        <DateField
          label="Move-in date"
          value={checkIn}
          min={today}
          max={lastBookableDay(today)}
          error={dateProblem ?? undefined}
          onChange={setCheckIn}
        />
        {choice.bedsFree === 0 && <NextOpening choice={choice} today={today} onPick={setCheckIn} />}
        <MoveInCost rent={rate} terms={pg} />
        <Field
          label="Note to the owner (optional)"
          multiline
          maxCharacters={MAX_TEXT}
          value={note}
          error={noteProblem}
          onChangeText={setNote}
        />
        <RequestTerms pg={pg} calendar={calendar} />
      </Body>
      <RequestFooter
        request={
          dateProblem ?? noteProblem ?? { pgId: pg.id, type: 'month', sharing, beds: 1, checkIn, rate, note }
        }
        price={formatRupees(rate)}
        caption="a month, for 1 bed"
      />
    </>
  );
}

export const MonthlyRequestScreen = ({ route }: ScreenProps<'MonthlyRequest'>) => (
  <RequestPage pgId={route.params.pgId} type="month" title="Request a monthly stay" Form={MonthlyForm} />
);
