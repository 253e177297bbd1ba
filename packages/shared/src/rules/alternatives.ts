import { bedsFree, ofSharing, sharingsOf, spanOf, type Beds } from './bedsFree';
import { addDays, type Day } from './dates';
import { MAX_DAYS_AHEAD, checkInProblem } from './stayLimits';

export interface DayStayPlan {
  sharing: number;
  beds: number;
  checkIn: Day;
  checkOut: Day;
}

/** Stays close to one that does not fit: the nearest earlier and later dates, then other sharing types. */
export function alternativesTo(wanted: DayStayPlan, beds: Beds, today: Day): DayStayPlan[] {
  const fits = (plan: DayStayPlan) =>
    !checkInProblem(plan.checkIn, today) &&
    bedsFree(ofSharing(beds, plan.sharing), spanOf(plan)) >= plan.beds;
  const shifted = (direction: number) =>
    Array.from({ length: MAX_DAYS_AHEAD }, (_, at) => {
      const days = direction * (at + 1);
      return { ...wanted, checkIn: addDays(wanted.checkIn, days), checkOut: addDays(wanted.checkOut, days) };
    }).find(fits) ?? [];
  const otherTypes = sharingsOf(beds)
    .filter((sharing) => sharing !== wanted.sharing)
    .map((sharing) => ({ ...wanted, sharing }))
    .filter(fits);
  return [shifted(-1), shifted(1), otherTypes].flat();
}
