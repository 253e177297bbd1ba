import type { Day } from './dates';
import { firstDueDateFrom } from './rentMonths';

/** When an added resident's rent begins. An old move-in must not invent arrears, so by default it is the next due date. */
export function rentStart({ checkIn, billFrom }: { checkIn: Day; billFrom?: Day }, today: Day) {
  const firstDueOn = firstDueDateFrom({ checkIn, billFrom }, billFrom ? checkIn : today) ?? checkIn;
  return { billFrom: billFrom ?? firstDueOn, firstDueOn };
}

/**
 * What is owed apart from the rent to be charged. Nobody has arrears before moving in, so what a
 * newcomer is said to owe includes their first rent, which must not be charged on top.
 */
export const openingBalanceOf = (owed: number, stay: { checkIn: Day; monthlyRent: number }, today: Day) =>
  owed > 0 && stay.checkIn >= today ? owed - stay.monthlyRent : owed;
