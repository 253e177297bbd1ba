import { zodResolver } from '@hookform/resolvers/zod';
import { nextPayable } from '@pg-booking/shared/rules/dues';
import { claimBody, type Ledger } from '@pg-booking/shared/schemas/dues';
import { useForm } from 'react-hook-form';
import { FormChips, FormDateField, FormField, FormRupeeField, FormSheet, Text } from '@/components/ui';
import { useClaimPaymentMutation } from '@/store/duesApi';
import { METHOD_OPTIONS } from './options';

export function ClaimSheet({ ledger, onClose }: { ledger: Ledger; onClose: () => void }) {
  const [claimPayment] = useClaimPaymentMutation();
  const form = useForm({
    resolver: zodResolver(claimBody),
    defaultValues: {
      amount: nextPayable(ledger) || undefined,
      paidOn: ledger.today,
      method: 'upi' as const,
      reference: '',
    },
  });
  return (
    <FormSheet
      title="Tell the owner you have paid"
      submitLabel="Send to owner"
      form={form}
      onClose={onClose}
      save={async (request) => {
        await claimPayment({ params: { id: ledger.bookingId }, ...request }).unwrap();
        return 'Sent to the owner';
      }}
    >
      <Text variant="small" tone="muted">
        Your dues change once the owner has checked and recorded it.
      </Text>
      <FormRupeeField control={form.control} name="amount" label="Amount" />
      <FormDateField control={form.control} name="paidOn" label="Paid on" max={ledger.today} />
      <FormChips control={form.control} name="method" label="Paid by" options={METHOD_OPTIONS} />
      <FormField
        control={form.control}
        name="reference"
        label="Reference"
        hint="The UPI transaction ID or UTR. Not needed for cash."
      />
    </FormSheet>
  );
}
