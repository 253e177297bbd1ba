import { invalidField, notEnoughBeds, notFound, Refusal } from '@pg-booking/shared/errors';
import { bedsFree, findClash, groupBy, ofSharing, spanOf } from '@pg-booking/shared/rules/bedsFree';
import { formatDay, laterOf, OPEN_END, type Day } from '@pg-booking/shared/rules/dates';
import { isBilled } from '@pg-booking/shared/rules/dues';
import { sumOf } from '@pg-booking/shared/rules/money';
import { plural } from '@pg-booking/shared/rules/text';
import type { Allocation, AssignedRoom } from '@pg-booking/shared/schemas/beds';
import { sharingLabel } from '@pg-booking/shared/schemas/kinds';
import { inTransaction, type Context } from '../../context';
import { insertAll } from '../../db/bulk';
import { newId } from '../../db/ids';
import { prepared } from '../../db/prepared';
import type { BookingRow } from '../bookings/tables';
import { lockPg } from '../pgs/access';
import type { PgRow } from '../pgs/tables';
import { refreshListings } from '../search/listings';
import { bedsColumns, type PgBeds } from './bedsColumns';

type Stay = Pick<BookingRow, 'id' | 'pgId' | 'sharing' | 'beds' | 'checkIn' | 'checkOut'>;

const selectBeds = prepared<[string, Day], PgBeds>(`SELECT ${bedsColumns('$1', '$2')}`);

/** A PG's rooms, and what is taken in them on the nights from `from`. */
export async function loadBeds(ctx: Context, pgId: string, from = ctx.today): Promise<PgBeds> {
  const [beds] = await selectBeds(ctx.db, pgId, from);
  return beds ?? { rooms: [], holds: [] };
}

/**
 * The one way to change rooms or holds. Locks the PG, runs `change`, and refuses, undoing it, if any
 * room is then over its beds on any night from today.
 */
export const changeBeds = <T>(
  outer: Context,
  pgId: string,
  change: (pg: PgRow, ctx: Context) => Promise<T>,
) =>
  inTransaction(outer, async (ctx) => {
    const result = await change(await lockPg(ctx, pgId), ctx);
    const clash = findClash(await loadBeds(ctx, pgId), ctx.today);
    if (clash) {
      const { room, night, taken } = clash;
      throw new Refusal(
        'room_clash',
        `Room ${room.number} would need ${taken} beds on ${formatDay(night)}, with only ${plural(room.beds, 'bed')} in it.`,
      );
    }
    await ctx.db.updateTable('pgs').set({ bedsUpdatedAt: ctx.now }).where('id', '=', pgId).execute();
    await refreshListings(ctx, [pgId]);
    return result;
  });

/** `changeBeds` for an owner's request about a PG. */
export const changeOwnBeds = <T>(
  ctx: Context,
  ownerId: string,
  pgId: string,
  change: (pg: PgRow) => Promise<T>,
) =>
  changeBeds(ctx, pgId, (pg) => {
    if (pg.ownerId !== ownerId || pg.archivedAt) throw notFound('PG');
    return change(pg);
  });

export function roomIn({ rooms }: PgBeds, roomId: string) {
  const room = rooms.find(({ id }) => id === roomId);
  if (!room) throw notFound('room');
  return room;
}

/** Inside `changeBeds`: puts a stay into rooms from `startsOn`, and returns those rooms. */
export async function holdBeds(ctx: Context, stay: Stay, allocations: Allocation[], startsOn = stay.checkIn) {
  const beds = await loadBeds(ctx, stay.pgId);
  const rooms = allocations.map(({ roomId }) => roomIn(beds, roomId));
  const misfit = rooms.find((room) => room.sharing !== stay.sharing);
  if (misfit) throw invalidField('roomId', `Room ${misfit.number} is not ${sharingLabel(stay.sharing)}.`);
  if (new Set(rooms).size < rooms.length) throw invalidField('rooms', 'List each room once.');
  if (sumOf(allocations, (part) => part.beds) !== stay.beds)
    throw invalidField('rooms', `The rooms must add up to ${plural(stay.beds, 'bed')}.`);

  const span = { ...spanOf(stay), startsOn };
  const free = bedsFree(ofSharing(beds, stay.sharing), { ...span, startsOn: laterOf(startsOn, ctx.today) });
  if (free < stay.beds) throw notEnoughBeds(free);

  const held = { ...span, pgId: stay.pgId, bookingId: stay.id };
  await insertAll(
    ctx.db,
    'holds',
    allocations.map((part) => ({ id: newId(), ...held, ...part })),
  );
  return rooms;
}

/** Inside `changeBeds`: frees a stay's beds from `endOn`, or with null holds them with no end again. */
export async function setHoldEnd(ctx: Context, stay: Pick<Stay, 'id'>, endOn: Day | null) {
  const endsOn = endOn ?? OPEN_END;
  const holds = await ctx.db.selectFrom('holds').selectAll().where('bookingId', '=', stay.id).execute();
  // A guest who has moved has one set of holds per move. The last set begun by then takes the new end.
  const starts = holds.map((hold) => hold.startsOn).sort();
  const lastStart = starts.filter((day) => day < endsOn).pop() ?? starts[0];
  if (!lastStart) return;
  await ctx.db
    .deleteFrom('holds')
    .where('bookingId', '=', stay.id)
    .where('startsOn', '>', lastStart)
    .execute();
  await ctx.db
    .updateTable('holds')
    .set({ endsOn: laterOf(endsOn, lastStart) })
    .where('bookingId', '=', stay.id)
    .where('startsOn', '=', lastStart)
    .execute();
}

const selectLatestRooms = prepared<[bookingIds: string[]], AssignedRoom & { bookingId: string }>(`
  SELECT booking_id, rooms.id, number, held.beds FROM holds held JOIN rooms ON rooms.id = room_id
  WHERE booking_id = ANY($1) AND starts_on = (SELECT max(starts_on) FROM holds WHERE booking_id = held.booking_id)
  ORDER BY held.id`);

/** Gives a look-up of each booking's rooms since its latest move, in the order they were assigned. */
export async function roomsOfBookings(ctx: Context, bookings: readonly Pick<BookingRow, 'id' | 'status'>[]) {
  const ids = bookings.filter(({ status }) => isBilled(status)).map(({ id }) => id);
  const rooms = groupBy(ids.length > 0 ? await selectLatestRooms(ctx.db, ids) : [], (room) => room.bookingId);
  return ({ id }: { id: string }): AssignedRoom[] => rooms.get(id) ?? [];
}
