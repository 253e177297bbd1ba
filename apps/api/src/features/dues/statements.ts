import { Refusal } from '@pg-booking/shared/errors';
import { laterOf, type Day } from '@pg-booking/shared/rules/dates';
import { settle } from '@pg-booking/shared/rules/dues';
import { sumOf } from '@pg-booking/shared/rules/money';
import type { Ledger, MyDues } from '@pg-booking/shared/schemas/dues';
import type { StayType } from '@pg-booking/shared/schemas/kinds';
import type { Context } from '../../context';
import type { Caller } from '../accounts/caller';
import { billedStaysOf, stayFor } from './access';
import { claimsOf } from './claims';
import { duesOfBooking, withDues } from './ledger';

export async function ledgerOf(ctx: Context, user: Caller, bookingId: string): Promise<Ledger> {
  const stay = await stayFor(ctx, user, bookingId);
  const dues = await duesOfBooking(ctx, stay);
  const { type, deposit, checkOut } = stay;
  return {
    ...dues,
    bookingId,
    type,
    deposit,
    today: ctx.today,
    upiId: stay.status === 'Confirmed' || dues.outstanding > 0 ? stay.upiId : null,
    claims: await claimsOf(ctx, bookingId),
    settlement: type === 'month' && checkOut ? settle(stay, dues.entries, checkOut) : null,
  };
}

export async function settlementOf(ctx: Context, user: Caller, bookingId: string, endOn?: Day) {
  const stay = await stayFor(ctx, user, bookingId);
  if (stay.type !== 'month')
    throw new Refusal('invalid_input', 'Only a monthly stay has a final settlement.');
  const { entries } = await duesOfBooking(ctx, stay);
  return settle(stay, entries, laterOf(endOn ?? stay.checkOut ?? ctx.today, stay.checkIn));
}

export async function myDues(ctx: Context, seeker: Caller): Promise<MyDues> {
  const stays = await withDues(ctx, await billedStaysOf(ctx, seeker));
  const coming = stays
    .flatMap(({ booking, dues }) =>
      dues.schedule
        .filter(({ dueOn }) => dueOn >= ctx.today)
        .map(({ dueOn, amount, paid }) => ({
          bookingId: booking.id,
          pgName: booking.pgName,
          dueOn,
          amount: amount - paid,
        })),
    )
    .sort((a, b) => a.dueOn.localeCompare(b.dueOn));

  function totalsOf(type: StayType) {
    const ofType = stays.filter(({ booking }) => booking.type === type);
    return {
      stays: ofType.length,
      outstanding: sumOf(ofType, ({ dues }) => dues.outstanding),
      dueNow: sumOf(ofType, ({ dues }) => dues.dueNow),
      next: type === 'month' ? (coming.find(({ amount }) => amount > 0) ?? null) : null,
    };
  }
  return { month: totalsOf('month'), day: totalsOf('day'), dueDates: coming };
}
