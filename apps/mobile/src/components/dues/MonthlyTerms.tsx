import { formatRupees } from '@pg-booking/shared/rules/money';
import { plural } from '@pg-booking/shared/rules/text';
import type { BookingDetail } from '@pg-booking/shared/schemas/bookings';
import { ValueRow } from '@/components/ui';

/** A PG's terms today, or those frozen on a booking. */
export type Terms = Pick<BookingDetail, 'deposit' | 'noticeDays' | 'foodIncluded' | 'electricityIncluded'>;

const inRent = (isIncluded: boolean) => (isIncluded ? 'Included' : 'Not included');

export const DepositRow = ({ deposit }: Pick<Terms, 'deposit'>) => (
  <ValueRow label="Deposit" value={deposit > 0 ? formatRupees(deposit) : 'None'} />
);

export function MonthlyTerms({ terms: { noticeDays, foodIncluded, electricityIncluded } }: { terms: Terms }) {
  return (
    <>
      <ValueRow label="Notice period" value={noticeDays > 0 ? plural(noticeDays, 'day') : 'None'} />
      <ValueRow label="Food" value={inRent(foodIncluded)} />
      <ValueRow label="Electricity" value={inRent(electricityIncluded)} />
    </>
  );
}
