import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Button, FormError, Sheet, toast, useConfirm } from '@/components/ui';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { showServerError } from '@/utils/showServerError';

interface FormSheetProps<Values extends FieldValues, Body> {
  title: string;
  submitLabel: string;
  form: UseFormReturn<Values, unknown, Body>;
  /** Resolves to what to tell the user, or to null when they thought better of it. */
  save: (request: { body: Body; idempotencyKey: string }) => Promise<string | null>;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet for one submission: mount it to open it. A failed save leaves it up, with the reason. */
export function FormSheet<Values extends FieldValues, Body>({
  title,
  submitLabel,
  form,
  save,
  onClose,
  children,
}: FormSheetProps<Values, Body>) {
  const [isUp, setUp] = useState(true);
  // A sheet that is still sliding away cannot come back, so each return gets a new one.
  const [returns, setReturns] = useState(0);
  const { idempotencyKey } = useIdempotencyKey();
  const { isDirty, isSubmitting } = form.formState;
  const confirm = useConfirm();
  // Unmounting dismisses the sheet, which reports that as if the user had closed it.
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  const submit = form.handleSubmit(async (body) => {
    try {
      const news = await save({ body, idempotencyKey });
      if (news === null) return;
      toast.success(news);
      onClose();
    } catch (error) {
      showServerError(form, error);
    }
  });

  async function leave() {
    if (!isMounted.current) return;
    if (!isDirty) return onClose();
    setUp(false);
    const question = {
      title: 'Discard what you typed?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    };
    if (await confirm({ ...question, danger: true })) return onClose();
    setReturns(returns + 1);
    setUp(true);
  }

  return (
    <Sheet key={returns} open={isUp} onClose={leave} title={title}>
      {children}
      <FormError control={form.control} />
      <Button label={submitLabel} busy={isSubmitting} onPress={submit} />
    </Sheet>
  );
}
