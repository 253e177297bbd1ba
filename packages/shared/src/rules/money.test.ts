import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatRupees, parseRupees } from './money';

test.each([
  [0, '₹0'],
  [600, '₹600'],
  [11999, '₹11,999'],
  [100000, '₹1,00,000'],
  [1000000, '₹10,00,000'],
  [-4000, '−₹4,000'],
])('shows %i as %s', (amount, shown) => {
  expect(formatRupees(amount)).toBe(shown);
});

test.each([
  ['8000', 8000],
  ['8,000', 8000],
  [' ₹ 8,000 ', 8000],
  ['Rs. 8000/-', 8000],
  ['8000.00', 8000],
  ['-500', -500],
  ['8000.50', null],
  ['8.000', null],
  ['80,00', null],
  ['paid', null],
  ['', null],
])('reads %j as %s', (text, amount) => {
  expect(parseRupees(text)).toBe(amount);
});

test('reads back whatever it shows', () => {
  fc.assert(
    fc.property(fc.integer(), (amount) => parseRupees(formatRupees(amount)) === amount),
    { seed: 1 },
  );
});
