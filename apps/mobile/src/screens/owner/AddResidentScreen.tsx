import { zodResolver } from '@hookform/resolvers/zod';
import { laterOf } from '@pg-booking/shared/rules/dates';
import { lastBookableDay } from '@pg-booking/shared/rules/stayLimits';
import { newResident } from '@pg-booking/shared/schemas/residents';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { optionalMobile, ResidentFields } from '@/components/owner/beds/ResidentFields';
import { RoomPicker } from '@/components/owner/RoomPicker';
import {
  Button,
  FormDateField,
  FormError,
  FormRupeeField,
  Screen,
  Section,
  Text,
  toast,
} from '@/components/ui';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/types';
import { useAddResidentMutation } from '@/store/bedsApi';
import { orBlank } from '@/utils/orBlank';
import { showServerError } from '@/utils/showServerError';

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
  const isOffline = useIsOffline();
  const [addResident, { isLoading }] = useAddResidentMutation();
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

  const save = form.handleSubmit(async (body) => {
    try {
      const { rooms } = await addResident({ params: { id: pgId }, body, idempotencyKey }).unwrap();
      toast.success(`${body.name} is in room ${rooms[0]?.number}.`);
      navigation.popTo('RoomGrid', { pgId });
    } catch (error) {
      showServerError(form, error);
    }
  });

  const footer = (
    <>
      <FormError control={control} />
      <Button label="Save resident" busy={isLoading} disabled={isOffline} onPress={save} />
    </>
  );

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
              onChange={([room]) => field.onChange(room?.roomId ?? '')}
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
