import type { Day, Instant, Month } from '@pg-booking/shared/rules/dates';
import type { Claim, EntryKind, PaymentMethod } from '@pg-booking/shared/schemas/dues';
import type { Generated } from 'kysely';

export interface EntryRow {
  id: string;
  bookingId: string;
  kind: EntryKind;
  amount: number;
  datedOn: Day;
  period: Month;
  label: string;
  method: PaymentMethod | null;
  receiptNumber: number | null;
  receivedBy: string | null;
  createdAt: Instant;
  voidedAt: Instant | null;
  voidReason: string | null;
}

export interface Standing {
  bookingId: string;
  ownerId: string;
  outstanding: number;
  dueNow: number;
  claimsWaiting: number;
  listedSince: Day | null;
  expected: Record<Month, number>;
  collected: Record<Month, number>;
  lastMonth: Month;
}

export interface DuesTables {
  ledgerEntries: EntryRow;
  receiptBooks: { ownerId: string; lastNumber: Generated<number>; pan: Generated<string> };
  paymentClaims: Claim & { bookingId: string; createdAt: Instant };
  rentReminders: { bookingId: string; dueOn: Day; daysBefore: number };
  standings: Standing;
}
