import { invalidField, Refusal } from '@pg-booking/shared/errors';
import { TOO_MANY_BEDS, type NewRoom, type RoomChanges } from '@pg-booking/shared/schemas/beds';
import type { Context } from '../../context';
import { insertAll } from '../../db/bulk';
import { newId } from '../../db/ids';
import type { PgRow } from '../pgs/tables';
import type { PgBeds } from './bedsColumns';
import { changeOwnBeds, loadBeds, roomIn } from './holds';

type Room = PgBeds['rooms'][number];

const MAX_ROOMS = 5000;

const roomOrder = new Intl.Collator('en', { numeric: true });

export const sortedByNumber = <R extends { number: string }>(rooms: R[]) =>
  rooms.toSorted((a, b) => roomOrder.compare(a.number, b.number));

function checkRoom(pg: PgRow, room: Room) {
  if (room.beds > room.sharing) throw invalidField('beds', TOO_MANY_BEDS);
  if (pg.allowsMonth && !room.monthlyRent)
    throw invalidField('monthlyRent', 'Enter the monthly rent, since this PG takes monthly stays.');
  if (pg.allowsDay && !room.dayRate)
    throw invalidField('dayRate', 'Enter the day rate, since this PG takes day stays.');
}

function checkNumbersDiffer(rooms: Room[]) {
  const seen = new Set<string>();
  for (const { number } of rooms) {
    const message = `This PG already has a room ${number}.`;
    if (seen.has(number.toLowerCase()))
      throw new Refusal('conflict', message, { fields: { number: message } });
    seen.add(number.toLowerCase());
  }
}

function refuseIfHeld({ holds }: PgBeds, room: Room, action: string) {
  if (holds.some((hold) => hold.roomId === room.id))
    throw new Refusal(
      'conflict',
      `Room ${room.number} has a current or future stay or repair. Move or end it before you ${action}.`,
    );
}

export const addRooms = (ctx: Context, ownerId: string, pgId: string, wanted: NewRoom[]) =>
  changeOwnBeds(ctx, ownerId, pgId, async (pg) => {
    const added = wanted.map(({ label = '', monthlyRent = 0, dayRate = 0, ...room }) => ({
      ...room,
      id: newId(),
      pgId,
      label,
      monthlyRent,
      dayRate,
    }));
    for (const room of added) checkRoom(pg, room);
    const all = [...(await loadBeds(ctx, pgId)).rooms, ...added];
    if (all.length > MAX_ROOMS) throw invalidField('number', `A PG can have at most ${MAX_ROOMS} rooms.`);
    checkNumbersDiffer(all);
    await insertAll(ctx.db, 'rooms', added);
    return added;
  });

export const editRoom = (ctx: Context, ownerId: string, pgId: string, roomId: string, changes: RoomChanges) =>
  changeOwnBeds(ctx, ownerId, pgId, async (pg) => {
    const beds = await loadBeds(ctx, pgId);
    const before = roomIn(beds, roomId);
    const room = { ...before, ...changes };
    if (room.sharing !== before.sharing) refuseIfHeld(beds, before, 'change its sharing type');
    checkRoom(pg, room);
    checkNumbersDiffer([...beds.rooms.filter((other) => other !== before), room]);
    await ctx.db.updateTable('rooms').set(room).where('id', '=', roomId).execute();
    return room;
  });

export const archiveRoom = (ctx: Context, ownerId: string, pgId: string, roomId: string) =>
  changeOwnBeds(ctx, ownerId, pgId, async (pg) => {
    const beds = await loadBeds(ctx, pgId);
    refuseIfHeld(beds, roomIn(beds, roomId), 'remove the room');
    if (beds.rooms.length === 1 && (pg.status === 'live' || pg.status === 'pending'))
      throw new Refusal('conflict', 'A published PG needs a room. Add another or hide the PG first.');
    await ctx.db.updateTable('rooms').set({ archivedAt: ctx.now }).where('id', '=', roomId).execute();
    return {};
  });
