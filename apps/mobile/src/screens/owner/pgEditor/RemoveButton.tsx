import { messageOf } from '@pg-booking/client';
import { useState } from 'react';
import { Problem } from '@/components/owner/wizard/Problem';
import { Button, useConfirm } from '@/components/ui';

interface RemoveButtonProps {
  label: string;
  question: string;
  consequence?: string;
  remove: () => { unwrap: () => Promise<unknown> };
  onRemoved: () => void;
}

/** Asks first, and shows a refusal in place. */
export function RemoveButton({ label, question, consequence, remove, onRemoved }: RemoveButtonProps) {
  const confirm = useConfirm();
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function askAndRemove() {
    if (!(await confirm({ title: question, message: consequence, confirmLabel: 'Remove', danger: true })))
      return;
    setBusy(true);
    await remove()
      .unwrap()
      .then(onRemoved, (error: unknown) => setProblem(messageOf(error)));
    setBusy(false);
  }

  return (
    <>
      <Problem message={problem} />
      <Button variant="danger" label={label} busy={isBusy} onPress={askAndRemove} />
    </>
  );
}
