import { expect, test } from 'vitest';
import { parseDayFirst } from './dayFirst';

test.each([
  '05-03-2027',
  '5/3/27',
  '05.03.2027',
  '5 Mar 2027',
  '05-MAR-27',
  '5th march, 2027',
  'Mar 5, 2027',
  '2027-03-05',
  '2027-03-05 00:00:00',
  '5/3/2027 12:00 AM',
])('reads %s as 5 March', (text) => expect(parseDayFirst(text)).toBe('2027-03-05'));

test.each(['03/25/2027', '30-02-2027', 'Mar 2027', '5 Mar', '46451', 'last week', ''])(
  'refuses "%s"',
  (text) => expect(parseDayFirst(text)).toBeNull(),
);
