import { toApiError } from '@pg-booking/client';
import { toast, useConfirm } from '@/components/ui';

/** Reports how a one-tap change to a stay went. */
export const reportOutcome = (saving: Promise<unknown>, success: string) =>
  saving.then(() => toast.success(success), toast.error);

/** Saves an end date, asking first if the server says that it takes back rent. False if the owner declines. */
export function useConfirmedEnding() {
  const ask = useConfirm();
  return async (save: (confirm: boolean) => Promise<unknown>) => {
    try {
      await save(false);
    } catch (cause) {
      const { code, message } = toApiError(cause);
      if (code !== 'confirmation_needed') throw cause;
      if (!(await ask({ title: 'Remove this rent?', message, confirmLabel: 'Remove rent', danger: true })))
        return false;
      await save(true);
    }
    return true;
  };
}
