import { expect, test } from 'vitest';
import { normaliseMobile, normalisePhone } from './phone';

test.each([
  ['98765 43210', '+919876543210'],
  ['098765-43210', '+919876543210'],
  ['919876543210', '+919876543210'],
  ['+91 98765 43210', '+919876543210'],
  ['9198765432', '+919198765432'],
  ['5123456789', null],
  ['987654321', null],
  ['+1 987 654 3210', null],
  ['9.19100E+11', null],
])('mobile %j is %s', (typed, phone) => {
  expect(normaliseMobile(typed)).toBe(phone);
});

test('a landline is a phone but not a mobile', () => {
  expect(normalisePhone('(020) 2612-3456')).toBe('+912026123456');
  expect(normaliseMobile('(020) 2612-3456')).toBeNull();
});
