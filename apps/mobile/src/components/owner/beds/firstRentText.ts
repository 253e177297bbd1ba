import { formatDay, type Day } from '@pg-booking/shared/rules/dates';
import { formatRupees } from '@pg-booking/shared/rules/money';

export const firstRentText = (rent: number | undefined, dueOn: Day, today: Day) =>
  `First rent: ${rent ? `${formatRupees(rent)}, ` : ''}due ${dueOn === today ? 'today' : formatDay(dueOn)}`;
