import type { DuesTotals, EntryKind, LedgerLine, ScheduleMonth } from '../schemas/dues';
import type { BookingStatus, StayType } from '../schemas/kinds';
import {
  addDays,
  addMonths,
  dayInIndia,
  formatMonth,
  laterOf,
  monthOf,
  OPEN_END,
  type Day,
  type Instant,
  type Month,
} from './dates';
import { sumOf } from './money';
import { rentMonths } from './rentMonths';

export { dueDayOf } from './rentMonths';

const MONTHS_AHEAD = 3;

/** The terms frozen on a booking. Nothing of the room or the PG takes part. */
export interface BilledStay {
  type: StayType;
  status: BookingStatus;
  checkIn: Day;
  checkOut: Day | null;
  rate: number;
  total: number | null;
  billFrom: Day | null;
  openingBalance: number;
  createdAt: Instant;
}

export interface CountedEntry {
  id: string;
  kind: EntryKind;
  amount: number;
  datedOn: Day;
  /** For a rent revision, the first month that it applies to. */
  period: Month;
  label: string;
  voidedAt: Instant | null;
}

export interface Dues extends DuesTotals {
  schedule: ScheduleMonth[];
  /** Oldest first. They add up to what is owed, or to the credit when negative. */
  lines: LedgerLine[];
  /** Until this day, time alone changes nothing of what is owed, due or overdue. */
  changesOn: Day;
}

export const ENTRY_LABELS: Record<EntryKind, string> = {
  payment: 'Payment',
  charge: 'Extra charge',
  discount: 'Discount',
  refund: 'Refund',
  depositReceived: 'Deposit received',
  depositApplied: 'Deposit set against dues',
  depositReturned: 'Deposit returned',
  rentRevision: 'Rent revised',
};

const BALANCE_SIGNS: Partial<Record<EntryKind, 1 | -1>> = {
  charge: 1,
  refund: 1,
  payment: -1,
  discount: -1,
  depositApplied: -1,
};

export const isBilled = (status: BookingStatus) => status === 'Confirmed' || status === 'Completed';

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

const byDate = (a: LedgerLine, b: LedgerLine) => compare(a.datedOn, b.datedOn);
const amountOf = ({ amount }: { amount: number }) => amount;

/** What the money covers first: a refund takes back its own credit, then the oldest debt is paid. */
const payingOrder = ({ kind, datedOn }: LedgerLine) =>
  `${kind === 'refund' ? 0 : kind === 'opening' ? 1 : 2}${datedOn}`;

function rentsOf(stay: BilledStay, entries: CountedEntry[], today: Day) {
  if (stay.type === 'day' || !isBilled(stay.status)) return [];
  const revisions = entries
    .filter(({ kind }) => kind === 'rentRevision')
    .sort((a, b) => compare(b.period, a.period) || compare(b.id, a.id));
  return rentMonths(stay, today, MONTHS_AHEAD).map((month) => ({
    ...month,
    amount: revisions.find(({ period }) => period <= month.period)?.amount ?? stay.rate,
    // A month counts once its first night has passed.
    isCharged: month.startsOn < today,
  }));
}
type Rent = ReturnType<typeof rentsOf>[number];

const rentLabels = new Map<Month, string>();

/** Kept, since formatting a date costs more than the rest of a month's sums. */
function rentLabel(period: Month) {
  const label = rentLabels.get(period) ?? `Rent for ${formatMonth(period)}`;
  rentLabels.set(period, label);
  return label;
}

function linesOf(stay: BilledStay, rents: Rent[], entries: CountedEntry[]) {
  const lines: LedgerLine[] = [];
  if (!isBilled(stay.status)) return lines;
  if (stay.openingBalance !== 0) {
    const datedOn = dayInIndia(stay.createdAt);
    lines.push({
      id: 'opening',
      kind: 'opening',
      label: 'Opening balance',
      datedOn,
      amount: stay.openingBalance,
    });
  }
  if (stay.type === 'day' && stay.total && stay.checkOut !== stay.checkIn) {
    lines.push({ id: 'stay', kind: 'stay', label: 'Day stay', datedOn: stay.checkIn, amount: stay.total });
  }
  for (const { period, dueOn, amount } of rents.filter(({ isCharged }) => isCharged)) {
    lines.push({
      id: period,
      kind: 'rent',
      label: rentLabel(period),
      datedOn: dueOn,
      amount,
    });
  }
  for (const { id, kind, label, datedOn, amount } of [...entries].sort((a, b) => compare(a.id, b.id))) {
    const sign = BALANCE_SIGNS[kind];
    if (sign)
      lines.push({
        id,
        kind,
        label: label ? `${ENTRY_LABELS[kind]}: ${label}` : ENTRY_LABELS[kind],
        datedOn,
        amount: sign * amount,
      });
  }
  return lines.sort(byDate);
}

const raisesCharges = ({ kind, amount }: LedgerLine) =>
  amount > 0 && kind !== 'refund' && kind !== 'discount';

/** A discount cancels charges and is never money to give back, so what a finished bill left of it lapses. */
function withUnusedDiscount(lines: LedgerLine[]) {
  const discounts = lines.filter(({ kind }) => kind === 'discount');
  const last = discounts.at(-1);
  if (!last) return lines;
  const unused = -sumOf([...discounts, ...lines.filter(raisesCharges)], amountOf);
  const amount = Math.min(unused, -sumOf(lines, amountOf));
  if (amount <= 0) return lines;
  return [...lines, { ...last, id: 'unusedDiscount', label: 'Discount not used', amount }].sort(byDate);
}

