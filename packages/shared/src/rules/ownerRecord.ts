import type { PgOwner } from '../schemas/verification';
import { plural } from './text';

export const RECORD_REQUESTS = 10;
const FEWEST_REQUESTS = 5;

/** `waits` holds the minutes that each recent request waited, or null where it was never answered. */
export function ownerRecord(waits: (number | null)[]): PgOwner['record'] {
  if (waits.length < FEWEST_REQUESTS) return null;
  const answered = waits.filter((wait) => wait !== null).sort((a, b) => a - b);
  const usualMinutes = answered[Math.floor(answered.length / 2)] ?? null;
  return { answered: answered.length, asked: waits.length, usualMinutes };
}

export function describeRecord({ answered, asked, usualMinutes }: NonNullable<PgOwner['record']>) {
  const count = `Answered ${answered} of the last ${asked} requests`;
  if (usualMinutes === null) return count;
  const speed = usualMinutes < 60 ? 'within an hour' : `in ${plural(Math.round(usualMinutes / 60), 'hour')}`;
  return `${count}, usually ${speed}`;
}
