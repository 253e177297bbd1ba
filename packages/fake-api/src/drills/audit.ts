import type { Services } from '@pg-booking/api/context';
import { pathOfUpload } from '@pg-booking/api/features/uploads/store';
import { thumbnailOf } from '@pg-booking/shared/rules/photos';
import { sql } from 'kysely';
import sharp from 'sharp';
import type { Acknowledged } from './traffic';

const toldTimes = (kind: string) =>
  `(SELECT count(*) FROM notifications n WHERE n.booking_id = b.id AND n.user_id = b.user_id AND n.kind = '${kind}')`;

/** Each query finds records that a half-applied or doubled write would leave. */
const MUST_BE_NONE = {
  'holds that disagree with their booking': `SELECT id FROM bookings b
    WHERE coalesce((SELECT sum(beds) FROM holds WHERE booking_id = b.id), 0) <> (status = 'Confirmed')::int * beds`,
  'oversold nights': `SELECT h.id FROM holds h JOIN rooms r ON r.id = h.room_id WHERE r.beds <
    (SELECT sum(beds) FROM holds o WHERE o.room_id = h.room_id AND o.starts_on <= h.starts_on AND h.starts_on < o.ends_on)`,
  'approvals not told exactly once': `SELECT id FROM bookings b WHERE status = 'Confirmed' AND ${toldTimes('statusChange')} <> 1`,
  'payments not told exactly once': `SELECT id FROM bookings b
    WHERE ${toldTimes('paymentRecorded')} <> (SELECT count(*) FROM ledger_entries WHERE booking_id = b.id)`,
  'reminders not told exactly once': `SELECT id FROM bookings b
    WHERE ${toldTimes('rentDue')} <> (SELECT count(*) FROM rent_reminders WHERE booking_id = b.id)`,
  'gaps in receipt numbers': `SELECT 1 FROM ledger_entries HAVING count(DISTINCT receipt_number) <> max(receipt_number)
    OR count(*) <> (SELECT sum(last_number) FROM receipt_books)`,
  'idempotency keys without a reply': 'SELECT key FROM idempotency_keys WHERE reply IS NULL',
};

/** Every way in which the stored data differs from what `startTraffic` was told. */
export async function audit(services: Services, acknowledged: Acknowledged) {
  const faults: string[] = [];
  const find = async (query: string) =>
    (await sql.raw<Record<string, unknown>>(query).execute(services.db)).rows.map((row) =>
      Object.values(row).join(' '),
    );

  async function compare(query: string, told: string[]) {
    const stored = new Set(await find(query));
    for (const record of told) if (!stored.delete(record)) faults.push(`lost: ${record}`);
    for (const record of stored) faults.push(`never acknowledged: ${record}`);
  }
  await compare(
    `SELECT id, status FROM bookings WHERE type = 'day'`,
    [...acknowledged.bookings].map((entry) => entry.join(' ')),
  );
  await compare('SELECT id FROM ledger_entries', acknowledged.payments);
  await compare(
    `SELECT url FROM uploads JOIN users u ON u.id = user_id WHERE role = 'seeker'`,
    acknowledged.uploads,
  );

  for (const [fault, query] of Object.entries(MUST_BE_NONE))
    for (const record of await find(query)) faults.push(`${fault}: ${record}`);

  for (const url of new Set(acknowledged.uploads.flatMap((full) => [full, thumbnailOf(full)]))) {
    await sharp(pathOfUpload(services, url))
      .raw()
      .toBuffer()
      .catch(() => faults.push(`missing or cut picture: ${url}`));
  }
  return faults;
}
