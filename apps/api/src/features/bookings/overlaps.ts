import { spanOf } from '@pg-booking/shared/rules/bedsFree';
import { ACTIVE_STATUSES } from '@pg-booking/shared/rules/status';
import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import type { Booking } from './tables';
import { asOfNow } from './timeMoves';

type Dates = Parameters<typeof spanOf>[0];

/** Whether two stays share a night. */
export function overlap(one: Dates, other: Dates) {
  const [a, b] = [spanOf(one), spanOf(other)];
  return a.startsOn < b.endsOn && b.startsOn < a.endsOn;
}

type ActiveBooking = Pick<
  Booking,
  'id' | 'pgId' | 'pgName' | 'type' | 'status' | 'checkIn' | 'checkOut' | 'createdAt'
>;

const selectActive = prepared<[seekerId: string], ActiveBooking>(`
  SELECT b.id, pg_id, pgs.name AS pg_name, type, b.status, check_in, check_out, b.created_at
  FROM bookings b JOIN pgs ON pgs.id = pg_id
  WHERE user_id = $1 AND b.status IN ('PendingApproval', 'Confirmed') ORDER BY b.id`);

export async function activeBookingsOf(ctx: Context, seekerId: string) {
  return (await selectActive(ctx.db, seekerId))
    .map((booking) => asOfNow(ctx, booking))
    .filter(({ status }) => ACTIVE_STATUSES.includes(status));
}
