import { formatRupees } from '@pg-booking/shared/rules/money';
import { plural } from '@pg-booking/shared/rules/text';
import type { PgDetail } from '@pg-booking/shared/schemas/pgs';
import { Section, Text, ValueRow } from '@/components/ui';

const inRent = (isIncluded: boolean) => (isIncluded ? 'Included in rent' : 'Not included');

export function MonthlyTerms({ pg }: { pg: PgDetail }) {
  if (!pg.allowsMonth) return null;
  return (
    <Section title="For a monthly stay">
      <ValueRow label="Deposit" value={pg.deposit > 0 ? formatRupees(pg.deposit) : 'None'} />
      <ValueRow label="Food" value={inRent(pg.foodIncluded)} />
      <ValueRow label="Electricity" value={inRent(pg.electricityIncluded)} />
      <ValueRow label="Notice to leave" value={pg.noticeDays > 0 ? plural(pg.noticeDays, 'day') : 'None'} />
    </Section>
  );
}

export function HouseRules({ pg: { gateTime, visitors, houseRules } }: { pg: PgDetail }) {
  if (!gateTime && !visitors && !houseRules) return null;
  return (
    <Section title="House rules">
      {gateTime !== '' && <ValueRow label="Gate time" value={gateTime} />}
      {visitors !== '' && <ValueRow label="Visitors" value={visitors} />}
      {houseRules !== '' && <Text>{houseRules}</Text>}
    </Section>
  );
}
