import { z } from 'zod';
import { route } from '../contract';
import { MAX_RUPEES } from '../rules/money';
import { allocation } from './beds';
import { bookingDetail } from './bookings';
import {
  dayField,
  emptyObject,
  idField,
  mobileField,
  pageOf,
  rupeesField,
  queryFlag,
  textField,
} from './fields';
import { stayType } from './kinds';

export const newResident = z.object({
  name: textField('Name', 80),
  phone: mobileField.nullish(),
  roomId: idField,
  checkIn: dayField,
  monthlyRent: rupeesField('Rent').optional(),
  /** What was already received. */
  deposit: rupeesField('Deposit', 0).optional(),
  billFrom: dayField.optional(),
  /** Negative for rent paid in advance. */
  openingBalance: rupeesField('Balance', -MAX_RUPEES).optional(),
});
export type NewResident = z.output<typeof newResident>;

export const residentDetails = newResident.pick({ name: true, phone: true });
export type ResidentDetails = z.output<typeof residentDetails>;

export const newBlock = z.object({
  ...allocation.shape,
  reason: textField('A reason', 200),
  startsOn: dayField.optional(),
  /** The first day on which the beds are usable again. Without it they stay blocked. */
  endsOn: dayField.optional(),
});
export type NewBlock = z.output<typeof newBlock>;

export const roomMove = z
  .object({ roomId: idField.optional(), rooms: z.array(allocation).min(1).max(6).optional() })
  .refine(({ roomId, rooms }) => Boolean(roomId) !== Boolean(rooms), {
    path: ['roomId'],
    error: 'Choose one room, or a list of rooms.',
  });
export type RoomMove = z.output<typeof roomMove>;

const occupant = z.object({
  /** The hold's id, which lifts a block. */
  id: z.string(),
  /** Null for beds that are blocked. */
  bookingId: z.string().nullable(),
  type: stayType.nullable(),
  /** The guest's name, or the reason for a block. */
  name: z.string(),
  beds: z.number(),
  startsOn: z.string(),
  endsOn: z.string().nullable(),
  state: z.enum(['taken', 'leaving', 'blocked', 'arriving']),
});
export type Occupant = z.infer<typeof occupant>;

const bedCounts = { beds: z.number(), free: z.number(), leaving: z.number(), blocked: z.number() };

const gridRoom = z.object({
  id: z.string(),
  number: z.string(),
  label: z.string(),
  sharing: z.number(),
  monthlyRent: z.number(),
  ...bedCounts,
  occupants: z.array(occupant),
});
export type GridRoom = z.infer<typeof gridRoom>;

const roomGrid = z.object({
  pgName: z.string(),
  date: z.string(),
  today: z.string(),
  bedsUpdatedAt: z.string(),
  ...bedCounts,
  rooms: z.array(gridRoom),
});
export type RoomGrid = z.infer<typeof roomGrid>;

const roomFitQuery = z.object({
  checkIn: dayField.optional(),
  checkOut: dayField.optional(),
  bookingId: idField.optional(),
});
export type RoomFitQuery = z.output<typeof roomFitQuery>;

const roomFit = gridRoom
  .pick({ id: true, number: true, label: true, sharing: true, beds: true, monthlyRent: true })
  .extend({ dayRate: z.number(), bedsFree: z.number() });
export type RoomFit = z.infer<typeof roomFit>;

const importReport = z.object({
  /** In a preview, how many would be added. 0 when there is any error. */
  added: z.number(),
  /** Rows whose resident is already there. */
  skipped: z.number(),
  errors: z.array(z.object({ row: z.number(), message: z.string() })),
  ignoredColumns: z.array(z.string()),
  /** The first rows to be added, as they were understood. */
  preview: z.array(
    z.object({
      row: z.number(),
      name: z.string(),
      phone: z.string().nullable(),
      room: z.string(),
      checkIn: z.string(),
      monthlyRent: z.number(),
      deposit: z.number(),
      /** Owed apart from the first rent; negative for what is paid ahead. */
      openingBalance: z.number(),
      firstDueOn: z.string(),
    }),
  ),
});
export type ImportReport = z.infer<typeof importReport>;

