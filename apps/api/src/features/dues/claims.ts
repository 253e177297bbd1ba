import { invalidField, notFound, Refusal } from '@pg-booking/shared/errors';
import { isMoneyReceived } from '@pg-booking/shared/rules/claims';
import { monthOf } from '@pg-booking/shared/rules/dates';
import { formatRupees } from '@pg-booking/shared/rules/money';
import type { Claim, claimBody, claimSplit } from '@pg-booking/shared/schemas/dues';
import type { z } from 'zod';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import type { Caller } from '../accounts/caller';
import { notify } from '../notifications/notify';
import { lockStay, type Stay } from './access';
import { addEntry, tellResident } from './entries';
import { duesOfBooking } from './ledger';
import { recordPayment, refuseFutureDay } from './payments';

const MAX_WAITING = 3;

export const claimsOf = (ctx: Context, bookingId: string) =>
  ctx.db
    .selectFrom('paymentClaims')
    .selectAll()
    .where('bookingId', '=', bookingId)
    .orderBy('id', 'desc')
    .execute();

export async function claimPayment(
  ctx: Context,
  resident: Caller,
  bookingId: string,
  body: z.output<typeof claimBody>,
) {
  const stay = await lockStay(ctx, resident, bookingId);
  refuseFutureDay(ctx, body.paidOn);
  const waiting = (await claimsOf(ctx, bookingId)).filter(({ status }) => status === 'waiting');
  if (waiting.length >= MAX_WAITING) {
    throw new Refusal(
      'conflict',
      `The owner has yet to check your last ${MAX_WAITING} payments. Give them a call.`,
    );
  }
  const text = `${stay.guestName} says they paid ${formatRupees(body.amount)} at ${stay.pgName}. Check it and record it.`;
  await notify(ctx, [{ userId: stay.ownerId, kind: 'paymentRecorded', bookingId, text }]);
  return ctx.db
    .insertInto('paymentClaims')
    .values({ ...body, id: newId(), bookingId, status: 'waiting', createdAt: ctx.now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

type Answer = Pick<Claim, 'status'> & Partial<Pick<Claim, 'paymentId' | 'refuseReason'>>;

/** Answers a claim once. Repeating the same answer returns it unchanged. */
async function answerClaim(
  ctx: Context,
  owner: Caller,
  claimId: string,
  answer: Answer,
  act: (stay: Stay, claim: Claim) => Promise<Partial<Answer>>,
) {
  const read = () =>
    ctx.db
      .selectFrom('paymentClaims')
      .selectAll()
      .where('id', '=', claimId)
      .executeTakeFirstOrThrow(() => notFound('payment'));
  const stay = await lockStay(ctx, owner, (await read()).bookingId, 'payment');
  const claim = await read();
  if (claim.status !== 'waiting') {
    if (Object.entries(answer).every(([field, value]) => claim[field as keyof Answer] === value))
      return claim;
    throw new Refusal('conflict', `That payment was already ${claim.status}.`);
  }
  const outcome = { ...answer, ...(await act(stay, claim)) };
  await ctx.db.updateTable('paymentClaims').set(outcome).where('id', '=', claimId).execute();
  return { ...claim, ...outcome };
}

const recordDeposit = (ctx: Context, stay: Stay, { paidOn, reference }: Claim, amount: number) =>
  addEntry(
    ctx,
    stay,
    { kind: 'depositReceived', amount, datedOn: paidOn, period: monthOf(paidOn), label: reference },
    `${stay.pgName} recorded ${formatRupees(amount)} of your payment as deposit.`,
  );

export const recordClaim = (
  ctx: Context,
  owner: Caller,
  claimId: string,
  split: z.output<typeof claimSplit>,
) =>
  answerClaim(ctx, owner, claimId, { status: 'recorded' }, async (stay, claim) => {
    const { confirmed, deposit, rent = Math.max(0, claim.amount - deposit) } = split;
    if (rent + deposit === 0) throw invalidField('rent', 'Enter the rent, the deposit or both.');
    if (rent + deposit > claim.amount) {
      throw invalidField('deposit', `Together that is more than the ${formatRupees(claim.amount)} reported.`);
    }
    const { payingFor: period } = await duesOfBooking(ctx, stay);
    const payment =
      rent > 0 ? await recordPayment(ctx, owner, stay, { ...claim, amount: rent, period, confirmed }) : null;
    const held = deposit > 0 ? await recordDeposit(ctx, stay, claim, deposit) : null;
    return { paymentId: (payment ?? held)?.id };
  });

export const matchClaim = (ctx: Context, owner: Caller, claimId: string, paymentId: string) =>
  answerClaim(ctx, owner, claimId, { status: 'matched', paymentId }, async (stay, claim) => {
    const { entries } = await duesOfBooking(ctx, stay);
    const entry = entries.filter(isMoneyReceived).find(({ id }) => id === paymentId);
    if (!entry)
      throw invalidField('paymentId', 'Choose a payment or deposit of this stay that is not voided.');
    if ((await claimsOf(ctx, stay.id)).some((other) => other.paymentId === paymentId)) {
      throw new Refusal('conflict', 'That payment already answers another report from this resident.');
    }
    const recorded = `${entry.kind === 'payment' ? `receipt ${entry.receiptNumber} for` : 'the deposit of'} ${formatRupees(entry.amount)}`;
    await tellResident(
      ctx,
      stay,
      `${stay.pgName} matched the ${formatRupees(claim.amount)} you reported to ${recorded}.`,
    );
    return {};
  });

export const refuseClaim = (ctx: Context, owner: Caller, claimId: string, reason: string) =>
  answerClaim(ctx, owner, claimId, { status: 'refused', refuseReason: reason }, async (stay, claim) => {
    await tellResident(
      ctx,
      stay,
      `${stay.pgName} did not record the ${formatRupees(claim.amount)} you reported. Reason: ${reason}`,
    );
    return {};
  });
