import type { Ledger } from '@pg-booking/shared/schemas/dues';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Chip } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { AdjustmentSheet } from './AdjustmentSheet';
import { PaymentSheet } from './PaymentSheet';
import { revisableMonths, RevisionSheet } from './RevisionSheet';

export function OwnerActions({ ledger, guestName }: { ledger: Ledger; guestName: string }) {
  const [sheet, setSheet] = useState<'payment' | 'adjustment' | 'deposit' | 'revision'>();
  const disabled = useIsOffline();
  const close = () => setSheet(undefined);
  return (
    <>
      <Button label="Record payment" icon="add" disabled={disabled} onPress={() => setSheet('payment')} />
      <View className="flex-row flex-wrap gap-x-2">
        <Chip label="Charge, discount or refund" disabled={disabled} onPress={() => setSheet('adjustment')} />
        {ledger.type === 'month' && (
          <Chip label="Update deposit" disabled={disabled} onPress={() => setSheet('deposit')} />
        )}
        {revisableMonths(ledger).length > 0 && (
          <Chip label="Revise rent" disabled={disabled} onPress={() => setSheet('revision')} />
        )}
      </View>
      {sheet === 'payment' && (
        <PaymentSheet stay={{ ...ledger, id: ledger.bookingId }} name={guestName} onClose={close} />
      )}
      {(sheet === 'adjustment' || sheet === 'deposit') && (
        <AdjustmentSheet ledger={ledger} group={sheet} onClose={close} />
      )}
      {sheet === 'revision' && <RevisionSheet ledger={ledger} onClose={close} />}
    </>
  );
}
