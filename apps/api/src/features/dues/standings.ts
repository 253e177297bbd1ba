import { addMonths, monthOf, OPEN_END, type Day, type Month } from '@pg-booking/shared/rules/dates';
import {
  computeDues,
  figuresByMonth,
  payableNow,
  type BilledStay,
  type CountedEntry,
  type Dues,
} from '@pg-booking/shared/rules/dues';
import { inTransaction, type Context } from '../../context';
import { anyOf, insertAll } from '../../db/bulk';
import { prepared } from '../../db/prepared';
import type { Standing } from './tables';

// A standing is the result of `computeDues`, kept so that Who owes need not work out every stay for each page.
// A booking's `recountOn` says until when it holds: a write sets that to the past, and time reaches it otherwise.

const CHART_MONTHS = 6;
const STAYS_AT_ONCE = 2000;

export const chartMonths = (today: Day) =>
  Array.from({ length: CHART_MONTHS }, (_, at) => monthOf(addMonths(today, at + 1 - CHART_MONTHS)));

const selectOutdated = prepared<[ownerId: string, today: Day], { id: string }>(`
  SELECT b.id FROM pgs JOIN bookings b ON b.pg_id = pgs.id
  WHERE owner_id = $1 AND b.status IN ('Confirmed', 'Completed') AND recount_on <= $2`);

// A write to a ledger updates its booking, so under this lock none can slip between the count and its saving.
const lockStays = prepared<[ids: string[]], BilledStay & { id: string }>(`
  SELECT id, type, status, check_in, check_out, rate, total, bill_from, opening_balance, created_at
  FROM bookings WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE`);

// One JSON value a stay, since reading years of entries as rows took most of the time.
const selectLedgers = prepared<
  [ids: string[]],
  { id: string; entries: CountedEntry[]; claimsWaiting: number }
>(`
  SELECT stay AS id,
    (SELECT coalesce(json_agg(e), '[]') FROM (
      SELECT id, kind, amount, dated_on AS "datedOn", period, label, voided_at AS "voidedAt"
      FROM ledger_entries WHERE booking_id = stay) e) AS entries,
    (SELECT count(*) FROM payment_claims WHERE booking_id = stay AND status = 'waiting') AS claims_waiting
  FROM unnest($1::uuid[]) stay`);

const setRecountDays = prepared<[ids: string[], days: Day[]], never>(`
  UPDATE bookings SET recount_on = day FROM unnest($1::uuid[], $2::date[]) AS next (id, day)
  WHERE bookings.id = next.id`);

function standingOf(dues: Dues, claimsWaiting: number, [firstMonth = '']: Month[]) {
  const charted = (figures: Standing['expected']) =>
    Object.fromEntries(Object.entries(figures).filter(([month]) => month >= firstMonth));
  const { expected, collected } = figuresByMonth(dues);
  return {
    outstanding: dues.outstanding,
    dueNow: dues.dueNow,
    claimsWaiting,
    listedSince: payableNow(dues) > 0 || claimsWaiting > 0 ? (dues.overdueSince ?? OPEN_END) : null,
    expected: charted(expected),
    collected: charted(collected),
    lastMonth:
      Object.keys({ ...expected, ...collected })
        .sort()
        .at(-1) ?? '',
  };
}

async function recount(ctx: Context, ownerId: string, ids: string[]) {
  const stays = await lockStays(ctx.db, ids);
  const ledgers = new Map((await selectLedgers(ctx.db, ids)).map((ledger) => [ledger.id, ledger]));
  const months = chartMonths(ctx.today);
  const counted = stays.map((stay) => {
    const { entries = [], claimsWaiting = 0 } = ledgers.get(stay.id) ?? {};
    const dues = computeDues(stay, entries, ctx.today);
    return {
      standing: { bookingId: stay.id, ownerId, ...standingOf(dues, claimsWaiting, months) },
      until: dues.changesOn,
    };
  });
  await ctx.db.deleteFrom('standings').where('bookingId', '=', anyOf(ids)).execute();
  await insertAll(
    ctx.db,
    'standings',
    counted.map(({ standing }) => standing),
  );
  await setRecountDays(
    ctx.db,
    stays.map(({ id }) => id),
    counted.map(({ until }) => until),
  );
}

/** Makes this owner's standings true for today. It reads only the stays that a write or the date has changed. */
export async function updateStandings(outer: Context, ownerId: string) {
  const ids = (await selectOutdated(outer.db, ownerId, outer.today)).map(({ id }) => id);
  while (ids.length > 0)
    await inTransaction(outer, (ctx) => recount(ctx, ownerId, ids.splice(0, STAYS_AT_ONCE)));
}
