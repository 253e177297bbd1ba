import { z } from 'zod';
import { route } from '../contract';
import {
  dayField,
  emptyObject,
  idField,
  optionalTextField,
  pageOf,
  queryNumber,
  rupeesField,
  sharingField,
  textField,
} from './fields';
import { stayType } from './kinds';

export const MAX_ROOMS_AT_ONCE = 500;

const roomFields = z.object({
  number: textField('Room number', 20),
  label: optionalTextField('Label', 30).optional(),
  sharing: sharingField,
  beds: z.int().min(1).max(6),
  /** 0 or absent only where the PG does not take that stay type. */
  monthlyRent: rupeesField('Monthly rent', 0).optional(),
  dayRate: rupeesField('Day rate', 0).optional(),
});

export const TOO_MANY_BEDS = 'A room cannot have more beds than its sharing type.';

export const newRoom = roomFields.refine((room) => room.beds <= room.sharing, {
  path: ['beds'],
  error: TOO_MANY_BEDS,
});
export type NewRoom = z.output<typeof newRoom>;

export const roomChanges = roomFields.partial();
export type RoomChanges = z.output<typeof roomChanges>;

const roomKind = z.object({
  id: z.string(),
  label: z.string(),
  sharing: z.number(),
  beds: z.number(),
  monthlyRent: z.number(),
  dayRate: z.number(),
});

export const room = roomKind.extend({ pgId: z.string(), number: z.string() });
export type OwnedRoom = z.infer<typeof room>;

const tier = z.object({ rate: z.number(), label: z.string(), beds: z.number(), bedsFree: z.number() });

export const sharingType = z.object({
  sharing: z.number(),
  beds: z.number(),
  bedsFree: z.number(),
  bedsFreeMonthly: z.number(),
  nextOpen: z.object({ on: z.string(), beds: z.number() }).nullable(),
  dayTiers: z.array(tier),
  monthTiers: z.array(tier),
});
export type SharingType = z.infer<typeof sharingType>;

export const allocation = z.object({ roomId: idField, beds: z.int().min(1).max(6) });
export type Allocation = z.output<typeof allocation>;

/** A room of a stay, with the beds that the stay has in it. */
export const assignedRoom = z.object({ id: z.string(), number: z.string(), beds: z.number() });
export type AssignedRoom = z.infer<typeof assignedRoom>;

const availabilityQuery = z
  .object({
    date: dayField,
    sharing: queryNumber(sharingField),
    checkOut: dayField.optional(),
    duration: stayType.optional(),
    rate: queryNumber(rupeesField('Rate')).optional(),
  })
  .refine(({ date, checkOut }) => !checkOut || checkOut > date, {
    path: ['checkOut'],
    error: 'Check-out must be after check-in.',
  });
export type AvailabilityQuery = z.output<typeof availabilityQuery>;

const calendar = z.object({
  today: z.string(),
  bedsUpdatedAt: z.string(),
  /** Rooms of one sharing type, label and price are merged into one. */
  rooms: z.array(roomKind),
  /** Runs of nights with beds taken, up to but not including `endsOn`. */
  holds: z.array(
    z.object({ roomId: z.string(), beds: z.number(), startsOn: z.string(), endsOn: z.string() }),
  ),
});
export type BedCalendar = z.infer<typeof calendar>;

export const bedsRoutes = {
  availability: route({
    method: 'GET',
    path: '/pgs/:id/availability',
    summary: 'Beds free on a night, over a range, or on every night from a move-in',
    access: 'public',
    query: availabilityQuery,
    reply: z.object({ bedsFree: z.number() }),
  }),
  bedCalendar: route({
    method: 'GET',
    path: '/pgs/:id/calendar',
    summary: 'Beds and prices for every night from today',
    access: 'public',
    reply: calendar,
  }),
  listRooms: route({
    method: 'GET',
    path: '/owner/pgs/:id/rooms',
    summary: 'The rooms of a PG, in one page',
    access: 'owner',
    reply: pageOf(room),
  }),
  addRoom: route({
    method: 'POST',
    path: '/owner/pgs/:id/rooms',
    summary: 'Add a room',
    access: 'owner',
    body: newRoom,
    creates: true,
    reply: room,
  }),
  addRooms: route({
    method: 'POST',
    path: '/owner/pgs/:id/rooms/bulk',
    summary: 'Add several rooms, all or none',
    access: 'owner',
    body: z.object({ rooms: z.array(newRoom).min(1).max(MAX_ROOMS_AT_ONCE) }),
    creates: true,
    reply: pageOf(room),
  }),
  editRoom: route({
    method: 'PATCH',
    path: '/owner/pgs/:id/rooms/:roomId',
    summary: 'Edit a room, unless that would strand a guest',
    access: 'owner',
    body: roomChanges,
    reply: room,
  }),
  archiveRoom: route({
    method: 'DELETE',
    path: '/owner/pgs/:id/rooms/:roomId',
    summary: 'Archive a room that has no current or future stay',
    access: 'owner',
    reply: emptyObject,
  }),
};
