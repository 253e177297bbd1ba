import { zodResolver } from '@hookform/resolvers/zod';
import { formatDay } from '@pg-booking/shared/rules/dates';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { duesRoutes, type Claim, type Payment } from '@pg-booking/shared/schemas/dues';
import { useForm } from 'react-hook-form';
import { FormChips, FormSheet } from '@/components/ui';
import { useMatchClaimMutation } from '@/store/duesApi';

interface MatchSheetProps {
  claim: Claim;
  payments: Payment[];
  onClose: () => void;
}

export function MatchSheet({ claim, payments, onClose }: MatchSheetProps) {
  const [matchClaim] = useMatchClaimMutation();
  const likeliest = payments.find(({ amount }) => amount === claim.amount) ?? payments[0];
  const form = useForm({
    resolver: zodResolver(duesRoutes.matchClaim.body),
    defaultValues: { paymentId: likeliest?.id ?? '' },
  });
  const options = payments.map(({ id, amount, paidOn, receiptNumber }) => ({
    value: id,
    label: `${formatRupees(amount)} · ${formatDay(paidOn)} · No. ${receiptNumber}`,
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
      <FormChips control={form.control} name="paymentId" label="Which payment is it?" options={options} />
    </FormSheet>
  );
}
