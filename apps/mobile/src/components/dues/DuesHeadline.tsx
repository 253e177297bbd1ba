import { formatDay, type Day } from '@pg-booking/shared/rules/dates';
import { formatRupees } from '@pg-booking/shared/rules/money';
import type { DuesTotals } from '@pg-booking/shared/schemas/dues';
import type { StayType } from '@pg-booking/shared/schemas/kinds';
import { View } from 'react-native';
import { Card, Pill, Progress, Text, ValueRow } from '@/components/ui';

function Standing({ dues: { overdueSince, outstanding, dueNow, advance } }: { dues: DuesTotals }) {
  if (overdueSince) return <Pill tone="danger" label={`Overdue since ${formatDay(overdueSince, 'D MMM')}`} />;
  if (advance > 0) return <Pill tone="good" label={`${formatRupees(advance)} in advance`} />;
  return outstanding + dueNow === 0 && <Pill tone="good" label="Nothing due" />;
}

export function DuesHeadline({ dues, type, today }: { dues: DuesTotals; type: StayType; today: Day }) {
  const { outstanding, charged, credited, dueNow, nextDueDate, nextDueAmount } = dues;
  const label = type === 'day' ? 'Amount due' : 'Outstanding';
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-start justify-between gap-2">
        <View accessible aria-label={`${label} ${formatRupees(outstanding)}`}>
          <Text variant="small" tone="muted">
            {label}
          </Text>
          <Text variant="title" role="none">
            {formatRupees(outstanding)}
          </Text>
        </View>
        <Standing dues={dues} />
      </View>
      {charged > 0 && (
        <View className="gap-2">
          <Progress label="Share settled" value={credited} max={charged} />
          <ValueRow label={type === 'day' ? 'Total' : 'Charged so far'} value={formatRupees(charged)} />
          <ValueRow label="Paid or credited" value={formatRupees(credited)} />
        </View>
      )}
      {dueNow > 0 && (
        <ValueRow label={nextDueDate === today ? 'Due today' : 'Due now'} value={formatRupees(dueNow)} />
      )}
      {nextDueDate && <ValueRow label="Next due date" value={formatDay(nextDueDate)} />}
      {nextDueDate && nextDueDate !== today && (
        <ValueRow
          label="Next rent"
          value={nextDueAmount > 0 ? formatRupees(nextDueAmount) : 'Already paid'}
        />
      )}
    </Card>
  );
}
