import { zodResolver } from '@hookform/resolvers/zod';
import { messageOf } from '@pg-booking/client';
import { reasonBody } from '@pg-booking/shared/schemas/admin';
import { useEffect, useRef, useState } from 'react';
import { useForm, useFormState, type UseFormReturn } from 'react-hook-form';
import { Button, type ButtonVariant } from './Button';
import { Field } from './Field';
import { Notice } from './Tinted';

interface DecisionProps {
  label: string;
  /** What will happen, and who is told. */
  effect: string;
  needsReason?: boolean;
  variant?: ButtonVariant;
  onDecide: (body: { reason: string }) => { unwrap: () => Promise<unknown> };
}

type ReasonForm = UseFormReturn<{ reason: string }>;

function DecisionDialog({
  label,
  effect,
  needsReason,
  variant,
  onDecide,
  form,
  onClose,
}: DecisionProps & { form: ReasonForm; onClose: () => void }) {
  const dialog = useRef<HTMLDialogElement>(null);
  const { register, handleSubmit, setError, reset } = form;
  const { errors, isSubmitting } = useFormState({ control: form.control });
  useEffect(() => dialog.current?.showModal(), []);

  // Closing the element itself gives the focus back to the button that opened it.
  const close = () => dialog.current?.close();

  async function decide(body: { reason: string }) {
    try {
      await onDecide(body).unwrap();
      reset();
      close();
    } catch (error) {
      setError('root', { message: messageOf(error) });
    }
  }

  return (
    <dialog
      ref={dialog}
      aria-label={label}
      onClose={onClose}
      className="w-[30rem] rounded-3xl p-6 text-ink backdrop:bg-ink/50"
    >
      <form onSubmit={(event) => handleSubmit(decide)(event)} className="flex flex-col gap-4">
        <h2>{label}</h2>
        <p className="note">{effect}</p>
        {needsReason && (
          <Field label="Reason" error={errors.reason?.message}>
            {(field) => <textarea rows={4} {...field} {...register('reason')} />}
          </Field>
        )}
        {errors.root && <Notice tone="danger">{errors.root.message}</Notice>}
        <div className="row justify-end">
          <Button onClick={close}>Cancel</Button>
          <Button type="submit" variant={variant === 'danger' ? 'danger' : 'primary'} disabled={isSubmitting}>
            {label}
          </Button>
        </div>
      </form>
    </dialog>
  );
}

/** A button that says what it will do, takes a reason where one is needed, and shows a refusal in place. */
export function Decision(props: DecisionProps) {
  const [isOpen, setOpen] = useState(false);
  // Held here, so that a reason is still there after closing the dialog to look at the page again.
  const form = useForm({
    resolver: props.needsReason ? zodResolver(reasonBody) : undefined,
    defaultValues: { reason: '' },
  });
  function close() {
    form.clearErrors();
    setOpen(false);
  }
  return (
    <>
      <Button variant={props.variant} onClick={() => setOpen(true)}>
        {props.label}
      </Button>
      {isOpen && <DecisionDialog {...props} form={form} onClose={close} />}
    </>
  );
}
