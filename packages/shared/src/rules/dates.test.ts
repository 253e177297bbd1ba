import { expect, test } from 'vitest';
import { addDays, addMonths, dayInIndia, formatInstant, instantInIndia } from './dates';

test.each([
  ['2027-03-09T18:29:59.999Z', '2027-03-09'],
  ['2027-03-09T18:30:00.000Z', '2027-03-10'],
  ['2027-03-09T19:00:00.000Z', '2027-03-10'],
])('at %s it is %s in India', (instant, day) => {
  expect(dayInIndia(instant)).toBe(day);
});

test('shows an instant in India time without Intl', () => {
  expect(formatInstant('2027-03-31T20:00:00Z')).toBe('1 Apr 2027, 1:30 am');
});

test('finds 09:00 in India', () => {
  expect(instantInIndia('2027-03-07', 9)).toBe('2027-03-07T03:30:00.000Z');
});

test('90 days from 10 March is 8 June', () => {
  expect(addDays('2027-03-10', 90)).toBe('2027-06-08');
});

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2027-01-31', 2, '2027-03-31'],
  ['2028-01-31', 1, '2028-02-29'],
])('%s plus %i months is %s', (day, months, expected) => {
  expect(addMonths(day, months)).toBe(expected);
});
