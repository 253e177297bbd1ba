import { describe, expect, test } from 'vitest';
import type { EntryKind } from '../schemas/dues';
import { addDays, earlierOf, monthOf } from './dates';
import { computeDues, figuresByMonth, dueDayOf, settle, type BilledStay, type CountedEntry } from './dues';
import { sumOf } from './money';

const stay = (fields: Partial<BilledStay> = {}): BilledStay => ({
  type: 'month',
  status: 'Confirmed',
  checkIn: '2027-01-10',
  checkOut: null,
  rate: 8000,
  total: null,
  billFrom: null,
  openingBalance: 0,
  createdAt: '2027-01-05T04:30:00.000Z',
  ...fields,
});

let serial = 0;
const entry = (kind: EntryKind, amount: number, fields: Partial<CountedEntry> = {}): CountedEntry => ({
  id: String(++serial).padStart(8, '0'),
  kind,
  amount,
  datedOn: '2027-01-10',
  period: '2027-01',
  label: '',
  voidedAt: null,
  ...fields,
});
const paid = (amount: number) => entry('payment', amount);

describe('months', () => {
  test.each([
    ['2027-01-10', '2027-01-09', 0, 0, '2027-01-10'],
    ['2027-01-10', '2027-01-10', 0, 8000, '2027-01-10'],
    ['2027-01-10', '2027-01-11', 8000, 0, '2027-02-10'],
    ['2027-01-10', '2027-02-11', 16000, 0, '2027-03-10'],
    ['2027-01-10', '2027-03-10', 16000, 8000, '2027-03-10'],
    ['2027-01-10', '2027-03-11', 24000, 0, '2027-04-10'],
    ['2027-01-31', '2027-03-28', 16000, 8000, '2027-03-28'],
    ['2027-01-31', '2027-03-31', 16000, 8000, '2027-04-28'],
    ['2027-01-31', '2027-04-01', 24000, 0, '2027-04-28'],
    ['2027-01-28', '2027-03-01', 16000, 0, '2027-03-28'],
    ['2027-01-29', '2027-03-01', 16000, 0, '2027-03-28'],
    ['2027-01-30', '2027-03-30', 16000, 8000, '2027-04-28'],
    ['2028-01-31', '2028-02-29', 8000, 8000, '2028-03-28'],
    ['2028-01-31', '2028-03-01', 16000, 0, '2028-03-28'],
    ['2028-02-29', '2029-03-01', 104000, 0, '2029-03-28'],
  ])('moved in %s, on %s: %i outstanding and %i due', (checkIn, today, outstanding, dueNow, nextDueDate) => {
    expect(computeDues(stay({ checkIn }), [], today)).toMatchObject({ outstanding, dueNow, nextDueDate });
  });

  test('the first rent is due on move-in, and later ones by the 28th', () => {
    const { schedule } = computeDues(stay({ checkIn: '2027-01-31' }), [], '2027-01-01');
    expect(schedule.map(({ dueOn }) => dueOn)).toEqual(['2027-01-31', '2027-02-28', '2027-03-28']);
    expect([dueDayOf('2027-01-10'), dueDayOf('2027-01-31')]).toEqual([10, 28]);
  });

  test.each([
    ['2027-01-10', 0],
    ['2027-03-10', 16000],
    ['2027-03-15', 24000],
  ])('a stay ended on %s owes %i for good', (checkOut, outstanding) => {
    expect(computeDues(stay({ checkOut, status: 'Completed' }), [], '2027-09-01')).toMatchObject({
      outstanding,
      nextDueDate: null,
    });
  });

  test.each(['PendingApproval', 'Rejected', 'Cancelled'] as const)(
    'a %s booking is not charged',
    (status) => {
      expect(computeDues(stay({ status }), [], '2027-03-11')).toMatchObject({ outstanding: 0, schedule: [] });
    },
  );

  test('an added resident owes the opening balance, and rent from the billing date', () => {
    const added = stay({ checkIn: '2025-06-10', billFrom: '2027-01-10', openingBalance: 2500 });
    expect(computeDues(added, [], '2027-01-11')).toMatchObject({
      outstanding: 10500,
      overdueSince: '2027-01-05',
    });
  });
});

