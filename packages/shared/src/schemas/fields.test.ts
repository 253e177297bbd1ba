import { expect, test } from 'vitest';
import { z } from 'zod';
import { countCharacters } from '../rules/text';
import { dayField, pageQuery, textField } from './fields';

const messageFor = (schema, value) => schema.safeParse(value).error?.issues[0].message;

test.each([
  ['😀', 1],
  ['नमस्ते', 6],
  [' e\u0301 ', 1],
])('%j has %i characters', (text, count) => {
  expect(countCharacters(text)).toBe(count);
});

test('text is limited by code points and never cut', () => {
  expect(textField('Note').parse('😀'.repeat(1000))).toBe('😀'.repeat(1000));
  expect(messageFor(textField('Note'), '😀'.repeat(1001))).toBe('Note can have at most 1000 characters.');
});

test.each(['2027-02-29', '2027-13-01', '0000-01-01', '5/3/27'])('refuses the day %s', (day) => {
  expect(dayField.safeParse(day).success).toBe(false);
});

test('a check with no message of its own names its field', () => {
  expect(messageFor(z.object({ monthlyRent: z.int() }), {})).toBe('Monthly rent is required.');
  expect(messageFor(pageQuery, { limit: '101' })).toBe('Limit must be at most 100.');
});
