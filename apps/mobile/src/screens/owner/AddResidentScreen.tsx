import { zodResolver } from '@hookform/resolvers/zod';
import { laterOf } from '@pg-booking/shared/rules/dates';
import { lastBookableDay } from '@pg-booking/shared/rules/stayLimits';
import { roomsText } from '@pg-booking/shared/rules/stayText';
import { newResident } from '@pg-booking/shared/schemas/residents';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { optionalMobile, ResidentFields } from '@/components/owner/beds/ResidentFields';
import { RoomPicker } from '@/components/owner/RoomPicker';
import { FormDateField, FormRupeeField, SaveFooter, Screen, Section, Text, toast } from '@/components/ui';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/types';
import { useAddResidentMutation } from '@/store/bedsApi';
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
  const checkIn = useWatch({ control, name: 'checkIn' }) || today;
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
        <FormDateField control={control} name="checkIn" label="Move-in date" max={lastBookableDay(today)} />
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
              booking={{ pgId, type: 'month', beds: 1, checkIn: laterOf(checkIn, today) }}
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
        <FormRupeeField control={control} name="openingBalance" label="Rent already owed" />
        {checkIn < today && (
          <FormDateField
            control={control}
            name="billFrom"
            label="Count rent from"
            min={checkIn}
            optional
            hint="Leave it empty to count from their next due date."
          />
        )}
      </Section>
    </Screen>
  );
}
