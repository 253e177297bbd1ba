import { alternativesTo, type DayStayPlan } from '@pg-booking/shared/rules/alternatives';
import { formatDay } from '@pg-booking/shared/rules/dates';
import type { BedCalendar } from '@pg-booking/shared/schemas/beds';
import { sharingLabel } from '@pg-booking/shared/schemas/kinds';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/ui';

interface AlternativesProps {
  wanted: DayStayPlan;
  calendar: BedCalendar;
  onPick: (plan: DayStayPlan) => void;
}

export function Alternatives({ wanted, calendar, onPick }: AlternativesProps) {
  const plans = alternativesTo(wanted, calendar, calendar.today);
  if (!plans.length) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-6 grow-0"
      contentContainerClassName="gap-2 px-6"
    >
      {plans.map((plan) => {
        const dates = `${formatDay(plan.checkIn, 'D MMM')} – ${formatDay(plan.checkOut, 'D MMM')}`;
        const label = `Try ${plan.sharing === wanted.sharing ? dates : sharingLabel(plan.sharing)}`;
        return <Chip key={label} label={label} onPress={() => onPick(plan)} />;
      })}
    </ScrollView>
  );
}
