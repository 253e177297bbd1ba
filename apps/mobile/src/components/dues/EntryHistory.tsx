import { formatDay, formatMonth } from '@pg-booking/shared/rules/dates';
import { ENTRY_LABELS } from '@pg-booking/shared/rules/dues';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { METHOD_LABELS, type Entry, type EntryKind, type Ledger } from '@pg-booking/shared/schemas/dues';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Text, type IconName } from '@/components/ui';
import { LedgerRow } from './LedgerRow';
import { ShortList } from './ShortList';
import { VoidSheet } from './VoidSheet';

const ICONS: Record<EntryKind, IconName> = {
  payment: 'receipt-outline',
  charge: 'flash-outline',
  discount: 'pricetag-outline',
  refund: 'arrow-undo-outline',
  depositReceived: 'lock-closed-outline',
  depositApplied: 'swap-horizontal-outline',
  depositReturned: 'lock-open-outline',
  rentRevision: 'calendar-outline',
};

function subtitleOf({ kind, datedOn, method, label, period, voidReason }: Entry) {
  const detail =
    kind === 'rentRevision' ? `From ${formatMonth(period)}` : method ? METHOD_LABELS[method] : label;
  return [formatDay(datedOn), detail, voidReason && `Voided: ${voidReason}`].filter(Boolean).join(' · ');
}

export function EntryHistory({ ledger, canVoid }: { ledger: Ledger; canVoid: boolean }) {
  const navigation = useNavigation();
  const [voiding, setVoiding] = useState<Entry>();

  function actionOf(entry: Entry) {
    if (entry.kind === 'payment')
      return () => navigation.navigate('Receipt', { bookingId: ledger.bookingId, paymentId: entry.id });
    return canVoid && !entry.voidedAt ? () => setVoiding(entry) : undefined;
  }

  if (ledger.entries.length === 0) return <Text tone="muted">No payments recorded yet.</Text>;
  const rows = ledger.entries.map((entry) => {
    const [title, detail, amount] = [ENTRY_LABELS[entry.kind], subtitleOf(entry), formatRupees(entry.amount)];
    const onPress = actionOf(entry);
    return (
      <LedgerRow
        key={entry.id}
        icon={ICONS[entry.kind]}
        title={title}
        detail={detail}
        action={onPress && { label: `${title}, ${detail}, ${amount}`, onPress }}
      >
        <Text
          weight="semibold"
          tone={entry.voidedAt ? 'muted' : 'ink'}
          className={entry.voidedAt ? 'line-through' : ''}
        >
          {amount}
        </Text>
      </LedgerRow>
    );
  });
  return (
    <>
      <ShortList rows={rows} />
      {voiding && <VoidSheet entry={voiding} onClose={() => setVoiding(undefined)} />}
    </>
  );
}
