import { addMonths, dayIn, dayOfMonth, monthOf, OPEN_END, type Day, type Month } from './dates';

const LAST_DUE_DAY = 28;

/** Capped, so that every month has it. */
export const dueDayOf = (moveIn: Day) => Math.min(dayOfMonth(moveIn), LAST_DUE_DAY);

export interface RentMonth {
  period: Month;
  startsOn: Day;
  /** Never after `startsOn`: rent is paid in advance. */
  dueOn: Day;
}

interface MonthlyStay {
  checkIn: Day;
  checkOut?: Day | null;
  billFrom?: Day | null;
}

function nthMonth(moveIn: Day, n: number): RentMonth {
  // Counted from move-in each time: stepping month by month would turn 31 Jan into 28 Mar.
  const startsOn = addMonths(moveIn, n);
  const period = monthOf(startsOn);
  const dueOn = n === 0 ? moveIn : dayIn(period, dueDayOf(moveIn));
  return { period, startsOn, dueOn };
}

/** The billed months that fell due before `day`, then up to `ahead` more. */
export function rentMonths({ checkIn, checkOut, billFrom }: MonthlyStay, day: Day, ahead: number) {
  const months: RentMonth[] = [];
  for (let n = 0, toCome = 0; toCome < ahead; n++) {
    const month = nthMonth(checkIn, n);
    if (month.startsOn >= (checkOut ?? OPEN_END)) break;
    if (billFrom && month.startsOn < billFrom) continue;
    months.push(month);
    if (month.dueOn >= day) toCome++;
  }
  return months;
}

/** The first due date on or after `day`; null when the stay ends before it. */
export const firstDueDateFrom = (stay: MonthlyStay, day: Day) =>
  rentMonths(stay, day, 1).find(({ dueOn }) => dueOn >= day)?.dueOn ?? null;
