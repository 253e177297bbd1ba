import { expect, test } from 'vitest';
import type { Claim } from '../schemas/dues';
import { isRefusalShown, likelySplit } from './claims';

test.each([
  { amount: 18000, depositHeld: 0, split: { rent: 8000, deposit: 10000 } },
  { amount: 10000, depositHeld: 0, split: { rent: 0, deposit: 10000 } },
  { amount: 8000, depositHeld: 0, split: { rent: 8000, deposit: 0 } },
  { amount: 26000, depositHeld: 0, split: { rent: 16000, deposit: 10000 } },
  { amount: 12000, depositHeld: 6000, split: { rent: 8000, deposit: 4000 } },
  { amount: 18000, depositHeld: 10000, split: { rent: 8000, deposit: 0 } },
  { amount: 8000, depositHeld: 10000, split: null },
])(
  '₹$amount with ₹8,000 due and ₹$depositHeld of a ₹10,000 deposit held',
  ({ amount, depositHeld, split }) => {
    const dues = { outstanding: 0, dueNow: 8000, nextDueAmount: 8000, settlement: null };
    expect(likelySplit(amount, { ...dues, deposit: 10000, depositHeld })).toEqual(split);
  },
);

test.each([
  { later: [], today: '2027-06-01', isShown: true },
  { later: [500], today: '2027-02-10', isShown: true },
  { later: [500], today: '2027-02-11', isShown: false },
  { later: [8000], today: '2027-01-11', isShown: false },
])('a refusal of ₹8,000 paid on 10 Jan, followed by $later, on $today', ({ later, today, isShown }) => {
  const refused = { amount: 8000, paidOn: '2027-01-10' } as Claim;
  const claims = [...later.map((amount) => ({ ...refused, amount })), refused];
  expect(isRefusalShown(refused, claims, today)).toBe(isShown);
});
