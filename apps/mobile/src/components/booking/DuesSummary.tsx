import { formatDay } from '@pg-booking/shared/rules/dates';
import { formatRupees } from '@pg-booking/shared/rules/money';
import type { StayType } from '@pg-booking/shared/schemas/kinds';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useMyDuesQuery } from '@/store/duesApi';

const STAYS = { month: 'monthly stays', day: 'day stays' };

/** What the seeker owes over all their stays of one type, past ones included. */
export function DuesSummary({ type }: { type: StayType }) {
  const query = useMyDuesQuery();
  const dues = query.data?.[type];
  if (!dues && query.error)
    return (
      <Button
        variant="link"
        label="Your dues did not load. Retry"
        busy={query.isFetching}
        onPress={query.refetch}
      />
    );
  const otherType = type === 'month' ? 'day' : 'month';
  const owedElsewhere = query.data?.[otherType].outstanding ?? 0;
  if (!dues || (dues.stays === 0 && owedElsewhere === 0)) return null;

  const { outstanding, dueNow, next } = dues;
  return (
    <View className="gap-1 rounded-2xl bg-brand p-4">
      <Text variant="small" tone="white">
        Outstanding on {STAYS[type]}
      </Text>
      <Text variant="title" role="none" tone="white">
        {formatRupees(outstanding)}
      </Text>
      {dueNow > 0 ? (
        <Text variant="small" tone="white">{`Rent of ${formatRupees(dueNow)} is due now`}</Text>
      ) : (
        next && (
          <Text
            variant="small"
            tone="white"
          >{`Next payment: ${formatRupees(next.amount)} on ${formatDay(next.dueOn, 'D MMM')}, ${next.pgName}`}</Text>
        )
      )}
      {owedElsewhere > 0 && (
        <Text
          variant="small"
          tone="white"
        >{`You also owe ${formatRupees(owedElsewhere)} on ${STAYS[otherType]}`}</Text>
      )}
    </View>
  );
}