describe('money against ₹16,000 charged', () => {
  test.each([
    { name: 'a part payment', entries: [paid(5000)], outstanding: 11000, advance: 0 },
    { name: 'an overpayment', entries: [paid(20000)], outstanding: 0, advance: 4000 },
    {
      name: 'a voided payment',
      entries: [entry('payment', 80000, { voidedAt: '2027-01-11T00:00:00.000Z' }), paid(8000)],
      outstanding: 8000,
      advance: 0,
    },
    { name: 'a discount', entries: [paid(8000), entry('discount', 6500)], outstanding: 1500, advance: 0 },
    { name: 'an extra charge', entries: [entry('charge', 450)], outstanding: 16450, advance: 0 },
    { name: 'a refund', entries: [paid(20000), entry('refund', 3000)], outstanding: 0, advance: 1000 },
    { name: 'a deposit held', entries: [entry('depositReceived', 9000)], outstanding: 16000, advance: 0 },
    {
      name: 'a deposit set against dues',
      entries: [entry('depositReceived', 9000), entry('depositApplied', 9000)],
      outstanding: 7000,
      advance: 0,
    },
  ])('$name', ({ entries, outstanding, advance }) => {
    expect(computeDues(stay(), entries, '2027-03-01')).toMatchObject({ outstanding, advance });
  });

  test('payments cover the rent due today before anything counts as advance', () => {
    expect(computeDues(stay(), [paid(20000)], '2027-03-10')).toMatchObject({ dueNow: 4000, advance: 0 });
  });

  test('the oldest month is paid first, whatever the payment’s label', () => {
    const dues = computeDues(stay(), [entry('payment', 9000, { period: '2027-04' })], '2027-04-10');
    expect(dues.schedule.map(({ state }) => state).join(' ')).toBe(
      'paid partPaid overdue due upcoming upcoming',
    );
    expect(dues).toMatchObject({ overdueSince: '2027-02-10', payingFor: '2027-02' });
  });

  test('a revision changes rent only from its month', () => {
    const { schedule } = computeDues(
      stay(),
      [entry('rentRevision', 9000, { period: '2027-04' })],
      '2027-03-01',
    );
    expect(schedule.map(({ amount }) => amount)).toEqual([8000, 8000, 8000, 9000, 9000]);
  });

  test('the settlement sets the deposit against what is owed', () => {
    expect(settle(stay(), [paid(16000), entry('depositReceived', 10000)], '2027-03-15')).toMatchObject({
      outstanding: 8000,
      net: -2000,
    });
  });
});

test('a day stay owes its total from confirmation, and nothing if the guest did not stay', () => {
  const day = stay({ type: 'day', checkOut: '2027-01-13', rate: 600, total: 3600 });
  expect(computeDues(day, [paid(1000)], '2027-01-06')).toMatchObject({
    outstanding: 2600,
    overdueSince: null,
    nextDueDate: null,
  });
  expect(computeDues({ ...day, checkOut: day.checkIn }, [paid(1000)], '2027-01-11')).toMatchObject({
    outstanding: 0,
    advance: 1000,
  });
});

