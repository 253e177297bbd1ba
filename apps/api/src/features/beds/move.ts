import { Refusal } from '@pg-booking/shared/errors';
import { laterOf } from '@pg-booking/shared/rules/dates';
import type { RoomMove } from '@pg-booking/shared/schemas/residents';
import type { Context } from '../../context';
import type { Caller } from '../accounts/caller';
import { bookingFor } from '../bookings/access';
import { notify } from '../notifications/notify';
import { changeBeds, holdBeds, roomsOfBookings } from './holds';

/** The old rooms keep the nights already spent in them. */
export async function moveGuest(ctx: Context, owner: Caller, bookingId: string, { roomId, rooms }: RoomMove) {
  const { pgId } = await bookingFor(ctx, owner, bookingId);
  await changeBeds(ctx, pgId, async (pg) => {
    const stay = await bookingFor(ctx, owner, bookingId);
    if (stay.status !== 'Confirmed' || (stay.checkOut && stay.checkOut <= ctx.today))
      throw new Refusal('status_changed', 'Only a confirmed stay with nights left can be moved.', {
        status: stay.status,
      });

    const wanted = roomId ? [{ roomId, beds: stay.beds }] : (rooms ?? []);
    const current = (await roomsOfBookings(ctx, [stay]))(stay);
    const isThere = (part: (typeof wanted)[number], at: number) =>
      current[at]?.id === part.roomId && current[at].beds === part.beds;
    if (current.length === wanted.length && wanted.every(isThere)) return;

    const moveOn = laterOf(ctx.today, stay.checkIn);
    await ctx.db
      .deleteFrom('holds')
      .where('bookingId', '=', bookingId)
      .where('startsOn', '>=', moveOn)
      .execute();
    await ctx.db
      .updateTable('holds')
      .set({ endsOn: moveOn })
      .where('bookingId', '=', bookingId)
      .where('endsOn', '>', moveOn)
      .execute();
    const numbers = (await holdBeds(ctx, stay, wanted, moveOn)).map((room) => room.number).join(' and ');
    const text = `Your stay at ${pg.name} has moved to room ${numbers}. The price is the same.`;
    await notify(ctx, [{ userId: stay.userId, kind: 'statusChange', text, bookingId, pgId }]);
  });
}
