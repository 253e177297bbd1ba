import { MAX_TEXT } from '@pg-booking/shared/rules/text';
import { pgFields } from '@pg-booking/shared/schemas/pgs';
import { View } from 'react-native';
import { z } from 'zod';
import { FormField, FormRupeeField } from '@/components/ui';
import { FormSwitch } from './FormSwitch';
import { StepFrame } from './StepFrame';
import { useSaveChanges, useStepForm } from './useStepForm';
import type { StepProps } from './wizard';

const schema = pgFields
  .pick({
    foodIncluded: true,
    electricityIncluded: true,
    gateTime: true,
    visitors: true,
    houseRules: true,
    upiId: true,
  })
  .extend({
    deposit: pgFields.shape.deposit.nullable().transform((deposit) => deposit ?? 0),
    noticeDays: z.string().transform(Number).pipe(pgFields.shape.noticeDays),
  });

export function TermsStep({ pg }: StepProps) {
  const saveChanges = useSaveChanges();
  const saved = {
    ...pg,
    deposit: pg.deposit || null,
    noticeDays: String(pg.noticeDays),
    upiId: pg.upiId ?? '',
  };
  const {
    form: { control },
    frame,
  } = useStepForm(schema, saved, (terms) => saveChanges(pg, terms));
  return (
    <StepFrame title="Terms and rules" hint="Seekers and their parents ask about these first." {...frame}>
      {pg.allowsMonth && (
        <>
          <FormRupeeField
            control={control}
            name="deposit"
            label="Deposit"
            hint="For a monthly stay. Leave it empty if you take none."
          />
          <FormField
            control={control}
            name="noticeDays"
            label="Days of notice before leaving"
            inputMode="numeric"
          />
          <View>
            <FormSwitch
              control={control}
              name="foodIncluded"
              title="Rent includes food"
              icon="restaurant-outline"
            />
            <FormSwitch
              control={control}
              name="electricityIncluded"
              title="Rent includes electricity"
              icon="flash-outline"
            />
          </View>
        </>
      )}
      <FormField control={control} name="gateTime" label="Gate time" hint="Such as: 10:30 pm" />
      <FormField
        control={control}
        name="visitors"
        label="Visitors"
        hint="Such as: in the lounge until 8 pm"
      />
      <FormField
        control={control}
        name="houseRules"
        label="Other house rules"
        multiline
        maxCharacters={MAX_TEXT}
      />
      <FormField
        control={control}
        name="upiId"
        label="UPI ID"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        hint="Optional. Only your confirmed residents see it."
      />
    </StepFrame>
  );
}
