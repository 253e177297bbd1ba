import { zodResolver } from '@hookform/resolvers/zod';
import { laterOf, type Day } from '@pg-booking/shared/rules/dates';
import { rentStart } from '@pg-booking/shared/rules/rentStart';
import { lastBookableDay } from '@pg-booking/shared/rules/stayLimits';
import { roomsText } from '@pg-booking/shared/rules/stayText';
import { newResident } from '@pg-booking/shared/schemas/residents';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { firstRentText } from '@/components/owner/beds/firstRentText';
import { optionalMobile, ResidentFields } from '@/components/owner/beds/ResidentFields';
import { RoomPicker } from '@/components/owner/RoomPicker';
import { FormDateField, FormRupeeField, SaveFooter, Screen, Section, Text, toast } from '@/components/ui';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/types';
import { useAddResidentMutation, useRoomFitsQuery } from '@/store/bedsApi';
import { orBlank } from '@/utils/orBlank';
import { submitTo } from '@/utils/submitTo';

const { monthlyRent, deposit, openingBalance, billFrom } = newResident.shape;

const residentForm = newResident.extend({
  roomId: z.string().min(1, 'Choose a room.'),
  phone: optionalMobile,
  monthlyRent: orBlank(monthlyRent),
  deposit: orBlank(deposit),
  openingBalance: orBlank(openingBalance),
  billFrom: orBlank(billFrom),
});

const BLANK = { name: '', phone: '', monthlyRent: null, deposit: null, openingBalance: null, billFrom: '' };

const rentDates = residentForm.pick({ checkIn: true, billFrom: true });

function firstRentHint(entered: z.input<typeof rentDates>, rent: number | undefined, today: Day) {
  const { data: dates } = rentDates.safeParse(entered);
  if (!dates) return undefined;
  const { firstDueOn } = rentStart(dates, today);
  return `${firstRentText(rent, firstDueOn, today)}.${firstDueOn > dates.checkIn ? ' No rent before that is charged.' : ''}`;
}

export function AddResidentScreen({ route, navigation }: ScreenProps<'AddResident'>) {
  const { pgId, roomId = '' } = route.params;
  const today = useToday();
  const [addResident] = useAddResidentMutation();
  const { idempotencyKey } = useIdempotencyKey();
  const form = useForm({
    resolver: zodResolver(residentForm),
    // Not a default: the server's date may arrive after the form has opened.
    values: { ...BLANK, roomId, checkIn: today },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const [moveIn, countFrom, chosenRoomId, typedRent] = useWatch({
    control,
    name: ['checkIn', 'billFrom', 'roomId', 'monthlyRent'],
  });
  const checkIn = moveIn || today;
  const firstNight = laterOf(checkIn, today);
  const { data: fits } = useRoomFitsQuery({ params: { id: pgId }, query: { checkIn: firstNight } });
  const rent = Number(typedRent) || fits?.items.find(({ id }) => id === chosenRoomId)?.monthlyRent;
  useLeaveGuard(form.formState.isDirty);

  const save = submitTo(form, async (body) => {
    const { rooms } = await addResident({ params: { id: pgId }, body, idempotencyKey }).unwrap();
    toast.success(`${body.name} is in ${roomsText(rooms)}.`);
    navigation.popTo('RoomGrid', { pgId });
  });
  const footer = <SaveFooter control={control} label="Save resident" onPress={save} />;

  return (
    <Screen title="Add a resident" subtitle="Someone who came without the app" footer={footer}>
      <Section title="Who">
        <ResidentFields control={control} />
        <FormDateField
          control={control}
          name="checkIn"
          label="Move-in date"
          max={lastBookableDay(today)}
          hint={firstRentHint({ checkIn, billFrom: countFrom }, rent, today)}
        />
        {(checkIn < today || Boolean(countFrom)) && (
          <FormDateField
            control={control}
            name="billFrom"
            label="Count rent from"
            min={checkIn}
            optional
            hint="Choose the move-in date to charge every month."
          />
        )}
      </Section>
      <Controller
        control={control}
        name="roomId"
        render={({ field, fieldState: { error } }) => (
          <Section title="Room">
            {error && (
              <Text role="alert" variant="small" tone="danger">
                {error.message}
              </Text>
            )}
            <RoomPicker
              booking={{ pgId, type: 'month', beds: 1, checkIn: firstNight }}
              value={field.value ? [{ roomId: field.value, beds: 1 }] : []}
              onChange={(choose) => field.onChange(choose([])[0]?.roomId)}
            />
          </Section>
        )}
      />
      <Section title="Money (optional)">
        <FormRupeeField
          control={control}
          name="monthlyRent"
          label="Monthly rent"
          hint="Leave it empty to use the room’s rent."
        />
        <FormRupeeField control={control} name="deposit" label="Deposit already received" />
        <FormRupeeField
          control={control}
          name="openingBalance"
          label="Rent already owed"
          hint="Apart from the first rent shown above."
        />
      </Section>
    </Screen>
  );
}
