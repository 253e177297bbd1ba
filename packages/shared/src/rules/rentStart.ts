import type { Day } from './dates';
import { firstDueDateFrom } from './rentMonths';

/** When an added resident's rent begins. An old move-in must not invent arrears, so by default it is the next due date. */
export function rentStart({ checkIn, billFrom }: { checkIn: Day; billFrom?: Day }, today: Day) {
  const firstDueOn = firstDueDateFrom({ checkIn, billFrom }, billFrom ? checkIn : today) ?? checkIn;
  return { billFrom: billFrom ?? firstDueOn, firstDueOn };
}
