import { plural } from '@pg-booking/shared/rules/text';
import type { BookingDetail } from '@pg-booking/shared/schemas/bookings';
import { sharingLabel } from '@pg-booking/shared/schemas/kinds';
import { ListRow } from '@/components/ui';
import { ContactRow } from './ContactRow';

export function RoomAndWarden({ booking: { rooms, warden, sharing, pg } }: { booking: BookingDetail }) {
  return (
    <>
      {rooms.map(({ id, number, beds }) => (
        <ListRow
          key={id}
          icon="bed-outline"
          title={`Room ${number}`}
          subtitle={`${sharingLabel(sharing)} · ${plural(beds, 'bed')}`}
        />
      ))}
      {warden && (
        <ContactRow
          icon="person-outline"
          title={warden.name}
          caption="Warden"
          who="warden"
          phone={warden.phone}
          isSample={pg.isSample}
        />
      )}
    </>
  );
}
