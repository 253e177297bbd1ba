import { zodResolver } from '@hookform/resolvers/zod';
import { formatMonth } from '@pg-booking/shared/rules/dates';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { revisionBody, type Ledger } from '@pg-booking/shared/schemas/dues';
import { useForm } from 'react-hook-form';
import { FormChips, FormRupeeField, FormSheet } from '@/components/ui';
import { useReviseRentMutation } from '@/store/duesApi';
import { monthOptions } from './options';

export const revisableMonths = ({ schedule, today }: Ledger) => schedule.filter(({ dueOn }) => dueOn > today);

export function RevisionSheet({ ledger, onClose }: { ledger: Ledger; onClose: () => void }) {
  const months = revisableMonths(ledger);
  const [reviseRent] = useReviseRentMutation();
  const form = useForm({
    resolver: zodResolver(revisionBody),
    defaultValues: { rent: months[0]?.amount ?? 0, fromMonth: months[0]?.period ?? '' },
  });
  return (
    <FormSheet
      title="Revise the rent"
      submitLabel="Save new rent"
      form={form}
      onClose={onClose}
      save={async (request) => {
        const { amount, period } = await reviseRent({
          params: { id: ledger.bookingId },
          ...request,
        }).unwrap();
        return `Rent is ${formatRupees(amount)} from ${formatMonth(period)}`;
      }}
    >
      <FormRupeeField
        control={form.control}
        name="rent"
        label="New monthly rent"
        hint="The resident is told. Earlier months stay as they are."
      />
      <FormChips
        control={form.control}
        name="fromMonth"
        label="From"
        options={monthOptions(months.map(({ period }) => period))}
      />
    </FormSheet>
  );
}
