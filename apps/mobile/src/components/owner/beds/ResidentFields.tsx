import { newResident } from '@pg-booking/shared/schemas/residents';
import type { Control, Path } from 'react-hook-form';
import { FormField } from '@/components/ui';
import { orBlank } from '@/utils/orBlank';

export const optionalMobile = orBlank(newResident.shape.phone);

export function ResidentFields<Values extends { name: string; phone?: unknown }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  return (
    <>
      <FormField control={control} name={'name' as Path<Values>} label="Name" autoCapitalize="words" />
      <FormField
        control={control}
        name={'phone' as Path<Values>}
        label="Mobile (optional)"
        keyboardType="phone-pad"
        hint="With this number they can see their room and dues in the app."
      />
    </>
  );
}
