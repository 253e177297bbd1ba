import { addMonths, monthOf, OPEN_END, type Month } from '@pg-booking/shared/rules/dates';
import { payableNow } from '@pg-booking/shared/rules/dues';
import { sumOf } from '@pg-booking/shared/rules/money';
import type { Debtor, MonthFigures, WhoOwes } from '@pg-booking/shared/schemas/dues';
import type { PageQuery } from '@pg-booking/shared/schemas/fields';
import { z } from 'zod';
import type { Context } from '../../context';
import { anyOf } from '../../db/bulk';
import { readCursor, toPage } from '../../db/paging';
import type { Caller } from '../accounts/caller';
import { billedStaysOf } from './access';
import { withDues, type StayDues } from './ledger';

const CHART_MONTHS = 6;

/** Expected is what falls due in a month, less discounts. Collected is what was paid in it, less refunds. */
function figuresByMonth(ctx: Context, ledgers: StayDues[]) {
  const figures = new Map<Month, MonthFigures>();
  for (let back = CHART_MONTHS - 1; back >= 0; back--) {
    const month = monthOf(addMonths(ctx.today, -back));
    figures.set(month, { month, expected: 0, collected: 0 });
  }
  function add(month: Month, field: 'expected' | 'collected', amount: number) {
    const found = figures.get(month);
    if (found) found[field] += amount;
  }
  for (const { schedule, lines } of ledgers) {
    for (const { period, amount } of schedule) add(period, 'expected', amount);
    for (const { kind, datedOn, amount } of lines) {
      if (kind === 'stay' || kind === 'charge' || kind === 'discount')
        add(monthOf(datedOn), 'expected', amount);
      else if (kind !== 'rent' && kind !== 'opening') add(monthOf(datedOn), 'collected', -amount);
    }
  }
  return [...figures.values()];
}

async function waitingClaims(ctx: Context, bookingIds: string[]) {
  const rows = await ctx.db
    .selectFrom('paymentClaims')
    .select((eb) => ['bookingId', eb.fn.countAll<number>().as('count')])
    .where('bookingId', '=', anyOf(bookingIds))
    .where('status', '=', 'waiting')
    .groupBy('bookingId')
    .execute();
  return new Map(rows.map(({ bookingId, count }) => [bookingId, count]));
}

const sortKey = ({ overdueSince, id }: Debtor) => `${overdueSince ?? OPEN_END} ${id}`;

/** Three queries, however many residents there are. */
export async function whoOwes(ctx: Context, owner: Caller, query: PageQuery): Promise<WhoOwes> {
  const after = readCursor(query, z.string()) ?? '';
  const stays = await withDues(ctx, await billedStaysOf(ctx, owner));
  const claims = await waitingClaims(
    ctx,
    stays.map(({ booking }) => booking.id),
  );

  const debtors = stays
    .filter(({ booking, dues }) => payableNow(dues) > 0 || claims.has(booking.id))
    .map(({ booking: { id, type, status, guestName, guestPhone, pgName, isSample, upiId }, dues }) => ({
      ...dues,
      id,
      type,
      name: guestName,
      phone: status === 'Confirmed' || dues.outstanding > 0 ? guestPhone : null,
      pgName,
      isSample,
      upiId,
      claimsWaiting: claims.get(id) ?? 0,
    }))
    .sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));

  return {
    ...toPage(
      debtors.filter((debtor) => sortKey(debtor) > after),
      query,
      sortKey,
    ),
    today: ctx.today,
    count: debtors.length,
    outstanding: sumOf(debtors, ({ outstanding }) => outstanding),
    dueNow: sumOf(debtors, ({ dueNow }) => dueNow),
    months: figuresByMonth(
      ctx,
      stays.map(({ dues }) => dues),
    ),
  };
}
