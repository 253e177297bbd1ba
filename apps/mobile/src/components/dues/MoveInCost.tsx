import { formatRupees } from '@pg-booking/shared/rules/money';
import { plural } from '@pg-booking/shared/rules/text';
import { Panel, ValueRow } from '@/components/ui';

interface MoveInCostProps {
  rent: number;
  deposit: number;
  noticeDays: number;
  foodIncluded: boolean;
  electricityIncluded: boolean;
}

const inclusion = (isIncluded: boolean) => (isIncluded ? 'Included' : 'Not included');

export function MoveInCost({
  rent,
  deposit,
  noticeDays,
  foodIncluded,
  electricityIncluded,
}: MoveInCostProps) {
  return (
    <>
      <Panel>
        <ValueRow label="First month’s rent" value={formatRupees(rent)} />
        <ValueRow label="Deposit" value={deposit > 0 ? formatRupees(deposit) : 'None'} />
        <ValueRow total label="To pay at move-in" value={formatRupees(rent + deposit)} />
      </Panel>
      <Panel>
        <ValueRow label="Notice period" value={noticeDays > 0 ? plural(noticeDays, 'day') : 'None'} />
        <ValueRow label="Food" value={inclusion(foodIncluded)} />
        <ValueRow label="Electricity" value={inclusion(electricityIncluded)} />
      </Panel>
    </>
  );
}
