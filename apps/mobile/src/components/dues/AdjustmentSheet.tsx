import { zodResolver } from '@hookform/resolvers/zod';
import { ENTRY_LABELS } from '@pg-booking/shared/rules/dues';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { adjustmentBody, type AdjustmentKind, type Ledger } from '@pg-booking/shared/schemas/dues';
import { useForm } from 'react-hook-form';
import { FormChips, FormField, FormRupeeField } from '@/components/ui';
import { useAddAdjustmentMutation } from '@/store/duesApi';
import { FormSheet } from './FormSheet';

const GROUPS = {
  adjustment: {
    title: 'Add an entry',
    kinds: ['charge', 'discount', 'refund'],
    example: 'Electricity for March',
  },
  deposit: {
    title: 'Update the deposit',
    kinds: ['depositReceived', 'depositApplied', 'depositReturned'],
    example: 'In cash at move-in',
  },
} satisfies Record<string, { title: string; kinds: AdjustmentKind[]; example: string }>;

interface AdjustmentSheetProps {
  ledger: Ledger;
  group: keyof typeof GROUPS;
  onClose: () => void;
}

export function AdjustmentSheet({ ledger, group, onClose }: AdjustmentSheetProps) {
  const { title, kinds, example } = GROUPS[group];
  const [addAdjustment] = useAddAdjustmentMutation();
  const form = useForm({
    resolver: zodResolver(adjustmentBody),
    defaultValues: { kind: kinds[0], label: '' },
  });
  return (
    <FormSheet
      title={title}
      submitLabel="Save entry"
      form={form}
      onClose={onClose}
      save={async (request) => {
        const { kind, amount } = await addAdjustment({
          params: { id: ledger.bookingId },
          ...request,
        }).unwrap();
        return `${ENTRY_LABELS[kind]}: ${formatRupees(amount)}`;
      }}
    >
      <FormChips
        control={form.control}
        name="kind"
        label="Kind"
        options={kinds.map((value) => ({ value, label: ENTRY_LABELS[value] }))}
      />
      <FormRupeeField control={form.control} name="amount" label="Amount" />
      <FormField
        control={form.control}
        name="label"
        label="Description"
        placeholder={example}
        hint="The resident sees this."
      />
    </FormSheet>
  );
}
