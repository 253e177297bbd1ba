import { spanOf } from '@pg-booking/shared/rules/bedsFree';
import { ACTIVE_STATUSES } from '@pg-booking/shared/rules/status';
import type { Context } from '../../context';
import { bookingsOf, withColumns } from './queries';
import { asOfNow } from './timeMoves';

type Dates = Parameters<typeof spanOf>[0];

/** Whether two stays share a night. */
export function overlap(one: Dates, other: Dates) {
  const [a, b] = [spanOf(one), spanOf(other)];
  return a.startsOn < b.endsOn && b.startsOn < a.endsOn;
}

export async function activeBookingsOf(ctx: Context, seekerId: string) {
  const stored = await withColumns(bookingsOf(ctx, { id: seekerId, role: 'seeker' }))
    .where('bookings.status', 'in', ACTIVE_STATUSES)
    .orderBy('bookings.id')
    .execute();
  return stored
    .map((booking) => asOfNow(ctx, booking))
    .filter(({ status }) => ACTIVE_STATUSES.includes(status));
}
