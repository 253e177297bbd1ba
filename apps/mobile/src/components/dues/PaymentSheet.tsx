import { zodResolver } from '@hookform/resolvers/zod';
import { addMonths, monthOf } from '@pg-booking/shared/rules/dates';
import { nextPayable } from '@pg-booking/shared/rules/dues';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { paymentBody, type DuesTotals } from '@pg-booking/shared/schemas/dues';
import type { StayType } from '@pg-booking/shared/schemas/kinds';
import { useForm } from 'react-hook-form';
import { FormChips, FormDateField, FormField, FormRupeeField, FormSheet } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useRecordPaymentMutation } from '@/store/duesApi';
import { METHOD_OPTIONS, monthOptions } from './options';
import { useRecordAgain } from './useRecordAgain';

interface PaymentSheetProps {
  stay: DuesTotals & { id: string; type: StayType };
  name: string;
  onClose: () => void;
}

export function PaymentSheet({ stay, name, onClose }: PaymentSheetProps) {
  const today = useToday();
  const [recordPayment] = useRecordPaymentMutation();
  const record = useRecordAgain();
  const form = useForm({
    resolver: zodResolver(paymentBody),
    defaultValues: {
      amount: nextPayable(stay) || undefined,
      paidOn: today,
      method: 'upi' as const,
      period: stay.payingFor,
      reference: '',
    },
  });
  const months = [-1, 0, 1].map((step) => monthOf(addMonths(`${stay.payingFor}-01`, step)));

  return (
    <FormSheet
      title={`Payment from ${name}`}
      submitLabel="Save payment"
      form={form}
      onClose={onClose}
      save={async ({ body, idempotencyKey }) => {
        const saved = await record((confirmed) =>
          recordPayment({ params: { id: stay.id }, body: { ...body, confirmed }, idempotencyKey }).unwrap(),
        );
        return saved && `${formatRupees(saved.amount)} recorded, receipt ${saved.receiptNumber}`;
      }}
    >
      <FormRupeeField control={form.control} name="amount" label="Amount" />
      <FormDateField control={form.control} name="paidOn" label="Paid on" max={today} />
      <FormChips control={form.control} name="method" label="Paid by" options={METHOD_OPTIONS} />
      {stay.type === 'month' && (
        <FormChips
          control={form.control}
          name="period"
          label="Month on the receipt"
          options={monthOptions(months)}
        />
      )}
      <FormField control={form.control} name="reference" label="Reference (optional)" />
    </FormSheet>
  );
}
