import { AMENITIES } from '@pg-booking/shared/schemas/kinds';
import { amenityField, pgFields } from '@pg-booking/shared/schemas/pgs';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Problem } from '@/components/owner/wizard/Problem';
import { Chip, FormField } from '@/components/ui';
import { StepFrame } from './StepFrame';
import { useSaveChanges, useStepForm } from './useStepForm';
import type { StepProps } from './wizard';

const othersField = z.string().transform((text) => text.split(',').filter((part) => part.trim()));

const schema = pgFields.pick({ amenities: true }).extend({
  others: othersField.superRefine((others, check) => {
    const message = z.array(amenityField).safeParse(others).error?.issues[0]?.message;
    if (message) check.addIssue({ code: 'custom', message });
  }),
});

export function AmenitiesStep({ pg }: StepProps) {
  const saveChanges = useSaveChanges();
  const { form, frame } = useStepForm(
    schema,
    { amenities: pg.amenities, others: '' },
    ({ amenities, others }) => saveChanges(pg, { amenities: [...amenities, ...others] }),
  );
  const { field, fieldState } = useController({ control: form.control, name: 'amenities' });
  const toggle = (amenity: string) =>
    field.onChange(
      field.value.includes(amenity)
        ? field.value.filter((each) => each !== amenity)
        : [...field.value, amenity],
    );
  return (
    <StepFrame title="Amenities" hint="Choose what every resident gets." {...frame}>
      <View className="flex-row flex-wrap gap-x-2">
        {[...new Set([...AMENITIES, ...pg.amenities])].map((amenity) => (
          <Chip
            key={amenity}
            label={amenity}
            selected={field.value.includes(amenity)}
            onPress={() => toggle(amenity)}
          />
        ))}
      </View>
      <Problem message={fieldState.error?.message} />
      <FormField
        control={form.control}
        name="others"
        label="Anything else"
        hint="Put commas between them, as in: Gym, Terrace"
      />
    </StepFrame>
  );
}
