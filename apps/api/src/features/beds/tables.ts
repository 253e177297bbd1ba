import type { Day, Instant } from '@pg-booking/shared/rules/dates';
import type { Generated, Selectable } from 'kysely';

export interface BedsTables {
  rooms: {
    id: string;
    pgId: string;
    number: string;
    label: Generated<string>;
    sharing: number;
    beds: number;
    monthlyRent: number;
    dayRate: number;
    archivedAt: Instant | null;
  };
  holds: {
    id: string;
    pgId: string;
    roomId: string;
    bookingId: string | null;
    blockReason: string | null;
    beds: number;
    startsOn: Day;
    endsOn: Day;
  };
}

export type RoomRow = Selectable<BedsTables['rooms']>;
export type HoldRow = Selectable<BedsTables['holds']>;