/** Spends `money` on the debts in turn, and tells how much each one got. */
function cover(money: number, debts: { id: string; amount: number }[]) {
  const covered = new Map<string, number>();
  for (const { id, amount } of debts) {
    covered.set(id, Math.min(money, amount));
    money = Math.max(0, money - amount);
  }
  return (id: string) => covered.get(id) ?? 0;
}

function stateOf(rent: Rent, paid: number, today: Day): ScheduleMonth['state'] {
  if (paid === rent.amount) return 'paid';
  if (paid > 0) return 'partPaid';
  if (rent.isCharged) return 'overdue';
  return rent.dueOn <= today ? 'due' : 'upcoming';
}

/** An opening balance is rent from before the first month billed here. */
function monthOfArrears(stay: BilledStay, [first]: Rent[], today: Day) {
  const before = addMonths(first ? `${first.period}-01` : today, -1);
  return monthOf(laterOf(before, stay.checkIn));
}

/** The one calculation behind every screen, reminder and export. */
export function computeDues(stay: BilledStay, allEntries: readonly CountedEntry[], today: Day): Dues {
  const entries = allEntries.filter(({ voidedAt }) => voidedAt === null);
  const totalOf = (kind: EntryKind) => sumOf(entries, (entry) => (entry.kind === kind ? entry.amount : 0));
  const rents = rentsOf(stay, entries, today);
  const toCome = rents.filter(({ isCharged }) => !isCharged);
  const entered = linesOf(stay, rents, entries);
  const lines = stay.checkOut && toCome.length === 0 ? withUnusedDiscount(entered) : entered;

  const debts = lines
    .filter(({ amount }) => amount > 0)
    .sort((a, b) => compare(payingOrder(a), payingOrder(b)));
  const balance = sumOf(lines, amountOf);
  // Money given back lowers what was paid. It is a charge only where the payment behind it was voided.
  const charged = Math.max(balance, sumOf(lines.filter(raisesCharges), amountOf));
  const paidOf = cover(sumOf(debts, amountOf) - balance, [
    ...debts,
    ...toCome.map(({ period, amount }) => ({ id: period, amount })),
  ]);
  const unpaidOf = (rent: Rent) => rent.amount - paidOf(rent.period);

  const fallenDue = toCome.filter(({ dueOn }) => dueOn <= today);
  const next = rents.find(({ dueOn }) => dueOn >= today);
  const oldestUnpaid = debts.find(({ id, amount }) => paidOf(id) < amount);
  const unpaidRent = rents.find((rent) => unpaidOf(rent) > 0);
  const turningDays = [
    ...toCome.slice(0, 2).flatMap(({ dueOn, startsOn }) => [dueOn, addDays(startsOn, 1)]),
    ...(oldestUnpaid ? [addDays(oldestUnpaid.datedOn, 1)] : []),
  ];

  return {
    outstanding: Math.max(0, balance),
    dueNow: sumOf(fallenDue, unpaidOf),
    advance: Math.max(0, -balance - sumOf(fallenDue, amountOf)),
    charged,
    credited: charged - balance,
    overdueSince: oldestUnpaid && oldestUnpaid.datedOn < today ? oldestUnpaid.datedOn : null,
    nextDueDate: next?.dueOn ?? null,
    nextDueAmount: next ? unpaidOf(next) : 0,
    payingFor:
      oldestUnpaid?.kind === 'opening'
        ? monthOfArrears(stay, rents, today)
        : (unpaidRent?.period ?? monthOf(stay.type === 'day' ? stay.checkIn : today)),
    depositHeld: totalOf('depositReceived') - totalOf('depositApplied') - totalOf('depositReturned'),
    schedule: rents.map((rent) => {
      const { period, dueOn, amount } = rent;
      return { period, dueOn, amount, paid: paidOf(period), state: stateOf(rent, paidOf(period), today) };
    }),
    lines,
    changesOn: turningDays.sort().find((day) => day > today) ?? OPEN_END,
  };
}

/** What the resident should hand over today. */
export const payableNow = ({ outstanding, dueNow }: Pick<DuesTotals, 'outstanding' | 'dueNow'>) =>
  outstanding + dueNow;

/** What a payment is likeliest to be: all that is due, or else the next rent. */
export const nextPayable = (dues: Pick<DuesTotals, 'outstanding' | 'dueNow' | 'nextDueAmount'>) =>
  payableNow(dues) || dues.nextDueAmount;

/** Expected is what falls due in a month, less discounts. Collected is what was paid in it, less refunds. */
export function figuresByMonth({ schedule, lines }: Dues) {
  const expected: Record<Month, number> = {};
  const collected: Record<Month, number> = {};
  const add = (figures: typeof expected, month: Month, amount: number) =>
    (figures[month] = (figures[month] ?? 0) + amount);
  for (const { period, amount } of schedule) add(expected, period, amount);
  for (const { kind, datedOn, amount } of lines) {
    if (kind === 'stay' || kind === 'charge' || kind === 'discount') add(expected, monthOf(datedOn), amount);
    else if (kind !== 'rent' && kind !== 'opening') add(collected, monthOf(datedOn), -amount);
  }
  return { expected, collected };
}

/** How the account closes if the stay ends on `endOn`. A negative `net` goes back to the resident. */
export function settle(stay: BilledStay, entries: readonly CountedEntry[], endOn: Day) {
  const { outstanding, advance, depositHeld, charged } = computeDues(
    { ...stay, checkOut: endOn },
    entries,
    endOn,
  );
  return { endOn, charged, outstanding, advance, depositHeld, net: outstanding - advance - depositHeld };
}
