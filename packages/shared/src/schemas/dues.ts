import { z } from 'zod';
import { route } from '../contract';
import { assignedRoom } from './beds';
import {
  dayField,
  idField,
  monthField,
  optionalTextField,
  pageOf,
  pageQuery,
  rupeesField,
  textField,
} from './fields';
import { stayType } from './kinds';

export const paymentMethod = z.enum(['cash', 'upi', 'bank', 'other']);
export type PaymentMethod = z.infer<typeof paymentMethod>;
export const METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  upi: 'UPI',
  bank: 'Bank transfer',
  other: 'Other',
};

export const adjustmentKind = z.enum([
  'charge',
  'discount',
  'refund',
  'depositReceived',
  'depositApplied',
  'depositReturned',
]);
export type AdjustmentKind = z.infer<typeof adjustmentKind>;

export const entryKind = z.enum(['payment', 'rentRevision', ...adjustmentKind.options]);
export type EntryKind = z.infer<typeof entryKind>;

export const duesTotals = z.object({
  outstanding: z.int(),
  /** Unpaid rent that has fallen due and has not yet joined `outstanding`. */
  dueNow: z.int(),
  advance: z.int(),
  charged: z.int(),
  /** Payments, discounts and deposit set against dues, less refunds. */
  credited: z.int(),
  overdueSince: z.string().nullable(),
  nextDueDate: z.string().nullable(),
  /** What is still unpaid of the rent due on `nextDueDate`. */
  nextDueAmount: z.int(),
  /** The month that the next payment goes towards. */
  payingFor: z.string(),
  depositHeld: z.int(),
});
export type DuesTotals = z.infer<typeof duesTotals>;

const scheduleMonth = z.object({
  period: z.string(),
  dueOn: z.string(),
  amount: z.int(),
  paid: z.int(),
  state: z.enum(['paid', 'partPaid', 'due', 'overdue', 'upcoming']),
});
export type ScheduleMonth = z.infer<typeof scheduleMonth>;

const ledgerLine = z.object({
  /** The entry's id, or for rent its month. */
  id: z.string(),
  kind: z.enum(['opening', 'stay', 'rent', ...entryKind.options]),
  label: z.string(),
  datedOn: z.string(),
  /** Negative where it lowers what is owed. */
  amount: z.int(),
});
export type LedgerLine = z.infer<typeof ledgerLine>;

const voiding = { voidedAt: z.string().nullable(), voidReason: z.string().nullable() };

export const payment = z.object({
  id: z.string(),
  bookingId: z.string(),
  amount: z.int(),
  paidOn: z.string(),
  method: paymentMethod,
  period: z.string(),
  reference: z.string(),
  receiptNumber: z.int(),
  ...voiding,
});
export type Payment = z.infer<typeof payment>;

const entry = z.object({
  id: z.string(),
  kind: entryKind,
  amount: z.int(),
  datedOn: z.string(),
  period: z.string(),
  label: z.string(),
  method: paymentMethod.nullable(),
  ...voiding,
});
export type Entry = z.infer<typeof entry>;

const claim = z.object({
  id: z.string(),
  amount: z.int(),
  paidOn: z.string(),
  method: paymentMethod,
  reference: z.string(),
  status: z.enum(['waiting', 'recorded', 'matched', 'refused']),
  refuseReason: z.string().nullable(),
  paymentId: z.string().nullable(),
});
export type Claim = z.infer<typeof claim>;

const settlement = z.object({
  endOn: z.string(),
  outstanding: z.int(),
  advance: z.int(),
  depositHeld: z.int(),
  /** Negative where money goes back to the resident. */
  net: z.int(),
});
export type Settlement = z.infer<typeof settlement>;

const ledger = duesTotals.extend({
  bookingId: z.string(),
  type: stayType,
  today: z.string(),
  /** The deposit agreed on the booking. */
  deposit: z.int(),
  upiId: z.string().nullable(),
  schedule: z.array(scheduleMonth),
  lines: z.array(ledgerLine),
  /** Newest first, voided ones included. */
  entries: z.array(entry),
  claims: z.array(claim),
  /** Once a monthly stay has an end. */
  settlement: settlement.nullable(),
});
export type Ledger = z.infer<typeof ledger>;

const receipt = payment.extend({
  residentName: z.string(),
  ownerName: z.string(),
  ownerPan: z.string().nullable(),
  amountInWords: z.string(),
  pgName: z.string(),
  pgAddress: z.string(),
  type: stayType,
});
export type Receipt = z.infer<typeof receipt>;

const dueDate = z.object({ bookingId: z.string(), pgName: z.string(), dueOn: z.string() });
export type DueDate = z.infer<typeof dueDate>;

const duesOfType = z.object({
  stays: z.int(),
  outstanding: z.int(),
  dueNow: z.int(),
  next: dueDate.extend({ amount: z.int() }).nullable(),
});

const myDues = z.object({ month: duesOfType, day: duesOfType, dueDates: z.array(dueDate) });
export type MyDues = z.infer<typeof myDues>;

const debtor = duesTotals.extend({
  /** The booking's. */
  id: z.string(),
  type: stayType,
  name: z.string(),
  phone: z.string().nullable(),
  pgName: z.string(),
  rooms: z.array(assignedRoom),
  isSample: z.boolean(),
  upiId: z.string().nullable(),
  claimsWaiting: z.int(),
});
export type Debtor = z.infer<typeof debtor>;

const monthFigures = z.object({ month: z.string(), expected: z.int(), collected: z.int() });
export type MonthFigures = z.infer<typeof monthFigures>;

