import { expect, test } from 'vitest';
import { codeField } from '../schemas/accounts';
import { parseDayFirst } from './dayFirst';
import { withPlainDigits } from './digits';
import { parseRupees } from './money';
import { normaliseMobile } from './phone';

const SCRIPTS = 'arab arabext deva beng guru gujr orya tamldec telu knda mlym fullwide'.split(' ');

test.each(SCRIPTS)('a phone, an amount, a date and a code in %s digits read as plain ones', (script) => {
  const { format } = new Intl.NumberFormat('en', { numberingSystem: script });
  const typed = (text: string) => text.replace(/\d/g, (digit) => format(Number(digit)));

  expect(typed('0123456789')).not.toMatch(/\d/);
  expect(normaliseMobile(typed('98765 43210'))).toBe('+919876543210');
  expect(parseRupees(typed('₹8,500/-'))).toBe(8500);
  expect(parseDayFirst(typed('05-03-2027'))).toBe('2027-03-05');
  expect(codeField.parse(typed('012345'))).toBe('012345');
});

test('letters and emoji stay as they are', () => {
  expect(withPlainDigits('खोली १०१ 🏠 ₹')).toBe('खोली 101 🏠 ₹');
});
