import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** A calendar day in India, as `YYYY-MM-DD`. Days compare correctly as text. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;
/** A moment, as ISO 8601 in UTC with milliseconds. Instants compare correctly as text. */
export type Instant = string;

/** The end of a stay that has none yet. */
export const OPEN_END: Day = '9999-12-31';

/** Before any day that the product knows. */
export const LONG_AGO: Day = '1970-01-01';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
// A fixed offset, because dayjs's timezone plugin is unreliable on Hermes and India has no summer time.
const INDIA_OFFSET_MINUTES = 330;

export const addMinutes = (instant: Instant, minutes: number): Instant =>
  new Date(Date.parse(instant) + minutes * MINUTE_MS).toISOString();

export const dayInIndia = (instant: Instant): Day => addMinutes(instant, INDIA_OFFSET_MINUTES).slice(0, 10);

/** The moment when India's clocks show `hour`:00 on `day`. */
export const instantInIndia = (day: Day, hour = 0): Instant =>
  addMinutes(`${day}T00:00:00.000Z`, hour * 60 - INDIA_OFFSET_MINUTES);

export const addDays = (day: Day, days: number): Day =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: Day, to: Day) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

const twoDigits = (number: number) => String(number).padStart(2, '0');

export const dayIn = (month: Month, date: number): Day => `${month}-${twoDigits(date)}`;

/** Lands on the month's last day when it is shorter: 31 Jan + 1 is 28 Feb. */
export function addMonths(day: Day, months: number): Day {
  // Not dayjs, which took most of the time of working out dues.
  const count = Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1 + months;
  const [year, month] = [Math.floor(count / 12), (count % 12) + 1];
  const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
  return dayIn(`${year}-${twoDigits(month)}`, Math.min(dayOfMonth(day), lastDay));
}

export const wholeMonthsBetween = (from: Day, to: Day) => dayjs.utc(to).diff(dayjs.utc(from), 'month');

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const dayOfMonth = (day: Day) => Number(day.slice(8));

/** 0 is Sunday. */
export const weekdayOf = (day: Day) => new Date(day).getUTCDay();

export const earlierOf = (a: Day, b: Day) => (a < b ? a : b);
export const laterOf = (a: Day, b: Day) => (a > b ? a : b);

/** `pattern` is a dayjs format. */
export const formatDay = (day: Day, pattern = 'D MMM YYYY') => dayjs.utc(day).format(pattern);

export const formatMonth = (month: Month, pattern = 'MMM YYYY') => formatDay(`${month}-01`, pattern);

export const formatInstant = (instant: Instant, pattern = 'D MMM YYYY, h:mm a') =>
  dayjs.utc(addMinutes(instant, INDIA_OFFSET_MINUTES)).format(pattern);
