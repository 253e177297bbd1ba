import { Readable } from 'node:stream';
import { ENTRY_LABELS } from '@pg-booking/shared/rules/dues';
import { roomsLabel } from '@pg-booking/shared/rules/stayText';
import { METHOD_LABELS, type LedgerLine } from '@pg-booking/shared/schemas/dues';
import Papa from 'papaparse';
import type { Context } from '../../context';
import type { Caller } from '../accounts/caller';
import { roomsOfBookings } from '../beds/holds';
import { billedStaysOf } from './access';
import { withDues, type StayDues } from './ledger';
import type { EntryRow } from './tables';

// Without it Excel reads UTF-8 as the local code page, and garbles names in Indian scripts.
const BYTE_ORDER_MARK = '\uFEFF';
const STARTS_LIKE_A_FORMULA = /^[=+\-@\t\r]/;
const STAYS_AT_ONCE = 50;

const COLUMNS = [
  'PG',
  'Resident',
  'Booking',
  'Date',
  'Entry',
  'Details',
  'Method',
  'Receipt',
  'Amount',
  'Change in dues',
  'Balance',
  'Voided because',
  'Room',
];

const LINE_LABELS: Record<LedgerLine['kind'], string> = {
  ...ENTRY_LABELS,
  opening: 'Opening balance',
  stay: 'Day stay',
  rent: 'Rent',
};

const detailsOf = ({ kind, label, period }: EntryRow) => (kind === 'rentRevision' ? `From ${period}` : label);

/** The lines of the balance, and between them the entries that leave it alone: deposits, revisions, voids. */
function rowsOf({ lines, entries }: StayDues) {
  const entryOf = new Map(entries.map((entry) => [entry.id, entry]));
  const counted = new Set(lines.map(({ id }) => id));
  const uncounted = entries
    .filter(({ id }) => !counted.has(id))
    .map((entry) => ({ ...entry, amount: 0 }))
    .reverse();
  let balance = 0;
  return [...lines, ...uncounted]
    .sort((a, b) => a.datedOn.localeCompare(b.datedOn))
    .map(({ id, datedOn, kind, label, amount: change }) => {
      const entry = entryOf.get(id);
      balance += change;
      return [
        datedOn,
        LINE_LABELS[kind],
        entry ? detailsOf(entry) : label,
        entry?.method && METHOD_LABELS[entry.method],
        entry?.receiptNumber,
        entry?.amount ?? change,
        change,
        balance,
        entry?.voidReason,
      ];
    });
}

const asCsv = (rows: unknown[][]) => Papa.unparse(rows, { escapeFormulae: STARTS_LIKE_A_FORMULA });

/** A few stays at a time, so that years of ledgers neither fill the memory nor hold up other requests. */
export async function ledgerCsv(ctx: Context, owner: Caller) {
  const stays = await billedStaysOf(ctx, owner);
  async function* parts() {
    yield BYTE_ORDER_MARK + asCsv([COLUMNS]);
    while (stays.length > 0) {
      const batch = stays.splice(0, STAYS_AT_ONCE);
      const roomsOf = await roomsOfBookings(ctx, batch);
      const rows = (await withDues(ctx, batch)).flatMap(({ booking, dues }) => {
        const rooms = roomsLabel(roomsOf(booking));
        return rowsOf(dues).map((row) => [booking.pgName, booking.guestName, booking.id, ...row, rooms]);
      });
      if (rows.length > 0) yield `\r\n${asCsv(rows)}`;
    }
  }
  return Readable.from(parts(), { objectMode: false });
}
