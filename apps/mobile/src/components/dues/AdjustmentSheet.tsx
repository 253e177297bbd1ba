import { zodResolver } from '@hookform/resolvers/zod';
import { depositToReceive } from '@pg-booking/shared/rules/claims';
import { ENTRY_LABELS, payableNow } from '@pg-booking/shared/rules/dues';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { adjustmentBody, type AdjustmentKind, type Ledger } from '@pg-booking/shared/schemas/dues';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormChips, FormField, FormRupeeField, FormSheet } from '@/components/ui';
import { useAddAdjustmentMutation } from '@/store/duesApi';

const GROUPS = {
  adjustment: {
    title: 'Add an entry',
    kinds: ['charge', 'discount', 'refund'],
    description: { label: 'Description', placeholder: 'Electricity for March' },
  },
  deposit: {
    title: 'Update the deposit',
    kinds: ['depositReceived', 'depositApplied', 'depositReturned'],
    description: { label: 'Description (optional)', placeholder: 'In cash' },
  },
} satisfies Record<string, { title: string; kinds: AdjustmentKind[]; description: object }>;

/** The whole of what can be moved, which is usually what the owner means. */
function likelyAmount(kind: AdjustmentKind | undefined, ledger: Ledger) {
  const { depositHeld, advance } = ledger;
  if (kind === 'refund') return advance;
  if (kind === 'depositReceived') return depositToReceive(ledger);
  if (kind === 'depositApplied') return Math.min(depositHeld, payableNow(ledger));
  return kind === 'depositReturned' ? depositHeld : 0;
}

interface AdjustmentSheetProps {
  ledger: Ledger;
  group: keyof typeof GROUPS;
  onClose: () => void;
}

export function AdjustmentSheet({ ledger, group, onClose }: AdjustmentSheetProps) {
  const { title, kinds, description } = GROUPS[group];
  const [addAdjustment] = useAddAdjustmentMutation();
  const isSettling = group === 'deposit' && ledger.settlement !== null;
  const firstKind = (isSettling && kinds.find((kind) => likelyAmount(kind, ledger) > 0)) || kinds[0];
  const form = useForm({
    resolver: zodResolver(adjustmentBody),
    defaultValues: { kind: firstKind, label: '' },
  });
  const amount = likelyAmount(useWatch({ control: form.control, name: 'kind' }), ledger);
  useEffect(() => {
    // Only null empties the box: undefined would bring back the first suggestion.
    if (!form.getFieldState('amount').isDirty) form.setValue('amount', (amount || null) as number);
  }, [form, amount]);
  return (
    <FormSheet
      title={title}
      submitLabel="Save entry"
      form={form}
      onClose={onClose}
      save={async (request) => {
        const saved = await addAdjustment({
          params: { id: ledger.bookingId },
          ...request,
        }).unwrap();
        return `${ENTRY_LABELS[saved.kind]}: ${formatRupees(saved.amount)}`;
      }}
    >
      <FormChips
        control={form.control}
        name="kind"
        label="Kind"
        options={kinds.map((value) => ({ value, label: ENTRY_LABELS[value] }))}
      />
      <FormRupeeField control={form.control} name="amount" label="Amount" />
      <FormField control={form.control} name="label" {...description} hint="The resident sees this." />
    </FormSheet>
  );
}
