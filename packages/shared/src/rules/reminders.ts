import { addDays, dayInIndia, formatDay, instantInIndia, type Day, type Instant } from './dates';
import { formatRupees } from './money';
import { rentMonths } from './rentMonths';

const DAYS_BEFORE = [3, 0];
const REMINDER_HOUR = 9;

export interface Reminder {
  dueOn: Day;
  daysBefore: number;
  at: Instant;
}

export const remindersFor = (dueOn: Day): Reminder[] =>
  DAYS_BEFORE.map((daysBefore) => ({
    dueOn,
    daysBefore,
    at: instantInIndia(addDays(dueOn, -daysBefore), REMINDER_HOUR),
  }));

/** Only the latest reminder is worth sending after downtime; `next` is the one to wait for. */
export function remindersAround(stay: { checkIn: Day; billFrom: Day | null }, now: Instant) {
  const months = rentMonths({ checkIn: stay.checkIn, billFrom: stay.billFrom }, dayInIndia(now), 2);
  const all = months.slice(-3).flatMap(({ dueOn }) => remindersFor(dueOn));
  return { latest: all.filter(({ at }) => at <= now).pop(), next: all.find(({ at }) => at > now) };
}

interface ReminderFacts {
  pgName: string;
  dueOn: Day;
  today: Day;
  unpaid: number;
  /** Still owed from before this month. */
  earlier: number;
}

export function reminderText({ pgName, dueOn, today, unpaid, earlier }: ReminderFacts) {
  const date = formatDay(dueOn, 'D MMM');
  if (unpaid === 0) return `Your rent due on ${date} at ${pgName} is already paid.`;
  const when = dueOn === today ? `is due today, ${date}` : `${dueOn < today ? 'was' : 'is'} due on ${date}`;
  const more = earlier > 0 ? ` Another ${formatRupees(earlier)} is outstanding.` : '';
  return `Rent of ${formatRupees(unpaid)} at ${pgName} ${when}.${more}`;
}
