import { bookingsRoutes as routes } from '@pg-booking/shared/schemas/bookings';
import type { Context } from '../../context';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { approveBooking, cancelBooking, rejectBooking } from './answer';
import { completeBooking, withdrawEndDate } from './ending';
import { countBookings, listBookings } from './lists';
import { lockBooking } from './moves';
import { acceptNotice, giveNotice, raiseNotice, withdrawNotice } from './notice';
import { bookingsOf, type Party } from './queries';
import { endOnNotice, listRaisedNotices } from './raisedNotices';
import { requestBooking } from './request';
import type { Booking } from './tables';
import { catchUp } from './timeMoves';
import { bookingDetail } from './views';

/** A handler that changes one of the caller's bookings under its lock, and answers with the result. */
const changing =
  <Body>(change: (ctx: Context, booking: Booking, body: Body) => Promise<void>) =>
  async (ctx: Context, { user, params, body }: { user: Party; params: { id: string }; body: Body }) => {
    await change(ctx, await lockBooking(ctx, bookingsOf(ctx, user), params.id), body);
    return bookingDetail(ctx, user, params.id);
  };

const afterCatchingUp = { prepare: (ctx: Context, { user }: { user: Party }) => catchUp(ctx, user) };

export const bookingsEndpoints: Endpoint[] = [
  endpoint(routes.requestBooking, (ctx, { user, body }) => requestBooking(ctx, user, body)),
  endpoint(routes.listBookings, (ctx, { user, query }) => listBookings(ctx, user, query), afterCatchingUp),
  endpoint(
    routes.getBooking,
    (ctx, { user, params }) => bookingDetail(ctx, user, params.id),
    afterCatchingUp,
  ),
  endpoint(routes.countOwnerBookings, (ctx, { user }) => countBookings(ctx, user), afterCatchingUp),
  endpoint(routes.cancelBooking, changing(cancelBooking)),
  endpoint(routes.approveBooking, changing(approveBooking)),
  endpoint(routes.rejectBooking, changing(rejectBooking)),
  endpoint(routes.completeBooking, changing(completeBooking)),
  endpoint(routes.withdrawEndDate, changing(withdrawEndDate)),
  endpoint(routes.giveNotice, changing(giveNotice)),
  endpoint(routes.withdrawNotice, changing(withdrawNotice)),
  endpoint(routes.acceptNotice, changing(acceptNotice)),
  endpoint(routes.raiseNotice, changing(raiseNotice)),
  endpoint(routes.listRaisedNotices, (ctx, { query }) => listRaisedNotices(ctx, query)),
  endpoint(routes.endOnNotice, (ctx, { user, params }) => endOnNotice(ctx, user.id, params.id)),
];