describe('a discount of ₹600 on a day stay of ₹3,600', () => {
  const day = stay({ type: 'day', checkOut: '2027-01-13', rate: 600, total: 3600 });
  const noShow = { ...day, checkOut: day.checkIn };
  test.each([
    { name: 'frees money already paid', terms: day, entries: [paid(3600)], advance: 600 },
    { name: 'lapses if the guest did not stay', terms: noShow, entries: [], advance: 0 },
    { name: 'leaves only payments as credit', terms: noShow, entries: [paid(1000)], advance: 1000 },
    {
      name: 'stays lapsed after a refund',
      terms: noShow,
      entries: [paid(1000), entry('refund', 1000)],
      advance: 0,
    },
    { name: 'is not owed back once refunded', terms: noShow, entries: [entry('refund', 600)], advance: 0 },
  ])('$name', ({ terms, entries, advance }) => {
    const dues = computeDues(terms, [entry('discount', 600), ...entries], '2027-01-11');
    expect(dues).toMatchObject({ outstanding: 0, advance });
    expect(sumOf(dues.lines, ({ amount }) => amount) + advance).toBe(0);
  });

  test('a refund lowers what was paid, and leaves the total', () => {
    const entries = [paid(3600), entry('discount', 600), entry('refund', 600)];
    expect(computeDues(day, entries, '2027-01-11')).toMatchObject({ charged: 3600, credited: 3600 });
  });
});

test.each([
  { entries: [], payingFor: '2026-12' },
  { entries: [paid(2500)], payingFor: '2027-01' },
])('arrears are paid as the month before the first one billed: $payingFor', ({ entries, payingFor }) => {
  const added = stay({ checkIn: '2025-06-10', billFrom: '2027-01-10', openingBalance: 2500 });
  expect(computeDues(added, entries, '2027-01-06')).toMatchObject({ payingFor });
});

test('in 500 seeded ledgers the lines add up to the balance, in any order of entry, until the day they change', () => {
  let seed = 2027;
  const below = (limit: number) => (seed = (seed * 48271) % 2147483647) % limit;
  const signs = [
    ['payment', -1],
    ['charge', 1],
    ['discount', -1],
    ['refund', 1],
    ['depositApplied', -1],
    ['depositReceived', 0],
  ] as const;

  for (let round = 0; round < 500; round++) {
    const checkIn = addDays('2027-01-01', below(730));
    const today = addDays(checkIn, below(400));
    const terms = stay({
      checkIn,
      rate: 1 + below(20000),
      openingBalance: below(9000) - 3000,
      checkOut: below(3) ? null : addDays(checkIn, below(400)),
    });
    const drawn = signs.flatMap(([kind, sign]) =>
      Array.from({ length: below(4) }, () => {
        const datedOn = addDays(checkIn, below(400));
        return {
          sign,
          order: below(1000),
          entry: entry(kind, 1 + below(30000), { datedOn, period: monthOf(datedOn) }),
        };
      }),
    );
    const dues = computeDues(
      terms,
      drawn.map((item) => item.entry),
      today,
    );

    const months = dues.lines.filter(({ kind }) => kind === 'rent').length;
    const lapsed = dues.lines.find(({ id }) => id === 'unusedDiscount')?.amount ?? 0;
    const balance =
      terms.openingBalance +
      lapsed +
      months * terms.rate +
      sumOf(drawn, (item) => item.sign * item.entry.amount);
    const paidEarly = sumOf(dues.schedule.slice(months), (month) => (month.dueOn <= today ? month.paid : 0));
    expect(sumOf(dues.lines, ({ amount }) => amount)).toBe(balance);
    expect(dues.charged - dues.credited).toBe(balance);
    expect(dues.outstanding - dues.advance - paidEarly).toBe(balance);
    expect(
      computeDues(
        terms,
        drawn.sort((a, b) => a.order - b.order).map((item) => item.entry),
        today,
      ),
    ).toEqual(dues);

    const entries = drawn.map((item) => item.entry);
    const standingOn = (day: string) => {
      const later = computeDues(terms, entries, day);
      return [
        later.outstanding,
        later.dueNow,
        later.overdueSince,
        figuresByMonth(later).expected[monthOf(day)],
      ];
    };
    const lastQuietDay = earlierOf(addDays(dues.changesOn, -1), addDays(today, 400));
    const { outstanding, dueNow, overdueSince } = dues;
    const expected = figuresByMonth(dues).expected[monthOf(lastQuietDay)];
    expect(standingOn(lastQuietDay)).toEqual([outstanding, dueNow, overdueSince, expected]);
  }
});
