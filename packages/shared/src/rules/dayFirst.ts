import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import utc from 'dayjs/plugin/utc.js';
import type { Day } from './dates';
import { withPlainDigits } from './digits';

dayjs.extend(utc);
dayjs.extend(customParseFormat);

const FORMATS = [
  'D M YYYY',
  'D M YY',
  'YYYY M D',
  'D MMM YYYY',
  'D MMM YY',
  'D MMMM YYYY',
  'D MMMM YY',
  'MMM D YYYY',
  'MMMM D YYYY',
];

/** Reads a date as it is written in India (`05-03-2027`, `5/3/27`, `5th Mar 2027`); null for anything else. */
export function parseDayFirst(text: string): Day | null {
  if (text.length > 40) return null;
  const parts = withPlainDigits(text)
    .toLowerCase()
    .replace(/[ t]\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?$/, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/\bsept\b/, 'sep')
    .split(/[\s/.,'-]+/)
    .filter(Boolean);
  // Only the day and month lose a leading zero: "05" at the end is the year 2005.
  const yearAt = parts[0]?.length === 4 && /^\d/.test(parts[0]) ? 0 : 2;
  const plain = parts
    .map((part, at) => (at === yearAt ? part : part.replace(/^0/, '')))
    .join(' ')
    .replace(/[a-z]/, (initial) => initial.toUpperCase());
  for (const format of FORMATS) {
    const date = dayjs.utc(plain, format, true);
    if (date.isValid()) return date.format('YYYY-MM-DD');
  }
  return null;
}
