import type { Ledger } from '@pg-booking/shared/schemas/dues';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Button, ListRow, toast } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { ClaimSheet } from './ClaimSheet';

const copy = (upiId: string) => setStringAsync(upiId).then(() => toast.success('UPI ID copied'), toast.error);

export function ResidentActions({ ledger }: { ledger: Ledger }) {
  const [isClaiming, setClaiming] = useState(false);
  const isOffline = useIsOffline();
  const { upiId, outstanding, dueNow, nextDueDate } = ledger;
  if (outstanding + dueNow === 0 && !nextDueDate) return null;
  return (
    <>
      {upiId ? (
        <ListRow
          icon="wallet-outline"
          title={upiId}
          subtitle="Owner’s UPI ID"
          right={
            <Button
              small
              variant="secondary"
              label="Copy"
              accessibilityLabel="Copy UPI ID"
              onPress={() => copy(upiId)}
            />
          }
        />
      ) : null}
      <Button variant="outline" label="I have paid" disabled={isOffline} onPress={() => setClaiming(true)} />
      {isClaiming && <ClaimSheet ledger={ledger} onClose={() => setClaiming(false)} />}
    </>
  );
}
