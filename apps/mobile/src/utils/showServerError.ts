import { toApiError } from '@pg-booking/client';
import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

/** Puts a refusal beside the fields that it names, or else at `errors.root` for `FormError` to show. */
export function showServerError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>,
  cause: unknown,
) {
  const { fields = {}, message } = toApiError(cause);
  const known = Object.entries(fields).filter(([name]) => get(form.getValues(), name) !== undefined);
  known.forEach(([name, text]) => form.setError(name as Path<Values>, { type: 'server', message: text }));
  if (known.length === 0) form.setError('root', { type: 'server', message });
}
