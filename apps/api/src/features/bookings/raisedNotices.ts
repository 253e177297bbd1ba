import { notFound } from '@pg-booking/shared/errors';
import { formatDay } from '@pg-booking/shared/rules/dates';
import type { PageQuery } from '@pg-booking/shared/schemas/fields';
import type { Context } from '../../context';
import { readIdCursor, toIdPage } from '../../db/paging';
import { logDecision } from '../admin/decisions';
import { notify } from '../notifications/notify';
import { endStayOn } from './ending';
import { guestsAt, toOwner } from './messages';
import { beginMove, lockBooking } from './moves';
import { bookingsWithPg, statusIs, withColumns } from './queries';

/** The only bookings that an operator can reach. */
const raised = (ctx: Context) => bookingsWithPg(ctx).where('bookings.noticeRaisedAt', 'is not', null);

const raisedWithOwner = (ctx: Context) =>
  withColumns(raised(ctx))
    .innerJoin('users as owner', 'owner.id', 'pgs.ownerId')
    .select(['owner.name as ownerName', 'owner.phone as ownerPhone']);

export async function listRaisedNotices(ctx: Context, query: PageQuery) {
  const after = readIdCursor(query);
  let select = raisedWithOwner(ctx).where(statusIs('Confirmed'));
  if (after) select = select.where('bookings.id', '>', after);
  return toIdPage(
    await select
      .orderBy('bookings.id')
      .limit(query.limit + 1)
      .execute(),
    query,
  );
}

export async function endOnNotice(ctx: Context, operatorId: string, id: string) {
  const booking = await lockBooking(ctx, raised(ctx), id);
  const { leavingOn, pgId } = booking;
  if (!leavingOn) throw notFound('notice');
  const move = beginMove(booking, 'endOnNotice');
  if (move) {
    const reason = `Ended by support on the notice for ${formatDay(leavingOn)}.`;
    await endStayOn(ctx, booking, move, leavingOn, reason);
    await notify(ctx, [toOwner(booking, `${guestsAt(booking, 'stay')} is completed. ${reason}`)]);
    await logDecision(ctx, operatorId, { action: 'endStay', pgId, reason });
  }
  return raisedWithOwner(ctx).where('bookings.id', '=', id).executeTakeFirstOrThrow();
}
