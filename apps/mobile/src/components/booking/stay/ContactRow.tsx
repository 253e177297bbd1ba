import { formatPhone } from '@pg-booking/shared/rules/phone';
import { CallButton } from '@/components/common/CallButton';
import { ListRow, type IconName } from '@/components/ui';

interface ContactRowProps {
  icon: IconName;
  title: string;
  /** Names the button, as in "Call warden". */
  who: 'guest' | 'warden' | 'owner';
  phone: string | null;
  isSample: boolean;
  /** Said before the number. */
  caption?: string;
}

export function ContactRow({ icon, title, who, phone, isSample, caption }: ContactRowProps) {
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={[caption, phone && formatPhone(phone)].filter(Boolean).join('\n')}
      right={
        phone ? <CallButton compact phone={phone} label={`Call ${who}`} isSample={isSample} /> : undefined
      }
    />
  );
}
