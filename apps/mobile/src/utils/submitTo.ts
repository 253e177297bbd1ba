import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { showServerError } from './showServerError';

/** A form's submit action: it checks the values, saves them, and shows a refusal without emptying the form. */
export function submitTo<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
) {
  const submit = form.handleSubmit((values) =>
    save(values).catch((error: unknown) => showServerError(form, error)),
  );
  return () => submit();
}
