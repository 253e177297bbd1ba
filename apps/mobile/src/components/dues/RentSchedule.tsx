import { formatDay, formatMonth } from '@pg-booking/shared/rules/dates';
import { formatRupees } from '@pg-booking/shared/rules/money';
import type { ScheduleMonth } from '@pg-booking/shared/schemas/dues';
import { View } from 'react-native';
import { ListRow, Pill, type PillTone } from '@/components/ui';
import { ShortList } from './ShortList';

const STATES: Record<ScheduleMonth['state'], { label: string; tone: PillTone }> = {
  paid: { label: 'Paid', tone: 'good' },
  partPaid: { label: 'Part paid', tone: 'waiting' },
  due: { label: 'Due', tone: 'info' },
  overdue: { label: 'Overdue', tone: 'danger' },
  upcoming: { label: 'Upcoming', tone: 'quiet' },
};

export function RentSchedule({ schedule }: { schedule: ScheduleMonth[] }) {
  const rows = schedule.map(({ period, dueOn, amount, paid, state }) => (
    <ListRow
      key={period}
      title={`${formatMonth(period)} · ${formatRupees(amount)}`}
      subtitle={`Due ${formatDay(dueOn, 'D MMM')}${state === 'partPaid' ? ` · ${formatRupees(amount - paid)} left` : ''}`}
      right={
        <View>
          <Pill {...STATES[state]} />
        </View>
      }
    />
  ));
  return <ShortList rows={rows} fromEnd />;
}
