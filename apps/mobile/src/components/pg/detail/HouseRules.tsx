import type { PgDetail } from '@pg-booking/shared/schemas/pgs';
import { DepositRow, MonthlyTerms } from '@/components/dues/MonthlyTerms';
import { Section, Text, ValueRow } from '@/components/ui';

export function MonthlyStayTerms({ pg }: { pg: PgDetail }) {
  if (!pg.allowsMonth) return null;
  return (
    <Section title="For a monthly stay">
      <DepositRow deposit={pg.deposit} />
      <MonthlyTerms terms={pg} />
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
