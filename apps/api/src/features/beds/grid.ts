import { bedsFree, byRoom, spanOf } from '@pg-booking/shared/rules/bedsFree';
import { addDays, laterOf, OPEN_END, type Day } from '@pg-booking/shared/rules/dates';
import { sumOf } from '@pg-booking/shared/rules/money';
import type { GridRoom, Occupant, RoomFitQuery, RoomGrid } from '@pg-booking/shared/schemas/residents';
import type { Context } from '../../context';
import { ownedPg } from '../pgs/access';
import { sortedByNumber } from './rooms';

const LEAVING_SOON_DAYS = 30;

async function loadOccupants(ctx: Context, pgId: string, from: Day) {
  const rooms = await ctx.db
    .selectFrom('rooms')
    .selectAll()
    .where('pgId', '=', pgId)
    .where('archivedAt', 'is', null)
    .execute();
  const holds = await ctx.db
    .selectFrom('holds')
    .selectAll()
    // Subqueries keep to the index of bookings, where a join could scan years of them.
    .select((query) => {
      const stay = query.selectFrom('bookings').whereRef('bookings.id', '=', 'holds.bookingId');
      return [stay.select('guestName').as('guestName'), stay.select('type').as('type')];
    })
    .where('pgId', '=', pgId)
    .where('endsOn', '>', from)
    .whereRef('endsOn', '>', 'startsOn')
    .orderBy('startsOn')
    .orderBy('id')
    .execute();
  return { rooms: sortedByNumber(rooms), holds };
}

export async function roomGrid(
  ctx: Context,
  ownerId: string,
  pgId: string,
  date = ctx.today,
): Promise<RoomGrid> {
  const pg = await ownedPg(ctx, ownerId, pgId);
  const soon = addDays(date, LEAVING_SOON_DAYS);

  const rooms = byRoom(await loadOccupants(ctx, pgId, date)).map(({ room, holds }): GridRoom => {
    const occupants = holds.map((hold): Occupant => {
      const guestState = hold.endsOn <= soon ? 'leaving' : 'taken';
      const presentState = hold.bookingId ? guestState : 'blocked';
      return {
        ...hold,
        name: hold.guestName ?? hold.blockReason ?? '',
        endsOn: hold.endsOn === OPEN_END ? null : hold.endsOn,
        state: hold.startsOn > date ? 'arriving' : presentState,
      };
    });
    const count = (state: Occupant['state']) =>
      sumOf(occupants, (one) => (one.state === state ? one.beds : 0));
    const [leaving, blocked] = [count('leaving'), count('blocked')];
    return {
      ...room,
      occupants,
      leaving,
      blocked,
      free: Math.max(0, room.beds - count('taken') - leaving - blocked),
    };
  });

  const total = (field: 'beds' | 'free' | 'leaving' | 'blocked') => sumOf(rooms, (room) => room[field]);
  return {
    pgName: pg.name,
    date,
    today: ctx.today,
    bedsUpdatedAt: pg.bedsUpdatedAt,
    beds: total('beds'),
    free: total('free'),
    leaving: total('leaving'),
    blocked: total('blocked'),
    rooms,
  };
}

/** Nights that have passed no longer limit a stay, so the count starts today at the earliest. */
export async function roomFits(ctx: Context, ownerId: string, pgId: string, query: RoomFitQuery) {
  await ownedPg(ctx, ownerId, pgId);
  const span = spanOf({ checkIn: laterOf(query.checkIn ?? ctx.today, ctx.today), checkOut: query.checkOut });
  const { rooms, holds } = await loadOccupants(ctx, pgId, span.startsOn);
  const others = holds.filter((hold) => hold.bookingId !== query.bookingId);
  return byRoom({ rooms, holds: others }).map((one) => ({ ...one.room, bedsFree: bedsFree(one, span) }));
}
