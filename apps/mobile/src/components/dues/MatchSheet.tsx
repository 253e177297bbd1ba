import { zodResolver } from '@hookform/resolvers/zod';
import { formatDay } from '@pg-booking/shared/rules/dates';
import { ENTRY_LABELS } from '@pg-booking/shared/rules/dues';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { duesRoutes, type Claim, type Entry } from '@pg-booking/shared/schemas/dues';
import { useForm, useWatch } from 'react-hook-form';
import { FormChips, FormSheet, Notice } from '@/components/ui';
import { useMatchClaimMutation } from '@/store/duesApi';

interface MatchSheetProps {
  claim: Claim;
  choices: Entry[];
  onClose: () => void;
}

export function MatchSheet({ claim, choices, onClose }: MatchSheetProps) {
  const [matchClaim] = useMatchClaimMutation();
  const form = useForm({
    resolver: zodResolver(duesRoutes.matchClaim.body),
    defaultValues: { paymentId: choices.find(({ amount }) => amount === claim.amount)?.id ?? '' },
  });
  const chosenId = useWatch({ control: form.control, name: 'paymentId' });
  const chosen = choices.find(({ id }) => id === chosenId);
  const options = choices.map(({ id, kind, amount, datedOn }) => ({
    value: id,
    label: `${formatRupees(amount)} · ${formatDay(datedOn)} · ${ENTRY_LABELS[kind]}`,
  }));
  return (
    <FormSheet
      title={`Match ${formatRupees(claim.amount)}`}
      submitLabel="Match"
      form={form}
      onClose={onClose}
      save={async ({ body }) => {
        await matchClaim({ params: { id: claim.id }, body }).unwrap();
        return 'Matched';
      }}
    >
      <FormChips control={form.control} name="paymentId" label="Which one is it?" options={options} />
      {chosen && chosen.amount !== claim.amount && (
        <Notice
          tone="caution"
          title="The amounts differ"
          message={`They reported ${formatRupees(claim.amount)} and you recorded ${formatRupees(chosen.amount)}. Matching adds nothing to the ledger.`}
        />
      )}
    </FormSheet>
  );
}
