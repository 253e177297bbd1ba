import { zodResolver } from '@hookform/resolvers/zod';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { claimSplit, type Claim, type Ledger } from '@pg-booking/shared/schemas/dues';
import { useForm } from 'react-hook-form';
import { FormRupeeField, FormSheet } from '@/components/ui';

export interface Split {
  rent?: number;
  deposit?: number;
}

interface SplitSheetProps {
  claim: Claim;
  ledger: Ledger;
  likely: Split;
  record: (split: Split) => Promise<string | null>;
  onClose: () => void;
}

/** Records a reported sum that may be partly or wholly the deposit. */
export function SplitSheet({ claim, ledger, likely, record, onClose }: SplitSheetProps) {
  const form = useForm({ resolver: zodResolver(claimSplit), defaultValues: likely });
  return (
    <FormSheet
      title={`Record ${formatRupees(claim.amount)}`}
      submitLabel="Save"
      form={form}
      onClose={onClose}
      save={({ body: { rent = 0, deposit } }) => record({ rent, deposit })}
    >
      <FormRupeeField control={form.control} name="rent" label="As rent and charges" />
      <FormRupeeField
        control={form.control}
        name="deposit"
        label="As deposit"
        hint={`Held so far: ${formatRupees(ledger.depositHeld)} of the ${formatRupees(ledger.deposit)} agreed.`}
      />
    </FormSheet>
  );
}