const stayOffer = z.object({
  id: z.string(),
  pgName: z.string(),
  locality: z.string(),
  checkIn: z.string(),
  rate: z.number(),
});
export type StayOffer = z.infer<typeof stayOffer>;

/** The headings of the sheet that owners can fill in. */
export const RESIDENTS_TEMPLATE = 'Name,Mobile,Room,Joining Date,Rent,Deposit,Balance\r\n';

export const residentsRoutes = {
  roomGrid: route({
    method: 'GET',
    path: '/owner/pgs/:id/grid',
    summary: 'Every room with who is in it on a date',
    access: 'owner',
    query: z.object({ date: dayField.optional() }),
    reply: roomGrid,
  }),
  roomFits: route({
    method: 'GET',
    path: '/owner/pgs/:id/room-fits',
    summary: 'Each room’s beds free for a whole stay, not counting that booking’s own',
    access: 'owner',
    query: roomFitQuery,
    reply: pageOf(roomFit),
  }),
  confirmBeds: route({
    method: 'POST',
    path: '/owner/pgs/:id/beds/confirm',
    summary: 'Says that the beds shown are up to date',
    access: 'owner',
    body: emptyObject,
    reply: z.object({ bedsUpdatedAt: z.string() }),
  }),
  blockBeds: route({
    method: 'POST',
    path: '/owner/pgs/:id/blocks',
    summary: 'Takes beds out of use',
    access: 'owner',
    creates: true,
    body: newBlock,
    reply: z.object({ id: z.string() }),
  }),
  liftBlock: route({
    method: 'DELETE',
    path: '/owner/pgs/:id/blocks/:blockId',
    summary: 'Puts blocked beds back in use',
    access: 'owner',
    reply: emptyObject,
  }),
  moveGuest: route({
    method: 'POST',
    path: '/bookings/:id/move',
    summary: 'Moves a Confirmed stay to other rooms, at the same price',
    access: 'owner',
    body: roomMove,
    reply: bookingDetail,
  }),
  addResident: route({
    method: 'POST',
    path: '/owner/pgs/:id/residents',
    summary: 'Adds a resident who came without the app',
    access: 'owner',
    creates: true,
    body: newResident,
    reply: bookingDetail,
  }),
  correctResident: route({
    method: 'PUT',
    path: '/bookings/:id/resident',
    summary: 'Corrects the name and phone of an added resident who has not accepted the stay',
    access: 'owner',
    body: residentDetails,
    reply: bookingDetail,
  }),
  importResidents: route({
    method: 'POST',
    path: '/owner/pgs/:id/residents/import',
    summary: 'Adds residents from a CSV or XLSX file, all or none',
    access: 'owner',
    upload: true,
    query: z.object({ dryRun: queryFlag.optional() }),
    reply: importReport,
  }),
  residentsTemplate: route({
    method: 'GET',
    path: '/residents-template.csv',
    summary: 'An empty sheet for importing residents',
    access: 'public',
    reply: z.string(),
    download: 'text/csv; charset=utf-8',
  }),
  listStayOffers: route({
    method: 'GET',
    path: '/stay-offers',
    summary: 'Stays that an owner entered with the caller’s phone',
    access: 'seeker',
    reply: pageOf(stayOffer),
  }),
  acceptStayOffer: route({
    method: 'POST',
    path: '/stay-offers/:id/accept',
    summary: 'Makes an offered stay the caller’s',
    access: 'seeker',
    body: emptyObject,
    reply: bookingDetail,
  }),
  declineStayOffer: route({
    method: 'POST',
    path: '/stay-offers/:id/decline',
    summary: 'Takes the caller’s phone off a stay that is not theirs',
    access: 'seeker',
    body: emptyObject,
    reply: emptyObject,
  }),
};
