import { formatPhone } from '@pg-booking/shared/rules/phone';
import { setStringAsync } from 'expo-clipboard';
import { Button, IconButton, toast, useConfirm } from '@/components/ui';
import { dial } from '@/services/dialer';

interface CallButtonProps {
  phone: string;
  label: string;
  /** A sample PG's numbers are made up, and may be a stranger's. */
  isSample?: boolean;
  /** Shows the icon alone. */
  compact?: boolean;
}

export function CallButton({ phone, label, isSample, compact }: CallButtonProps) {
  const confirm = useConfirm();

  async function call() {
    if (isSample) return toast.info('This is a sample PG, so there is nobody to call.');
    if (await dial(phone)) return;
    const wantsCopy = await confirm({
      title: formatPhone(phone),
      message: 'This device cannot place calls. Dial the number from a phone.',
      confirmLabel: 'Copy',
      cancelLabel: 'Close',
    });
    if (wantsCopy && (await setStringAsync(phone))) toast.success('Number copied');
  }

  if (compact) return <IconButton icon="call-outline" tone="brand" label={label} onPress={call} />;
  return <Button small icon="call-outline" label={label} onPress={call} />;
}
