import { toApiError } from '@pg-booking/client';
import { useRef } from 'react';
import { useConfirm } from '@/components/ui';

/** Sends a payment, and asks the owner first if the server has one just like it. Null means they declined. */
export function useRecordAgain() {
  const confirm = useConfirm();
  // Kept until the save succeeds, so that a retry after a lost reply sends the very same body.
  const isConfirmed = useRef(false);

  return async function record<Saved>(send: (confirmed: boolean) => Promise<Saved>): Promise<Saved | null> {
    try {
      const saved = await send(isConfirmed.current);
      isConfirmed.current = false;
      return saved;
    } catch (error) {
      const { code, message } = toApiError(error);
      if (code !== 'confirmation_needed') throw error;
      isConfirmed.current = await confirm({
        title: 'Same payment twice?',
        message,
        confirmLabel: 'Record again',
      });
      return isConfirmed.current ? record(send) : null;
    }
  };
}
