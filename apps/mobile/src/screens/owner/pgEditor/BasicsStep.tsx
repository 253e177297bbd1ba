import { formatPhone } from '@pg-booking/shared/rules/phone';
import { category, CATEGORY_LABELS, gender, GENDER_LABELS } from '@pg-booking/shared/schemas/kinds';
import type { OwnerPg } from '@pg-booking/shared/schemas/pgs';
import { View } from 'react-native';
import { FormChips, FormField, Text } from '@/components/ui';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useCreatePgMutation } from '@/store/pgsApi';
import { basicsSchema } from './basicsForm';
import { FormSwitch } from './FormSwitch';
import { LocationFields } from './LocationFields';
import { StepFrame } from './StepFrame';
import { useSaveChanges, useStepForm } from './useStepForm';

const GENDERS = gender.options.map((value) => ({ value, label: GENDER_LABELS[value] }));
const CATEGORIES = category.options.map((value) => ({ value, label: CATEGORY_LABELS[value] }));

const DRAFT_HINT = 'Each step is saved as you go. Seekers see nothing until you publish.';
const PUBLISHED_HINT = 'Changes show as soon as you save. A new address or pin is checked again.';

const BLANK = {
  name: '',
  phone: '',
  city: '',
  locality: '',
  address: '',
  category: 'standard',
  allowsMonth: true,
  allowsDay: false,
} as const;

export function BasicsStep({ pg, onCreated }: { pg?: OwnerPg; onCreated?: (pg: OwnerPg) => void }) {
  const [createPg] = useCreatePgMutation();
  const saveChanges = useSaveChanges();
  const { idempotencyKey } = useIdempotencyKey();
  const { form, frame } = useStepForm(
    basicsSchema,
    pg ? { ...pg, phone: formatPhone(pg.phone) } : BLANK,
    (body) => (pg ? saveChanges(pg, body) : createPg({ body, idempotencyKey }).unwrap().then(onCreated)),
    { isNew: !pg },
  );
  const { control } = form;
  return (
    <StepFrame
      title="About your PG"
      hint={!pg || pg.status === 'draft' ? DRAFT_HINT : PUBLISHED_HINT}
      {...frame}
    >
      <FormField control={control} name="name" label="PG name" autoCapitalize="words" />
      <FormField
        control={control}
        name="phone"
        label="PG phone"
        inputMode="tel"
        hint="Seekers call this number. A landline needs its area code."
      />
      <FormChips control={control} name="gender" label="Who is it for?" options={GENDERS} />
      <FormChips control={control} name="category" label="Category" options={CATEGORIES} />
      <View>
        <Text weight="medium">Stays you take</Text>
        <FormSwitch control={control} name="allowsDay" title="Day stays" icon="sunny-outline" />
        <FormSwitch control={control} name="allowsMonth" title="Monthly stays" icon="calendar-outline" />
      </View>
      <LocationFields form={form} />
    </StepFrame>
  );
}
