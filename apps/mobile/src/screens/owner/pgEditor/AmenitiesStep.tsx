import { AMENITIES } from '@pg-booking/shared/schemas/kinds';
import { pgFields } from '@pg-booking/shared/schemas/pgs';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Chip, FormField } from '@/components/ui';
import { StepFrame } from './StepFrame';
import { useSaveChanges, useStepForm } from './useStepForm';
import type { StepProps } from './wizard';

/** The ticked and the typed amenities are one list, held to the server's rule. */
const schema = z
  .object({ amenities: z.array(z.string()), others: z.string() })
  .transform(({ amenities, others }, check) => {
    const typed = others.split(',').filter((part) => part.trim());
    const { data, error } = pgFields.shape.amenities.safeParse([...amenities, ...typed]);
    if (error) check.addIssue({ code: 'custom', path: ['others'], message: error.issues[0]?.message });
    return { amenities: data };
  });

export function AmenitiesStep({ pg }: StepProps) {
  const saveChanges = useSaveChanges();
  const { form, frame } = useStepForm(schema, { amenities: pg.amenities, others: '' }, (changes) =>
    saveChanges(pg, changes),
  );
  const { field } = useController({ control: form.control, name: 'amenities' });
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
      <FormField
        control={form.control}
        name="others"
        label="Anything else"
        hint="Put commas between them, as in: Gym, Terrace"
      />
    </StepFrame>
  );
}
