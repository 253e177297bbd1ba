import { plural } from '@pg-booking/shared/rules/text';
import type { Debtor } from '@pg-booking/shared/schemas/dues';
import { useState } from 'react';
import { CollectionsCard } from '@/components/dues/CollectionsCard';
import { DebtorCard } from '@/components/dues/DebtorCard';
import { PaymentSheet } from '@/components/dues/PaymentSheet';
import { Button, EmptyState, PagedList, Screen, toast } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useToday } from '@/hooks/useToday';
import { saveCsv } from '@/services/documents';
import { useExportLedgerMutation, useWhoOwesInfiniteQuery } from '@/store/duesApi';

function ExportButton() {
  const [exportLedger, { isLoading, reset }] = useExportLedgerMutation();
  const today = useToday();
  const isOffline = useIsOffline();
  const download = () =>
    exportLedger()
      .unwrap()
      // Reading a reply as text drops the byte order mark, which Excel needs.
      .then((csv) => saveCsv(`ledger-${today}.csv`, csv.replace(/^\uFEFF?/, '\uFEFF')))
      .catch(toast.error)
      .finally(reset);
  return (
    <Button
      small
      variant="secondary"
      icon="download-outline"
      label="CSV"
      accessibilityLabel="Export ledger as CSV"
      busy={isLoading}
      disabled={isOffline}
      onPress={download}
    />
  );
}

export function WhoOwesScreen() {
  const query = useWhoOwesInfiniteQuery();
  const today = useToday();
  const [paying, setPaying] = useState<Debtor>();
  const totals = query.currentData?.pages[0];
  const subtitle = totals?.count ? `${plural(totals.count, 'stay')}, oldest dues first` : undefined;
  return (
    <Screen tab title="Who owes" subtitle={subtitle} right={<ExportButton />} scroll={false}>
      <PagedList
        query={query}
        header={totals && <CollectionsCard totals={totals} />}
        renderItem={(debtor: Debtor) => (
          <DebtorCard debtor={debtor} today={today} onRecord={() => setPaying(debtor)} />
        )}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title="Nobody owes you anything"
            message="Residents appear here on the day their rent falls due."
          />
        }
      />
      {paying && <PaymentSheet stay={paying} name={paying.name} onClose={() => setPaying(undefined)} />}
    </Screen>
  );
}
