import { Button, toast } from '@/components/ui';
import type { CodeSending } from '@/hooks/useCodeSending';

const asClock = (seconds: number) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export function ResendCode({ sending: { send, isSending, secondsLeft, phone } }: { sending: CodeSending }) {
  return (
    <Button
      variant="link"
      label={secondsLeft > 0 ? `Resend code in ${asClock(secondsLeft)}` : 'Resend code'}
      disabled={secondsLeft > 0}
      busy={isSending}
      onPress={() => send(phone).then(() => toast.success('A new code is on its way'), toast.error)}
    />
  );
}
