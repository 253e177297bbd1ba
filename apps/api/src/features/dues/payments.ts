import { invalidField, notFound, Refusal } from '@pg-booking/shared/errors';
import { cityById } from '@pg-booking/shared/places/cities';
import { formatDay, monthOf, type Day } from '@pg-booking/shared/rules/dates';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { METHOD_LABELS, type paymentBody } from '@pg-booking/shared/schemas/dues';
import { ToWords } from 'to-words/en-IN';
import type { z } from 'zod';
import type { Context } from '../../context';
import type { Caller } from '../accounts/caller';
import { stayFor, type Stay } from './access';
import { addEntry } from './entries';
import { duesOfBooking, paymentsIn } from './ledger';

const rupeeWords = new ToWords({ converterOptions: { currency: true } });

export function refuseFutureDay(ctx: Context, paidOn: Day) {
  if (paidOn > ctx.today) throw invalidField('paidOn', 'The payment date cannot be in the future.');
}

async function nextReceiptNumber(ctx: Context, ownerId: string) {
  const { lastNumber } = await ctx.db
    .insertInto('receiptBooks')
    .values({ ownerId, lastNumber: 1 })
    .onConflict((clash) =>
      clash.column('ownerId').doUpdateSet((eb) => ({ lastNumber: eb('receiptBooks.lastNumber', '+', 1) })),
    )
    .returning('lastNumber')
    .executeTakeFirstOrThrow();
  return lastNumber;
}

/** `stay` comes from `lockStay`. */
export async function recordPayment(
  ctx: Context,
  owner: Caller,
  stay: Stay,
  body: z.output<typeof paymentBody>,
) {
  const { amount, paidOn, method, reference } = body;
  refuseFutureDay(ctx, paidOn);
  const summary = `${formatRupees(amount)} paid on ${formatDay(paidOn)} (${METHOD_LABELS[method]})`;

  const { payments } = await duesOfBooking(ctx, stay);
  const isRepeat = payments.some(
    (old) => !old.voidedAt && old.amount === amount && old.paidOn === paidOn && old.method === method,
  );
  if (isRepeat && !body.confirmed) {
    throw new Refusal('confirmation_needed', `${summary} is already recorded. Record again?`, { amount });
  }

  const receiptNumber = await nextReceiptNumber(ctx, owner.id);
  const period = stay.type === 'day' ? monthOf(stay.checkIn) : body.period;
  const entry = await addEntry(
    ctx,
    stay,
    {
      kind: 'payment',
      amount,
      datedOn: paidOn,
      period,
      label: reference,
      method,
      receiptNumber,
      receivedBy: owner.name,
    },
    `${stay.pgName} recorded ${summary}.`,
  );
  return { ...entry, paidOn, method, reference, receiptNumber };
}

export async function panOf(ctx: Context, ownerId: string) {
  const book = await ctx.db
    .selectFrom('receiptBooks')
    .select('pan')
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  return book?.pan ?? '';
}

export async function savePan(ctx: Context, ownerId: string, pan: string) {
  await ctx.db
    .insertInto('receiptBooks')
    .values({ ownerId, pan })
    .onConflict((clash) => clash.column('ownerId').doUpdateSet({ pan }))
    .execute();
}

export async function receiptOf(ctx: Context, user: Caller, paymentId: string) {
  const entry = await ctx.db
    .selectFrom('ledgerEntries')
    .selectAll()
    .where('id', '=', paymentId)
    .executeTakeFirst();
  const [payment] = entry ? paymentsIn(entry) : [];
  if (!entry || !payment) throw notFound('receipt');
  const { guestName, ownerId, pgName, address, city, type } = await stayFor(
    ctx,
    user,
    payment.bookingId,
    'receipt',
  );
  const cityName = cityById(city)?.name ?? city;
  const pgAddress = address.includes(cityName) ? address : `${address}, ${cityName}`;
  const ownerPan = (await panOf(ctx, ownerId)) || null;
  return {
    ...payment,
    amountInWords: rupeeWords.convert(payment.amount),
    residentName: guestName,
    ownerName: entry.receivedBy ?? '',
    ownerPan,
    pgName,
    pgAddress,
    type,
  };
}
