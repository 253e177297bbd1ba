import type { Day, Instant } from '@pg-booking/shared/rules/dates';
import type { BookingStatus, StayType } from '@pg-booking/shared/schemas/kinds';
import type { Generated, Selectable } from 'kysely';

export interface BookingsTables {
  bookings: {
    id: string;
    pgId: string;
    userId: string | null;
    addedByOwner: Generated<boolean>;
    acceptedAt: Instant | null;
    guestName: string;
    guestPhone: string | null;
    enteredAs: string | null;
    type: StayType;
    sharing: number;
    beds: number;
    checkIn: Day;
    checkOut: Day | null;
    note: Generated<string>;
    rate: number;
    total: number | null;
    deposit: Generated<number>;
    noticeDays: Generated<number>;
    foodIncluded: Generated<boolean>;
    electricityIncluded: Generated<boolean>;
    billFrom: Day | null;
    openingBalance: Generated<number>;
    status: BookingStatus;
    rejectReason: string | null;
    endReason: string | null;
    wardenId: string | null;
    leavingOn: Day | null;
    noticeGivenOn: Day | null;
    noticeRaisedAt: Instant | null;
    createdAt: Instant;
    answeredAt: Instant | null;
    closedAt: Instant | null;
    lastMove: string | null;
    recountOn: Generated<Day>;
    remindAt: Generated<Instant>;
  };
}

export type BookingRow = Selectable<BookingsTables['bookings']>;

/** A booking with what its replies and notifications need of its PG. */
export interface Booking extends BookingRow {
  ownerId: string;
  pgName: string;
}
