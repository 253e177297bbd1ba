import { formatDay, formatMonth } from '@pg-booking/shared/rules/dates';
import { formatRupees } from '@pg-booking/shared/rules/money';
import type { ScheduleMonth } from '@pg-booking/shared/schemas/dues';
import { Pill, type PillTone } from '@/components/ui';
import { LedgerRow } from './LedgerRow';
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
    <LedgerRow
      key={period}
      title={`${formatMonth(period)} · ${formatRupees(amount)}`}
      detail={`Due ${formatDay(dueOn, 'D MMM')}${state === 'partPaid' ? ` · ${formatRupees(amount - paid)} left` : ''}`}
    >
      <Pill {...STATES[state]} />
    </LedgerRow>
  ));
  return <ShortList rows={rows} fromEnd />;
}
