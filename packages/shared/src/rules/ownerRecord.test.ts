import { expect, test } from 'vitest';
import { describeRecord, ownerRecord } from './ownerRecord';

test.each([
  { waits: [5, 5, 5, 5], text: null },
  { waits: [5, 10, 20, 30, 2000], text: 'Answered 5 of the last 5 requests, usually within an hour' },
  { waits: [900, null, 170, 60, 30, 200], text: 'Answered 5 of the last 6 requests, usually in 3 hours' },
  { waits: [null, null, null, null, null], text: 'Answered 0 of the last 5 requests' },
])('waits of $waits read as $text', ({ waits, text }) => {
  const record = ownerRecord(waits);
  expect(record && describeRecord(record)).toBe(text);
});
