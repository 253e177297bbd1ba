import { ENTRY_LABELS } from '@pg-booking/shared/rules/dues';
import { formatRupees } from '@pg-booking/shared/rules/money';
import type { Entry } from '@pg-booking/shared/schemas/dues';
import { useVoidEntryMutation } from '@/store/duesApi';
import { WhySheet } from './WhySheet';

export function VoidSheet({
  entry,
  onClose,
}: {
  entry: Pick<Entry, 'id' | 'kind' | 'amount'>;
  onClose: () => void;
}) {
  const [voidEntry] = useVoidEntryMutation();
  return (
    <WhySheet
      title={`Void “${ENTRY_LABELS[entry.kind]}, ${formatRupees(entry.amount)}”`}
      submitLabel="Void it"
      hint="It stays in the history, struck out, and the resident is told."
      onClose={onClose}
      save={async (body) => {
        await voidEntry({ params: { id: entry.id }, body }).unwrap();
        return 'Voided';
      }}
    />
  );
}
