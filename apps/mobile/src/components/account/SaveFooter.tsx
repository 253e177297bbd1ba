import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Button, FormError, type ButtonProps } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';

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
