import { z } from 'zod';
import { route } from '../contract';
import { optionalTextField, textField } from './fields';

export const DOCUMENT_KEPT_DAYS = 90;

export const verificationStatus = z.enum(['notSent', 'waiting', 'changesNeeded', 'verified', 'suspended']);
export type VerificationStatus = z.infer<typeof verificationStatus>;
export const VERIFICATION_LABELS: Record<VerificationStatus, string> = {
  notSent: 'Not sent',
  waiting: 'Waiting',
  changesNeeded: 'Changes needed',
  verified: 'Verified',
  suspended: 'Suspended',
};

export const documentKind = z.enum(['id', 'address']);
export type DocumentKind = z.infer<typeof documentKind>;
export const DOCUMENT_LABELS: Record<DocumentKind, string> = { id: 'Photo ID', address: 'Address proof' };

export const addressStatus = z.enum(['waiting', 'changesNeeded', 'checked']);
export type AddressStatus = z.infer<typeof addressStatus>;

export const reportKind = z.enum(['brokerage', 'fake', 'wrongDetails'], { error: 'Choose what went wrong.' });
export type ReportKind = z.infer<typeof reportKind>;
export const REPORT_LABELS: Record<ReportKind, string> = {
  brokerage: 'Asked for brokerage',
  fake: 'Fake listing',
  wrongDetails: 'Wrong details',
};

export const documentUrlField = z.string({ error: 'Add a photo.' }).min(1, 'Add a photo.').max(200);

export const verificationBody = z.object({
  legalName: textField('Legal name', 100),
  noBrokerage: z.literal(true, { error: 'Agree to charge no brokerage to continue.' }),
  documents: z
    .array(z.object({ kind: documentKind, url: documentUrlField }))
    .max(6)
    .refine(
      (documents) => documentKind.options.every((kind) => documents.some((sent) => sent.kind === kind)),
      'Send a photo ID and a proof of the PG’s address.',
    ),
});
export type VerificationBody = z.output<typeof verificationBody>;

export const sentDocument = z.object({
  id: z.string(),
  kind: documentKind,
  pgId: z.string().nullable(),
  /** Null once it has been erased. */
  url: z.string().nullable(),
  sentAt: z.string(),
});
export type SentDocument = z.infer<typeof sentDocument>;

export const addressCheck = z.object({
  pgId: z.string(),
  pgName: z.string(),
  status: addressStatus,
  reason: z.string().nullable(),
  since: z.string(),
});
export type AddressCheck = z.infer<typeof addressCheck>;

export const verification = z.object({
  status: verificationStatus,
  legalName: z.string(),
  reason: z.string().nullable(),
  sentAt: z.string().nullable(),
  verifiedAt: z.string().nullable(),
  documents: z.array(sentDocument),
  addressChecks: z.array(addressCheck),
});
export type Verification = z.infer<typeof verification>;

export const pgOwner = z.object({
  name: z.string(),
  photoUrl: z.string().nullable(),
  joinedAt: z.string(),
  isSample: z.boolean(),
  verifiedAt: z.string().nullable(),
  addressCheckedAt: z.string().nullable(),
  record: z
    .object({ answered: z.number(), asked: z.number(), usualMinutes: z.number().nullable() })
    .nullable(),
});
export type PgOwner = z.infer<typeof pgOwner>;

export const reportBody = z.object({ kind: reportKind, text: optionalTextField('Details').default('') });
export type ReportBody = z.output<typeof reportBody>;

export const verificationRoutes = {
  getVerification: route({
    method: 'GET',
    path: '/owner/verification',
    summary: 'Where the owner’s verification and each PG’s address check stand',
    access: 'owner',
    reply: verification,
  }),
  sendVerification: route({
    method: 'POST',
    path: '/owner/verification',
    summary: 'Sends the owner’s documents to the operator, or sends them again',
    access: 'owner',
    body: verificationBody,
    creates: true,
    reply: verification,
  }),
  sendAddressProof: route({
    method: 'POST',
    path: '/owner/pgs/:id/address-proof',
    summary: 'Sends proof of one PG’s address',
    access: 'owner',
    body: z.object({ url: documentUrlField }),
    creates: true,
    reply: verification,
  }),
  getPgOwner: route({
    method: 'GET',
    path: '/pgs/:id/owner',
    summary: 'Who runs a PG, what was checked, and how they answer requests',
    access: 'public',
    reply: pgOwner,
  }),
  reportPg: route({
    method: 'POST',
    path: '/pgs/:id/reports',
    summary: 'Reports a PG to the operator',
    access: 'seeker',
    body: reportBody,
    creates: true,
    reply: z.object({ id: z.string() }),
  }),
};
