import { formatRupees } from '@pg-booking/shared/rules/money';
import { nightsPricedFor } from '@pg-booking/shared/rules/price';
import { plural } from '@pg-booking/shared/rules/text';
import type { BookingDetail } from '@pg-booking/shared/schemas/bookings';
import { sharingLabel } from '@pg-booking/shared/schemas/kinds';
import { DepositRow, MonthlyTerms } from '@/components/dues/MonthlyTerms';
import { Panel, Section, Text, ValueRow } from '@/components/ui';

/** The price and terms as they were when the stay was requested. */
export function StayTerms({ booking }: { booking: BookingDetail }) {
  const { type, sharing, rate, currentRate, beds, total, deposit, note } = booking;
  return (
    <>
      <Section title={type === 'day' ? 'Price' : 'Rent and terms'}>
        <Panel>
          <ValueRow label="Sharing" value={sharingLabel(sharing)} />
          {type === 'day' ? (
            <>
              <ValueRow label="A bed for a night" value={formatRupees(rate)} />
              <ValueRow
                label="Booked"
                value={`${plural(beds, 'bed')} × ${plural(nightsPricedFor(booking), 'night')}`}
              />
              <ValueRow total label="Total" value={formatRupees(total ?? 0)} />
            </>
          ) : (
            <>
              <DepositRow deposit={deposit} />
              <MonthlyTerms terms={booking} />
              {currentRate !== rate && <ValueRow label="Rent when booked" value={formatRupees(rate)} />}
              <ValueRow total label="Monthly rent" value={formatRupees(currentRate)} />
            </>
          )}
        </Panel>
      </Section>
      {note ? (
        <Section title="Note to the owner">
          <Text tone="muted">{note}</Text>
        </Section>
      ) : null}
    </>
  );
}
