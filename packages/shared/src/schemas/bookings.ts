import { z } from 'zod';
import { route } from '../contract';
import { MAX_DAY_BEDS, nightsProblem } from '../rules/stayLimits';
import { assignedRoom } from './beds';
import { duesTotals, payment, reasonBody } from './dues';
import {
  dayField,
  emptyObject,
  idField,
  optionalTextField,
  pageOf,
  pageQuery,
  rupeesField,
  sharingField,
} from './fields';
import { bookingStatus, stayType } from './kinds';

const BEDS_RANGE = `Choose 1 to ${MAX_DAY_BEDS} beds.`;
const bedsField = z.int({ error: BEDS_RANGE }).min(1, BEDS_RANGE).max(MAX_DAY_BEDS, BEDS_RANGE);

export const noteField = optionalTextField('The note');

export const newBooking = z
  .object({
    pgId: idField,
    type: stayType,
    sharing: sharingField,
    beds: bedsField,
    checkIn: dayField,
    checkOut: dayField.nullish(),
    /** The rate per bed that the seeker was shown. */
    rate: rupeesField('The rate').optional(),
    note: noteField.optional(),
  })
  .superRefine(({ type, beds, checkIn, checkOut }, check) => {
    const refuse = (field: string, message: string | null) =>
      message && check.addIssue({ code: 'custom', path: [field], message });
    if (type === 'day') {
      refuse('checkOut', checkOut ? nightsProblem(checkIn, checkOut) : 'Choose a check-out date.');
      return;
    }
    if (beds !== 1) refuse('beds', 'A monthly stay is always for 1 bed.');
    if (checkOut) refuse('checkOut', 'A monthly stay has no check-out date.');
  });
export type NewBooking = z.output<typeof newBooking>;

export const approval = z
  .object({
    roomId: idField.optional(),
    rooms: z
      .array(z.object({ roomId: idField, beds: bedsField }))
      .min(1, 'Choose a room.')
      .max(MAX_DAY_BEDS)
      .optional(),
    wardenId: idField.nullish(),
  })
  .refine(({ roomId, rooms }) => roomId ?? rooms, { path: ['roomId'], error: 'Choose a room.' })
  .refine(({ roomId, rooms }) => !roomId || !rooms || rooms[0]?.roomId === roomId, {
    path: ['roomId'],
    error: 'Give one room or a list of rooms, not both.',
  });
export type Approval = z.output<typeof approval>;

export const ending = z.object({
  endOn: dayField.optional(),
  reason: optionalTextField('The reason').optional(),
  /** Sent after `confirmation_needed`, when the end date takes back rent that was charged. */
  confirm: z.boolean().optional(),
});
export type Ending = z.output<typeof ending>;

export const leavingNotice = z.object({ leavingOn: dayField });

export const bookingsQuery = pageQuery.extend({
  type: stayType.optional(),
  /** `active` is pending or Confirmed; `history` is the rest. */
  tab: z.enum(['active', 'history']).optional(),
  status: bookingStatus.optional(),
  /** Only stays whose resident's notice awaits an answer. */
  notice: z.literal('waiting').optional(),
  pgId: idField.optional(),
  /** `urgent` lists only pending requests, those closest to their last moment for approval first. */
  order: z.enum(['newest', 'urgent']).optional(),
});
export type BookingsQuery = z.output<typeof bookingsQuery>;

const pgOfBooking = z.object({
  id: z.string(),
  name: z.string(),
  locality: z.string(),
  city: z.string(),
  photoUrl: z.string().nullable(),
  isSample: z.boolean(),
});

export const bookingSummary = z.object({
  id: z.string(),
  userId: z.string().nullable(),
  pgId: z.string(),
  pg: pgOfBooking,
  guestName: z.string(),
  addedByOwner: z.boolean(),
  type: stayType,
  sharing: z.number(),
  beds: z.number(),
  checkIn: z.string(),
  checkOut: z.string().nullable(),
  nights: z.number().nullable(),
  /** Per bed: for a night, or for a month. */
  rate: z.number(),
  /** The same, after any revision of the rent that has begun. */
  currentRate: z.number(),
  total: z.number().nullable(),
  dueDay: z.number().nullable(),
  rooms: z.array(assignedRoom),
  status: bookingStatus,
  rejectReason: z.string().nullable(),
  /** While pending: when it is rejected for want of an answer. */
  answerBy: z.string().nullable(),
  checkInPassed: z.boolean(),
  /** The resident's notice, until the owner accepts it. */
  leavingOn: z.string().nullable(),
  createdAt: z.string(),
  ...duesTotals.pick({
    outstanding: true,
    dueNow: true,
    advance: true,
    nextDueDate: true,
    nextDueAmount: true,
  }).shape,
});
export type BookingSummary = z.output<typeof bookingSummary>;

