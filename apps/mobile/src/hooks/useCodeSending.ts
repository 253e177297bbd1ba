import { toApiError } from '@pg-booking/client';
import { useEffect, useState } from 'react';
import { useSendCodeMutation } from '@/store/accountsApi';

/** Sends sign-in codes and counts down to the next one. */
export function useCodeSending() {
  const [sendCode, { isLoading: isSending }] = useSendCodeMutation();
  const [last, setLast] = useState({ phone: '', resendAt: 0 });
  const [now, setNow] = useState(Date.now);
  const secondsLeft = Math.max(0, Math.ceil((last.resendAt - now) / 1000));
  const isWaiting = secondsLeft > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  function wait(phone: string, seconds: number) {
    const startedAt = Date.now();
    setNow(startedAt);
    setLast({ phone, resendAt: startedAt + seconds * 1000 });
  }

  async function send(phone: string) {
    // Coming back with the same number returns to the code already sent.
    if (phone === last.phone && isWaiting) return;
    try {
      wait(phone, (await sendCode({ body: { phone } }).unwrap()).resendAfter);
    } catch (error) {
      const { retryAfter } = toApiError(error);
      if (retryAfter && phone === last.phone) wait(phone, retryAfter);
      throw error;
    }
  }

  return { send, isSending, secondsLeft, phone: last.phone };
}

export type CodeSending = ReturnType<typeof useCodeSending>;
