import type { StayType } from '../schemas/kinds';
import { addDays, daysBetween, earlierOf, formatDay, laterOf, type Day } from './dates';
import { nightsPricedFor } from './price';
import { lastBookableDay, upcomingDayProblem } from './stayLimits';
import { plural } from './text';

interface Stay {
  type: StayType;
  checkIn: Day;
  checkOut: Day | null;
  rate: number;
  beds: number;
  total: number | null;
}

/** A day stay can be cut short but never lengthened, since its price is fixed. */
export const latestEnd = (stay: Stay, today: Day) =>
  stay.type === 'day' ? addDays(stay.checkIn, nightsPricedFor(stay)) : lastBookableDay(today);

/** Today, kept within the stay's dates. */
export const defaultEnd = ({ checkIn, checkOut }: Stay, today: Day) =>
  laterOf(checkIn, earlierOf(today, checkOut ?? today));

export function endProblem(stay: Stay, endOn: Day, today: Day) {
  if (endOn < stay.checkIn) return `The stay cannot end before it starts on ${formatDay(stay.checkIn)}.`;
  const latest = latestEnd(stay, today);
  return endOn > latest ? `The end date can be ${formatDay(latest)} at the latest.` : null;
}

/** A later end leaves the stay Confirmed until then. Ending on the check-in day means nobody stayed. */
export const endsAtOnce = ({ checkIn }: Stay, endOn: Day, today: Day) => endOn <= today || endOn === checkIn;

export function leavingProblem({ checkIn, checkOut }: Stay, leavingOn: Day, today: Day) {
  if (leavingOn <= checkIn) return `The leaving date must be after your move-in on ${formatDay(checkIn)}.`;
  if (checkOut && leavingOn >= checkOut) return `Your stay already ends on ${formatDay(checkOut)}.`;
  return upcomingDayProblem('The leaving date', leavingOn, today);
}

/** How many days a notice falls short of the agreed period, counted from the day it was given. */
export function noticeShortBy(stay: {
  leavingOn: Day | null;
  noticeGivenOn: Day | null;
  noticeDays: number;
}) {
  const { leavingOn, noticeGivenOn, noticeDays } = stay;
  return leavingOn && noticeGivenOn ? Math.max(0, noticeDays - daysBetween(noticeGivenOn, leavingOn)) : 0;
}

export const shortNoticeText = (shortBy: number, noticeDays: number) =>
  shortBy ? `That is ${plural(shortBy, 'day')} short of the ${noticeDays}-day notice period.` : null;

/** A notice can go to the operator once its date has passed with no answer. */
export const isNoticeOverdue = (leavingOn: Day | null, today: Day) => leavingOn !== null && leavingOn < today;
