import { formatDay } from '@pg-booking/shared/rules/dates';
import { formatRupees, sumOf } from '@pg-booking/shared/rules/money';
import type { LedgerLine } from '@pg-booking/shared/schemas/dues';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Sheet, Text, ValueRow } from '@/components/ui';
import { LedgerRow } from './LedgerRow';

/** Every dated line behind the balance. */
export function Statement({ lines }: { lines: LedgerLine[] }) {
  const [isOpen, setOpen] = useState(false);
  const balance = sumOf(lines, ({ amount }) => amount);
  return (
    <>
      <Button variant="link" icon="list-outline" label="See how it adds up" onPress={() => setOpen(true)} />
      <Sheet open={isOpen} onClose={() => setOpen(false)} title="Statement">
        <View>
          {lines.map(({ id, label, datedOn, amount }) => (
            <LedgerRow key={id} title={label} detail={formatDay(datedOn)}>
              <Text weight="medium" tone={amount < 0 ? 'good' : 'ink'}>
                {formatRupees(amount)}
              </Text>
            </LedgerRow>
          ))}
          <ValueRow
            total
            label={balance < 0 ? 'In credit' : 'Balance'}
            value={formatRupees(Math.abs(balance))}
          />
        </View>
      </Sheet>
    </>
  );
}
