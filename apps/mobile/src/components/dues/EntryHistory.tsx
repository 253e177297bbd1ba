import { formatDay, formatMonth } from '@pg-booking/shared/rules/dates';
import { ENTRY_LABELS } from '@pg-booking/shared/rules/dues';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { METHOD_LABELS, type Entry, type EntryKind, type Ledger } from '@pg-booking/shared/schemas/dues';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon, ListRow, Text, type IconName } from '@/components/ui';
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
  const rows = ledger.entries.map((entry) => (
    <ListRow
      key={entry.id}
      icon={ICONS[entry.kind]}
      tone={entry.voidedAt ? 'muted' : undefined}
      title={ENTRY_LABELS[entry.kind]}
      subtitle={subtitleOf(entry)}
      onPress={actionOf(entry)}
      right={
        <View className="flex-row items-center gap-1">
          <Text
            weight="semibold"
            tone={entry.voidedAt ? 'muted' : 'ink'}
            className={entry.voidedAt ? 'line-through' : ''}
          >
            {formatRupees(entry.amount)}
          </Text>
          <View className="w-4">
            {actionOf(entry) && <Icon name="chevron-forward" size={16} tone="muted" />}
          </View>
        </View>
      }
    />
  ));
  return (
    <>
      <ShortList rows={rows} />
      {voiding && <VoidSheet entry={voiding} onClose={() => setVoiding(undefined)} />}
    </>
  );
}
