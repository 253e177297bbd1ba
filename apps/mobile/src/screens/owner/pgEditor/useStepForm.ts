import { zodResolver } from '@hookform/resolvers/zod';
import type { OwnerPg, PgChanges } from '@pg-booking/shared/schemas/pgs';
import { useForm, type DefaultValues, type FieldErrors, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useAppDispatch } from '@/store';
import { rememberOwnerPg, useUpdatePgMutation } from '@/store/pgsApi';
import { showServerError } from '@/utils/showServerError';

export function useSaveChanges() {
  const [updatePg] = useUpdatePgMutation();
  const dispatch = useAppDispatch();
  return async ({ id }: OwnerPg, body: PgChanges) => {
    dispatch(rememberOwnerPg(await updatePg({ params: { id }, body }).unwrap()));
  };
}

/** One fault is named, since its field may be out of view. */
function summaryOf(errors: FieldErrors) {
  const [first, ...others] = new Set(Object.values(errors).map((error) => error?.message ?? null));
  if (first === undefined) return undefined;
  return typeof first === 'string' && others.length === 0 ? first : 'Check the fields marked in red.';
}

/** A step's form, and the props with which `StepFrame` saves it. A failed save keeps what was typed. */
export function useStepForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<Values>,
  submit: (values: Output) => Promise<unknown>,
  { isNew = false } = {},
) {
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isDirty, errors } = form.formState;

  async function save() {
    if (!isDirty && !isNew) return true;
    let isSaved = false;
    await form.handleSubmit(async (values) => {
      try {
        await submit(values);
        form.reset(form.getValues());
        isSaved = true;
      } catch (error) {
        showServerError(form, error);
      }
    })();
    return isSaved;
  }

  return { form, frame: { isDirty, save, error: summaryOf(errors) } };
}
