import { formatPhone } from '@pg-booking/shared/rules/phone';
import { plural } from '@pg-booking/shared/rules/text';
import type { BookingDetail } from '@pg-booking/shared/schemas/bookings';
import { sharingLabel } from '@pg-booking/shared/schemas/kinds';
import { View } from 'react-native';
import { CallButton } from '@/components/common/CallButton';
import { ListRow } from '@/components/ui';

export function RoomAndWarden({ booking: { rooms, warden, sharing, pg } }: { booking: BookingDetail }) {
  if (rooms.length === 0) return null;
  return (
    <View>
      {rooms.map(({ id, number, beds }) => (
        <ListRow
          key={id}
          icon="bed-outline"
          title={`Room ${number}`}
          subtitle={`${sharingLabel(sharing)} · ${plural(beds, 'bed')}`}
        />
      ))}
      {warden && (
        <ListRow
          icon="person-outline"
          title={warden.name}
          subtitle={warden.phone ? `Warden · ${formatPhone(warden.phone)}` : 'Warden'}
        />
      )}
      {warden?.phone ? (
        <View className="pt-2">
          <CallButton phone={warden.phone} label="Call warden" isSample={pg.isSample} />
        </View>
      ) : null}
    </View>
  );
}
