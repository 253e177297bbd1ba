import { invalidField, notFound, Refusal } from '@pg-booking/shared/errors';
import { formatMonth } from '@pg-booking/shared/rules/dates';
import { computeDues, ENTRY_LABELS, payableNow, type Dues } from '@pg-booking/shared/rules/dues';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { rentMonths } from '@pg-booking/shared/rules/rentMonths';
import type { AdjustmentKind, adjustmentBody, revisionBody } from '@pg-booking/shared/schemas/dues';
import type { z } from 'zod';
import type { Context } from '../../context';
import type { Caller } from '../accounts/caller';
import { notify } from '../notifications/notify';
import { lockStay, type Stay } from './access';
import { duesOfBooking, entryRow, type NewEntry } from './ledger';

const REVISION_MONTHS_AHEAD = 24;

export const tellResident = (ctx: Context, stay: Stay, text: string) =>
  notify(ctx, [{ userId: stay.userId, kind: 'paymentRecorded', bookingId: stay.id, text }]);

export async function addEntry(ctx: Context, stay: Stay, fields: Omit<NewEntry, 'bookingId'>, news: string) {
  const entry = entryRow(ctx, { ...fields, bookingId: stay.id });
  await ctx.db.insertInto('ledgerEntries').values(entry).execute();
  await tellResident(ctx, stay, news);
  return entry;
}

function ceilingsOf(kind: AdjustmentKind, dues: Dues) {
  const held = { most: dues.depositHeld, what: 'the deposit held' };
  if (kind === 'refund') return [{ most: dues.advance, what: 'the resident’s credit' }];
  if (kind === 'depositApplied') return [held, { most: payableNow(dues), what: 'what is due' }];
  return kind === 'depositReturned' ? [held] : [];
}

export async function addAdjustment(
  ctx: Context,
  owner: Caller,
  bookingId: string,
  body: z.output<typeof adjustmentBody>,
) {
  const stay = await lockStay(ctx, owner, bookingId);
  const { kind, amount, label } = body;
  const passed = ceilingsOf(kind, await duesOfBooking(ctx, stay)).find(({ most }) => amount > most);
  if (passed) throw invalidField('amount', `That is more than ${passed.what}, ${formatRupees(passed.most)}.`);
  return addEntry(
    ctx,
    stay,
    body,
    `${ENTRY_LABELS[kind]} at ${stay.pgName}: ${formatRupees(amount)}${label && ` (${label})`}.`,
  );
}

const monthsToCome = (ctx: Context, stay: Stay) =>
  rentMonths(stay, ctx.today, REVISION_MONTHS_AHEAD)
    .filter(({ dueOn }) => dueOn > ctx.today)
    .map(({ period }) => period);

export async function reviseRent(
  ctx: Context,
  owner: Caller,
  bookingId: string,
  { rent, fromMonth }: z.output<typeof revisionBody>,
) {
  const stay = await lockStay(ctx, owner, bookingId);
  if (stay.type !== 'month') throw new Refusal('invalid_input', 'Only a monthly stay has a rent to revise.');
  if (!monthsToCome(ctx, stay).includes(fromMonth)) {
    throw invalidField(
      'fromMonth',
      'Choose a month of this stay whose rent is not due yet, within two years.',
    );
  }
  return addEntry(
    ctx,
    stay,
    { kind: 'rentRevision', amount: rent, period: fromMonth },
    `Your rent at ${stay.pgName} is ${formatRupees(rent)} a month from ${formatMonth(fromMonth)}.`,
  );
}

export async function voidEntry(ctx: Context, owner: Caller, entryId: string, reason: string) {
  const { bookingId } = await ctx.db
    .selectFrom('ledgerEntries')
    .select('bookingId')
    .where('id', '=', entryId)
    .executeTakeFirstOrThrow(() => notFound('entry'));
  const stay = await lockStay(ctx, owner, bookingId, 'entry');
  const { entries, schedule } = await duesOfBooking(ctx, stay);
  const entry = entries.find(({ id }) => id === entryId);
  if (!entry) throw notFound('entry');
  if (entry.voidReason === reason) return entry;
  if (entry.voidedAt) throw new Refusal('conflict', 'That entry is already voided.');

  const hasFallenDue = schedule.some(({ period, dueOn }) => period >= entry.period && dueOn <= ctx.today);
  if (entry.kind === 'rentRevision' && hasFallenDue) {
    throw new Refusal('conflict', 'That rent has already fallen due. Add a discount or a charge instead.');
  }
  if (
    computeDues(
      stay,
      entries.filter((other) => other !== entry),
      ctx.today,
    ).depositHeld < 0
  ) {
    throw new Refusal('conflict', 'Part of that deposit was returned or set against dues. Void that first.');
  }

  const voiding = { voidedAt: ctx.now, voidReason: reason };
  await ctx.db.updateTable('ledgerEntries').set(voiding).where('id', '=', entryId).execute();
  await tellResident(
    ctx,
    stay,
    `Voided at ${stay.pgName}: ${ENTRY_LABELS[entry.kind]}, ${formatRupees(entry.amount)}. Reason: ${reason}`,
  );
  return { ...entry, ...voiding };
}
