import { monthOf } from '@pg-booking/shared/rules/dates';
import { computeDues, type BilledStay, type Dues } from '@pg-booking/shared/rules/dues';
import type { Payment } from '@pg-booking/shared/schemas/dues';
import type { Context } from '../../context';
import { anyOf, insertAll } from '../../db/bulk';
import { newId } from '../../db/ids';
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

/** Each booking beside its dues, in the order given. One query, however many there are. */
export async function withDues<Booking extends Stay>(ctx: Context, bookings: readonly Booking[]) {
  const rows = await ctx.db
    .selectFrom('ledgerEntries')
    .selectAll()
    .where('bookingId', '=', anyOf(bookings.map(({ id }) => id)))
    .orderBy('datedOn', 'desc')
    .orderBy('id', 'desc')
    .execute();
  const entriesOf = new Map(bookings.map(({ id }) => [id, [] as EntryRow[]]));
  for (const row of rows) entriesOf.get(row.bookingId)?.push(row);

  return bookings.map((booking) => {
    const entries = entriesOf.get(booking.id) ?? [];
    const dues: StayDues = {
      ...computeDues(booking, entries, ctx.today),
      entries,
      payments: entries.flatMap(paymentsIn),
    };
    return { booking, dues };
  });
}

/** Loads the dues of all these bookings in one query, and gives a look-up by booking id. */
export async function duesOfBookings(ctx: Context, bookings: readonly Stay[]) {
  const found = new Map((await withDues(ctx, bookings)).map(({ booking, dues }) => [booking.id, dues]));
  return (bookingId: string) => {
    const dues = found.get(bookingId);
    if (!dues) throw new Error('The dues of that booking were not loaded.');
    return dues;
  };
}

export const duesOfBooking = async (ctx: Context, booking: Stay) =>
  (await duesOfBookings(ctx, [booking]))(booking.id);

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