const whoOwes = pageOf(debtor).extend({
  today: z.string(),
  count: z.int(),
  outstanding: z.int(),
  dueNow: z.int(),
  /** Six, ending with this month. */
  months: z.array(monthFigures),
});
export type WhoOwes = z.infer<typeof whoOwes>;

const referenceField = optionalTextField('Reference', 80);

export const paymentBody = z.object({
  amount: rupeesField('Amount'),
  paidOn: dayField,
  method: paymentMethod,
  period: monthField,
  reference: referenceField.default(''),
  /** The answer to "Record again?". */
  confirmed: z.boolean().default(false),
});

export const adjustmentBody = z
  .object({
    kind: adjustmentKind,
    amount: rupeesField('Amount'),
    label: optionalTextField('Description', 120).default(''),
  })
  .refine(({ kind, label }) => label !== '' || kind.startsWith('deposit'), {
    path: ['label'],
    error: 'Description is required.',
  });

export const revisionBody = z.object({ rent: rupeesField('Rent'), fromMonth: monthField });

export const claimBody = paymentBody
  .pick({ amount: true, paidOn: true, method: true })
  .extend({ reference: referenceField.default('') })
  .refine(({ method, reference }) => method === 'cash' || reference !== '', {
    path: ['reference'],
    error: 'Enter the transfer’s reference, so that the owner can find it.',
  });

/** How much of a reported sum to enter as each. Without `rent`, all that is not deposit is a payment. */
export const claimSplit = paymentBody.pick({ confirmed: true }).extend({
  rent: rupeesField('Rent', 0).optional(),
  deposit: rupeesField('Deposit', 0).default(0),
});

export const reasonBody = z.object({ reason: textField('A reason') });

export const receiptDetails = z.object({
  pan: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^([A-Z]{5}\d{4}[A-Z])?$/, 'A PAN has 5 letters, 4 digits and a letter.'),
});

export const duesRoutes = {
  ledger: route({
    method: 'GET',
    path: '/bookings/:id/ledger',
    summary: 'A stay’s dues, schedule and entries',
    access: 'signedIn',
    reply: ledger,
  }),
  settlement: route({
    method: 'GET',
    path: '/bookings/:id/settlement',
    summary: 'How the account closes if the stay ends on that day',
    access: 'signedIn',
    query: z.object({ endOn: dayField.optional() }),
    reply: settlement,
  }),
  recordPayment: route({
    method: 'POST',
    path: '/bookings/:id/payments',
    summary: 'Record a payment',
    access: 'owner',
    creates: true,
    body: paymentBody,
    reply: payment,
  }),
  addAdjustment: route({
    method: 'POST',
    path: '/bookings/:id/entries',
    summary: 'Add a charge, a discount, a refund or a move of the deposit',
    access: 'owner',
    creates: true,
    body: adjustmentBody,
    reply: entry,
  }),
  reviseRent: route({
    method: 'POST',
    path: '/bookings/:id/rent-revisions',
    summary: 'Revise the rent from a future month',
    access: 'owner',
    creates: true,
    body: revisionBody,
    reply: entry,
  }),
  voidEntry: route({
    method: 'POST',
    path: '/entries/:id/void',
    summary: 'Void a payment or any other entry',
    access: 'owner',
    body: reasonBody,
    reply: entry,
  }),
  receipt: route({
    method: 'GET',
    path: '/payments/:id/receipt',
    summary: 'A payment’s receipt',
    access: 'signedIn',
    reply: receipt,
  }),
  claimPayment: route({
    method: 'POST',
    path: '/bookings/:id/claims',
    summary: 'Tell the owner “I have paid”',
    access: 'seeker',
    creates: true,
    body: claimBody,
    reply: claim,
  }),
  recordClaim: route({
    method: 'POST',
    path: '/claims/:id/record',
    summary: 'Record a claim as a new payment, a deposit received, or part of each',
    access: 'owner',
    body: claimSplit,
    reply: claim,
  }),
  matchClaim: route({
    method: 'POST',
    path: '/claims/:id/match',
    summary: 'Match a claim to a payment or deposit already recorded',
    access: 'owner',
    body: z.object({ paymentId: z.string().min(1, 'Choose which one it is.').pipe(idField) }),
    reply: claim,
  }),
  refuseClaim: route({
    method: 'POST',
    path: '/claims/:id/refuse',
    summary: 'Refuse a claim',
    access: 'owner',
    body: reasonBody,
    reply: claim,
  }),
  myDues: route({
    method: 'GET',
    path: '/dues',
    summary: 'The caller’s dues over all stays, and the coming due dates',
    access: 'seeker',
    reply: myDues,
  }),
  whoOwes: route({
    method: 'GET',
    path: '/owner/dues',
    summary: 'Who owes across the caller’s PGs, longest overdue first',
    access: 'owner',
    query: pageQuery,
    reply: whoOwes,
  }),
  exportLedger: route({
    method: 'GET',
    path: '/owner/ledger.csv',
    summary: 'Every ledger of the caller’s PGs, as CSV',
    access: 'owner',
    reply: z.string(),
    download: 'text/csv; charset=utf-8',
  }),
  receiptDetails: route({
    method: 'GET',
    path: '/owner/receipt-details',
    summary: 'The PAN printed on the caller’s receipts',
    access: 'owner',
    reply: receiptDetails,
  }),
  saveReceiptDetails: route({
    method: 'PUT',
    path: '/owner/receipt-details',
    summary: 'Set or clear the PAN printed on receipts',
    access: 'owner',
    body: receiptDetails,
    reply: receiptDetails,
  }),
};
