import { formatRupees } from '@pg-booking/shared/rules/money';
import type { Receipt } from '@pg-booking/shared/schemas/dues';
import { useState } from 'react';
import { View } from 'react-native';
import { PanSheet } from '@/components/dues/PanSheet';
import { receiptHtml, receiptRows, receiptTitle, voidNote } from '@/components/dues/receiptText';
import { VoidSheet } from '@/components/dues/VoidSheet';
import {
  Body,
  Button,
  Card,
  Footer,
  Notice,
  QueryView,
  Screen,
  Text,
  toast,
  ValueRow,
} from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';
import { printPage, sharePageAsPdf } from '@/services/documents';
import { useReceiptQuery } from '@/store/duesApi';

function OwnerTools({ receipt }: { receipt: Receipt }) {
  const [sheet, setSheet] = useState<'pan' | 'void'>();
  const disabled = useIsOffline();
  const close = () => setSheet(undefined);
  return (
    <View className="gap-2">
      {!receipt.voidedAt && (
        <Button variant="danger" label="Void payment" disabled={disabled} onPress={() => setSheet('void')} />
      )}
      <Button
        variant="link"
        label={receipt.ownerPan ? 'Change your PAN' : 'Add your PAN to receipts'}
        disabled={disabled}
        onPress={() => setSheet('pan')}
      />
      {sheet === 'void' && <VoidSheet entry={{ ...receipt, kind: 'payment' }} onClose={close} />}
      {sheet === 'pan' && <PanSheet pan={receipt.ownerPan ?? ''} onClose={close} />}
    </View>
  );
}

function ReceiptPage({ receipt }: { receipt: Receipt }) {
  const { isOwner } = useSession();
  const voided = voidNote(receipt);
  const print = () => printPage(receiptHtml(receipt)).catch(toast.error);
  const share = () =>
    sharePageAsPdf?.(`receipt-${receipt.receiptNumber}.pdf`, receiptHtml(receipt)).catch(toast.error);
  return (
    <>
      <Body>
        {voided ? <Notice tone="danger" title="This receipt is void" message={voided} /> : null}
        <Card className="gap-3">
          <View className="gap-1 border-b border-line pb-4">
            <Text variant="small" weight="medium" tone="brand">
              {receiptTitle(receipt)}
            </Text>
            <Text variant="title" role="none" className={voided ? 'line-through' : ''}>
              {formatRupees(receipt.amount)}
            </Text>
            <Text variant="small" tone="muted">
              {receipt.amountInWords}
            </Text>
          </View>
          {receiptRows(receipt).map(([label, value]) => (
            <ValueRow key={label} label={label} value={value} />
          ))}
        </Card>
        {isOwner && <OwnerTools receipt={receipt} />}
      </Body>
      <Footer>
        <View className="flex-row flex-wrap gap-3">
          {sharePageAsPdf && (
            <Button className="grow" variant="outline" icon="share-outline" label="Share" onPress={share} />
          )}
          <Button
            className="max-w-full grow"
            icon="print-outline"
            label={sharePageAsPdf ? 'Print' : 'Print or save as PDF'}
            onPress={print}
          />
        </View>
      </Footer>
    </>
  );
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  const query = useReceiptQuery({ params: { id: route.params.paymentId } });
  return (
    <Screen title="Receipt" scroll={false}>
      <QueryView query={query}>{(receipt) => <ReceiptPage receipt={receipt} />}</QueryView>
    </Screen>
  );
}
