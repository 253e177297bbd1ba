import { groupBy } from '@pg-booking/shared/rules/bedsFree';
import { monthOf } from '@pg-booking/shared/rules/dates';
import { computeDues, isBilled, type BilledStay, type Dues } from '@pg-booking/shared/rules/dues';
import type { Payment } from '@pg-booking/shared/schemas/dues';
import type { Context } from '../../context';
import { insertAll } from '../../db/bulk';
import { newId } from '../../db/ids';
import { prepared } from '../../db/prepared';
import type { EntryRow } from './tables';

type Stay = BilledStay & { id: string };

export interface StayDues extends Dues {
  /** Both newest first, voided ones included. */
  entries: EntryRow[];
  payments: Payment[];
}

/** A list of one for a payment, and empty for any other entry. */
export function paymentsIn({ datedOn, label, method, receiptNumber, ...entry }: EntryRow): Payment[] {
  if (method === null || receiptNumber === null) return [];
  return [{ ...entry, paidOn: datedOn, reference: label, method, receiptNumber }];
}

const selectEntries = prepared<[bookingIds: string[]], EntryRow>(
  'SELECT * FROM ledger_entries WHERE booking_id = ANY($1) ORDER BY dated_on DESC, id DESC',
);

/** Only a stay that was confirmed can have entries, so requests cost no query. */
async function entriesOf(ctx: Context, bookings: readonly Stay[]) {
  const ids = bookings.filter(({ status }) => isBilled(status)).map(({ id }) => id);
  return ids.length > 0 ? selectEntries(ctx.db, ids) : [];
}

const duesFrom = (ctx: Context, booking: Stay, entries: EntryRow[]): StayDues => ({
  ...computeDues(booking, entries, ctx.today),
  entries,
  payments: entries.flatMap(paymentsIn),
});

/** Each booking beside its dues, in the order given. One query, however many there are. */
export async function withDues<Booking extends Stay>(ctx: Context, bookings: readonly Booking[]) {
  const entries = groupBy(await entriesOf(ctx, bookings), ({ bookingId }) => bookingId);
  return bookings.map((booking) => ({
    booking,
    dues: duesFrom(ctx, booking, entries.get(booking.id) ?? []),
  }));
}

export const duesOfBooking = async (ctx: Context, booking: Stay) =>
  duesFrom(ctx, booking, await entriesOf(ctx, [booking]));

export type NewEntry = Pick<EntryRow, 'bookingId' | 'kind' | 'amount'> & Partial<EntryRow>;

export const entryRow = (ctx: Context, fields: NewEntry): EntryRow => ({
  id: newId(),
  datedOn: ctx.today,
  period: monthOf(ctx.today),
  label: '',
  method: null,
  receiptNumber: null,
  receivedBy: null,
  createdAt: ctx.now,
  voidedAt: null,
  voidReason: null,
  ...fields,
});

/** For residents whose deposit the owner already holds. Amounts of 0 are skipped. */
export const recordDepositReceived = (ctx: Context, deposits: { bookingId: string; amount: number }[]) =>
  insertAll(
    ctx.db,
    'ledgerEntries',
    deposits
      .filter(({ amount }) => amount > 0)
      .map(({ bookingId, amount }) => entryRow(ctx, { bookingId, amount, kind: 'depositReceived' })),
  );
