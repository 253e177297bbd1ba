import { isBilled } from '@pg-booking/shared/rules/dues';
import { formatRupees } from '@pg-booking/shared/rules/money';
import type { BookingDetail } from '@pg-booking/shared/schemas/bookings';
import type { Ledger } from '@pg-booking/shared/schemas/dues';
import { View } from 'react-native';
import { Claims } from '@/components/dues/Claims';
import { DuesHeadline } from '@/components/dues/DuesHeadline';
import { EntryHistory } from '@/components/dues/EntryHistory';
import { OwnerActions } from '@/components/dues/OwnerActions';
import { RentSchedule } from '@/components/dues/RentSchedule';
import { ResidentActions } from '@/components/dues/ResidentActions';
import { SettlementPanel } from '@/components/dues/SettlementPanel';
import { Statement } from '@/components/dues/Statement';
import { ListRow, QueryView, Section } from '@/components/ui';
import { useBookingPolling } from '@/hooks/useBookingPolling';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useSession } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { useLedgerQuery } from '@/store/duesApi';

function LedgerSections({ ledger, booking }: { ledger: Ledger; booking: BookingDetail }) {
  const { isOwner } = useSession();
  const isOffline = useIsOffline();
  const { lines, schedule, settlement, deposit, depositHeld } = ledger;
  return (
    <View className="gap-6">
      <View className="gap-3">
        <Claims ledger={ledger} isOwner={isOwner} />
        {isOwner ? (
          <OwnerActions ledger={ledger} guestName={booking.guestName} />
        ) : (
          <ResidentActions ledger={ledger} />
        )}
        {deposit + depositHeld > 0 && (
          <ListRow
            icon="lock-closed-outline"
            title={`Deposit held: ${formatRupees(depositHeld)}`}
            subtitle={`${formatRupees(deposit)} agreed, kept apart from rent`}
          />
        )}
        {settlement && <SettlementPanel {...settlement} />}
      </View>
      {schedule.length > 0 && (
        <Section title="Rent schedule">
          <RentSchedule schedule={schedule} />
        </Section>
      )}
      <Section title="Payment history">
        <EntryHistory ledger={ledger} canVoid={isOwner && !isOffline} />
        {lines.length > 0 && <Statement lines={lines} />}
      </Section>
    </View>
  );
}

function BilledDues({ booking }: { booking: BookingDetail }) {
  const query = useLedgerQuery({ params: { id: booking.id } }, useBookingPolling());
  const today = useToday();
  return (
    <Section title="Dues">
      <DuesHeadline dues={query.currentData ?? booking} type={booking.type} today={today} />
      <QueryView query={query}>{(ledger) => <LedgerSections ledger={ledger} booking={booking} />}</QueryView>
    </Section>
  );
}

/** A stay's ledger. Resident and owner see the same figures, each with their own actions. */
export const DuesPanel = ({ booking }: { booking: BookingDetail }) =>
  isBilled(booking.status) && <BilledDues booking={booking} />;
