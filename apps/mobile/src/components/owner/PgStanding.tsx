import type { OwnerPg } from '@pg-booking/shared/schemas/pgs';
import { View } from 'react-native';
import { Pill, Text } from '@/components/ui';
import { useIsSuspended } from '@/hooks/useIsSuspended';

const STANDINGS = {
  draft: { label: 'Draft', tone: 'quiet', note: 'Not published yet' },
  pending: { label: 'Pending', tone: 'waiting', note: 'Goes live once you are verified' },
  suspended: { label: 'Not live', tone: 'danger', note: 'Out of search while your account is suspended' },
  live: { label: 'Live', tone: 'good', note: 'Seekers can find it' },
  hidden: { label: 'Hidden', tone: 'quiet', note: 'Seekers cannot find it' },
} as const;

export function PgStanding({ pg }: { pg: Pick<OwnerPg, 'status' | 'operatorHiddenReason'> }) {
  const isSuspended = useIsSuspended();
  const { label, tone, note } = STANDINGS[isSuspended && pg.status === 'pending' ? 'suspended' : pg.status];
  const reason = pg.operatorHiddenReason;
  return (
    <View className="flex-row items-center gap-2">
      <Pill label={label} tone={tone} />
      <Text variant="small" tone={reason ? 'danger' : 'muted'} className="flex-1">
        {reason ? `Hidden by our team: ${reason}` : note}
      </Text>
    </View>
  );
}
