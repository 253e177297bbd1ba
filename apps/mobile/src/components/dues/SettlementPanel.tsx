import { formatDay, type Day } from '@pg-booking/shared/rules/dates';
import { formatRupees } from '@pg-booking/shared/rules/money';
import type { Settlement } from '@pg-booking/shared/schemas/dues';
import { Panel, QueryView, Text, ValueRow } from '@/components/ui';
import { useSettlementQuery } from '@/store/duesApi';

const outcomeOf = (net: number) =>
  net === 0 ? 'Left to settle' : net > 0 ? 'Resident pays' : 'Owner returns';

export function SettlementPanel({ endOn, outstanding, advance, depositHeld, net }: Settlement) {
  return (
    <Panel>
      <Text weight="semibold">Final settlement on {formatDay(endOn)}</Text>
      <ValueRow label="Unpaid dues" value={formatRupees(outstanding)} />
      {advance > 0 && <ValueRow label="Less paid in advance" value={formatRupees(advance)} />}
      {depositHeld > 0 && <ValueRow label="Less deposit held" value={formatRupees(depositHeld)} />}
      <ValueRow total label={outcomeOf(net)} value={formatRupees(Math.abs(net))} />
    </Panel>
  );
}

/** How a monthly stay's account would close, before its end is saved. */
export function SettlementPreview({ bookingId, endOn }: { bookingId: string; endOn: Day }) {
  const query = useSettlementQuery({ params: { id: bookingId }, query: { endOn } });
  return <QueryView query={query}>{(settlement) => <SettlementPanel {...settlement} />}</QueryView>;
}
