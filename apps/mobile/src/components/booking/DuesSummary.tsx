import { formatDay } from '@pg-booking/shared/rules/dates';
import { formatRupees } from '@pg-booking/shared/rules/money';
import type { StayType } from '@pg-booking/shared/schemas/kinds';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useMyDuesQuery } from '@/store/duesApi';

/** What the seeker owes over all their stays of one type, past ones included. */
export function DuesSummary({ type }: { type: StayType }) {
  const query = useMyDuesQuery();
  useRefetchOnFocus(query);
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
  if (!dues?.stays) return null;

  const { outstanding, dueNow, next } = dues;
  return (
    <View className="gap-1 rounded-2xl bg-brand p-4">
      <Text variant="small" tone="white">
        Total outstanding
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
    </View>
  );
}
