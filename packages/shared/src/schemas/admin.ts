import { z } from 'zod';
import { route } from '../contract';
import { emptyObject, idField, pageOf, pageQuery, textField } from './fields';
import { pgStatus } from './kinds';
import { reportKind, verification, verificationStatus } from './verification';

export const DECISION_LABELS = {
  verifyOwner: 'Verified the owner',
  askOwnerForChanges: 'Asked the owner for changes',
  suspendOwner: 'Suspended the owner',
  reinstateOwner: 'Reinstated the owner',
  eraseDocument: 'Erased a document',
  checkAddress: 'Accepted the address proof',
  refuseAddress: 'Asked for another address proof',
  hidePg: 'Hid the PG',
  unhidePg: 'Lifted the hold on the PG',
  closeReport: 'Closed a report',
  hideReview: 'Hid a review',
  restoreReview: 'Restored a review',
  keepReview: 'Kept a review',
  hideReply: 'Hid an owner’s reply',
  restoreReply: 'Restored an owner’s reply',
  keepReply: 'Kept an owner’s reply',
  closeFeedback: 'Closed support feedback',
  reopenFeedback: 'Reopened support feedback',
  endStay: 'Ended a stay on its resident’s notice',
} as const;
export type DecisionAction = keyof typeof DECISION_LABELS;

export const reasonBody = z.object({ reason: textField('Reason') });

const ownerSummary = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  status: verificationStatus,
  joinedAt: z.string(),
  pgCount: z.number(),
});
export type OwnerSummary = z.infer<typeof ownerSummary>;

const ownerWarning = z.object({
  kind: z.enum(['phone', 'address', 'pin', 'photo']),
  pgId: z.string(),
  otherOwnerId: z.string(),
  otherOwnerName: z.string(),
  /** Stays true if they delete their account while suspended. */
  isOtherSuspended: z.boolean(),
  isOtherDeleted: z.boolean(),
  /** Null where the PG's phone is the other owner's sign-in number. */
  otherPgName: z.string().nullable(),
});
export type OwnerWarning = z.infer<typeof ownerWarning>;

const reviewedPg = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  locality: z.string(),
  city: z.string(),
  lat: z.number(),
  lng: z.number(),
  phone: z.string(),
  photoUrls: z.array(z.string()),
  status: pgStatus,
  operatorHiddenReason: z.string().nullable(),
});
export type ReviewedPg = z.infer<typeof reviewedPg>;

const ownerFile = ownerSummary.extend({
  verification,
  pgs: z.array(reviewedPg),
  warnings: z.array(ownerWarning),
});
export type OwnerFile = z.infer<typeof ownerFile>;

const pgReport = z.object({
  id: z.string(),
  kind: reportKind,
  text: z.string(),
  reporterName: z.string(),
  pgId: z.string(),
  pgName: z.string(),
  ownerId: z.string(),
  createdAt: z.string(),
  closedAt: z.string().nullable(),
});

const decision = z.object({
  id: z.string(),
  action: z.enum(Object.keys(DECISION_LABELS) as DecisionAction[]),
  operatorPhone: z.string().nullable(),
  ownerId: z.string().nullable(),
  ownerName: z.string().nullable(),
  pgName: z.string().nullable(),
  reason: z.string().nullable(),
  createdAt: z.string(),
});

const reading = { method: 'GET', access: 'admin' } as const;
const deciding = { method: 'POST', access: 'admin', body: emptyObject, reply: emptyObject } as const;
const onOwner = { ...deciding, reply: verification } as const;

export const adminRoutes = {
  ownerQueue: route({
    ...reading,
    path: '/admin/queue',
    summary: 'Owners whose documents or PG addresses wait for a check, oldest first',
    query: pageQuery,
    reply: pageOf(ownerSummary.extend({ waitingSince: z.string() })),
  }),
  findOwners: route({
    ...reading,
    path: '/admin/owners',
    summary: 'Owners, newest first, by their own or a PG’s name or phone',
    query: pageQuery.extend({ q: z.string().trim().max(100).default('') }),
    reply: pageOf(ownerSummary),
  }),
  getOwnerFile: route({
    ...reading,
    path: '/admin/owners/:id',
    summary: 'An owner’s documents, PGs and warnings',
    reply: ownerFile,
  }),
  verifyOwner: route({
    ...onOwner,
    path: '/admin/owners/:id/verify',
    summary: 'Verifies an owner; their published PGs go live',
    body: z.object({
      /** The `sentAt` that the operator looked at. Documents sent since then are not verified unseen. */
      sentAt: z.iso.datetime().optional(),
    }),
  }),
  askOwnerForChanges: route({
    ...onOwner,
    path: '/admin/owners/:id/reject',
    summary: 'Asks an owner to fix their documents',
    body: reasonBody,
  }),
  suspendOwner: route({
    ...onOwner,
    path: '/admin/owners/:id/suspend',
    summary: 'Takes an owner’s PGs out of search; confirmed stays go on',
    body: reasonBody,
  }),
  reinstateOwner: route({ ...onOwner, path: '/admin/owners/:id/reinstate', summary: 'Lifts a suspension' }),
  eraseDocument: route({
    ...deciding,
    path: '/admin/owners/:id/erase-document',
    summary: 'Erases at once a document that must not be kept, such as an Aadhaar card',
    body: reasonBody.extend({ documentId: idField }),
  }),
  checkAddress: route({
    ...deciding,
    path: '/admin/pgs/:id/check-address',
    summary: 'Accepts the proof of a PG’s address',
    body: z.object({
      /** The `since` of the check that the operator looked at. */
      since: z.iso.datetime().optional(),
    }),
  }),
  refuseAddress: route({
    ...deciding,
    path: '/admin/pgs/:id/refuse-address',
    summary: 'Asks for another proof of a PG’s address',
    body: reasonBody,
  }),
  operatorHidePg: route({
    ...deciding,
    path: '/admin/pgs/:id/hide',
    summary: 'Hides a PG until an operator lifts that',
    body: reasonBody,
  }),
  operatorUnhidePg: route({
    ...deciding,
    path: '/admin/pgs/:id/unhide',
    summary: 'Lets the owner publish a hidden PG again',
  }),
  listPgReports: route({
    ...reading,
    path: '/admin/reports',
    summary: 'Seekers’ reports of PGs, newest first',
    query: pageQuery.extend({ state: z.enum(['open', 'closed']).default('open') }),
    reply: pageOf(pgReport),
  }),
  closePgReport: route({
    ...deciding,
    path: '/admin/reports/:id/close',
    summary: 'Closes a report, saying what was done',
    body: reasonBody,
  }),
  listDecisions: route({
    ...reading,
    path: '/admin/decisions',
    summary: 'Who decided what and when, newest first',
    query: pageQuery.extend({ ownerId: idField.optional() }),
    reply: pageOf(decision),
  }),
};
