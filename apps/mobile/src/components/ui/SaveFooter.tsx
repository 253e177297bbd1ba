import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useIsOffline } from '@/hooks/useIsOffline';
import { Button, type ButtonProps } from './Button';
import { FormError } from './FormFields';

/** A form's main button, under the reason that its last try failed. */
export function SaveFooter<Values extends FieldValues, Output>({
  control,
  ...button
}: ButtonProps & { control: Control<Values, unknown, Output> }) {
  const { isSubmitting } = useFormState({ control });
  return (
    <>
      <FormError control={control} />
      <Button busy={isSubmitting} disabled={useIsOffline()} {...button} />
    </>
  );
}