export const bookingDetail = bookingSummary.extend({
  ...duesTotals.shape,
  payments: z.array(payment),
  pg: pgOfBooking.extend({ address: z.string(), phone: z.string() }),
  guestPhone: z.string().nullable(),
  note: z.string(),
  deposit: z.number(),
  noticeDays: z.number(),
  foodIncluded: z.boolean(),
  electricityIncluded: z.boolean(),
  upiId: z.string().nullable(),
  roomId: z.string().nullable(),
  wardenId: z.string().nullable(),
  warden: z.object({ id: z.string(), name: z.string(), phone: z.string().nullable() }).nullable(),
  endReason: z.string().nullable(),
  /** The days by which a waiting notice falls short of `noticeDays`. */
  noticeShortBy: z.number(),
  noticeRaisedAt: z.string().nullable(),
  acceptedAt: z.string().nullable(),
  closedAt: z.string().nullable(),
  /** For the seeker of a Confirmed stay: their pending requests for the same nights. */
  otherRequests: z.array(z.object({ id: z.string(), pgName: z.string() })),
  /** The server's date, so that a phone's clock never decides what is allowed. */
  today: z.string(),
});
export type BookingDetail = z.output<typeof bookingDetail>;

/** What an operator sees of a stay whose notice went unanswered: never its ledger. */
export const raisedNotice = z.object({
  id: z.string(),
  pgId: z.string(),
  pgName: z.string(),
  ownerName: z.string(),
  ownerPhone: z.string().nullable(),
  guestName: z.string(),
  status: bookingStatus,
  checkIn: z.string(),
  checkOut: z.string().nullable(),
  leavingOn: z.string().nullable(),
  noticeRaisedAt: z.string().nullable(),
});
export type RaisedNotice = z.output<typeof raisedNotice>;

const bookingCounts = z.object({ pending: z.number(), notices: z.number(), confirmed: z.number() });
export type BookingCounts = z.output<typeof bookingCounts>;

const move = { method: 'POST', reply: bookingDetail } as const;

export const bookingsRoutes = {
  requestBooking: route({
    ...move,
    path: '/bookings',
    summary: 'Requests a day or monthly stay',
    access: 'seeker',
    creates: true,
    body: newBooking,
  }),
  listBookings: route({
    method: 'GET',
    path: '/bookings',
    summary: 'A seeker’s stays, or those at an owner’s PGs, newest first',
    access: 'signedIn',
    query: bookingsQuery,
    reply: pageOf(bookingSummary),
  }),
  getBooking: route({
    method: 'GET',
    path: '/bookings/:id',
    summary: 'One booking with its rooms, warden and dues',
    access: 'signedIn',
    reply: bookingDetail,
  }),
  countOwnerBookings: route({
    method: 'GET',
    path: '/owner/bookings/counts',
    summary: 'What awaits the owner, and how many stays are Confirmed',
    access: 'owner',
    reply: bookingCounts,
  }),
  cancelBooking: route({
    ...move,
    path: '/bookings/:id/cancel',
    summary: 'Withdraws a pending request',
    access: 'seeker',
    body: emptyObject,
  }),
  approveBooking: route({
    ...move,
    path: '/bookings/:id/approve',
    summary: 'Confirms a request into one or more rooms',
    access: 'owner',
    body: approval,
  }),
  rejectBooking: route({
    ...move,
    path: '/bookings/:id/reject',
    summary: 'Rejects a request',
    access: 'owner',
    body: reasonBody,
  }),
  completeBooking: route({
    ...move,
    path: '/bookings/:id/complete',
    summary: 'Ends a stay, now or on a later day',
    access: 'owner',
    body: ending,
  }),
  withdrawEndDate: route({
    ...move,
    method: 'DELETE',
    path: '/bookings/:id/end',
    summary: 'Lets a monthly stay run on, if its bed is still free',
    access: 'owner',
  }),
  giveNotice: route({
    ...move,
    path: '/bookings/:id/notice',
    summary: 'Gives notice to leave a monthly stay',
    access: 'seeker',
    body: leavingNotice,
  }),
  withdrawNotice: route({
    ...move,
    method: 'DELETE',
    path: '/bookings/:id/notice',
    summary: 'Takes back a notice that is not yet accepted',
    access: 'seeker',
  }),
  acceptNotice: route({
    ...move,
    path: '/bookings/:id/notice/accept',
    summary: 'Sets the stay’s end to the resident’s leaving date',
    access: 'owner',
    body: leavingNotice.partial().extend({ confirm: ending.shape.confirm }),
  }),
  raiseNotice: route({
    ...move,
    path: '/bookings/:id/notice/raise',
    summary: 'Sends an unanswered notice to the operator',
    access: 'seeker',
    body: emptyObject,
  }),
  listRaisedNotices: route({
    method: 'GET',
    path: '/admin/notices',
    summary: 'Notices that residents have raised',
    access: 'admin',
    query: pageQuery,
    reply: pageOf(raisedNotice),
  }),
  endOnNotice: route({
    method: 'POST',
    path: '/admin/bookings/:id/end-on-notice',
    summary: 'Ends a stay on the leaving date of its raised notice',
    access: 'admin',
    body: emptyObject,
    reply: raisedNotice,
  }),
};
