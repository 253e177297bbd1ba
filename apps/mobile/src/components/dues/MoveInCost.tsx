import { formatRupees } from '@pg-booking/shared/rules/money';
import { Panel, Section, ValueRow } from '@/components/ui';
import { DepositRow, MonthlyTerms, type Terms } from './MonthlyTerms';

export function MoveInCost({ rent, terms }: { rent: number; terms: Terms }) {
  return (
    <Section title="Cost and terms">
      <Panel>
        <ValueRow label="First month’s rent" value={formatRupees(rent)} />
        <DepositRow deposit={terms.deposit} />
        <ValueRow total label="Move-in total" value={formatRupees(rent + terms.deposit)} />
      </Panel>
      <Panel>
        <MonthlyTerms terms={terms} />
      </Panel>
    </Section>
  );
}
