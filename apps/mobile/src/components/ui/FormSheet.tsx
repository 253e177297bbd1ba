import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { submitTo } from '@/utils/submitTo';
import { SaveFooter } from './SaveFooter';
import { Sheet } from './Sheet';
import { toast } from './Toasts';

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
  submitLabel,
  form,
  save,
  children,
  ...sheet
}: FormSheetProps<Values, Body>) {
  const { idempotencyKey } = useIdempotencyKey();
  const { isDirty } = form.formState;
  const submit = submitTo(form, async (body) => {
    const news = await save({ body, idempotencyKey });
    if (news === null) return;
    toast.success(news);
    sheet.onClose();
  });

  return (
    <Sheet
      open
      isDirty={isDirty}
      footer={<SaveFooter control={form.control} label={submitLabel} onPress={submit} />}
      {...sheet}
    >
      {children}
    </Sheet>
  );
}
