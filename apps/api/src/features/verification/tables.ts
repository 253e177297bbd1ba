import type { Instant } from '@pg-booking/shared/rules/dates';
import type {
  AddressStatus,
  DocumentKind,
  ReportKind,
  VerificationStatus,
} from '@pg-booking/shared/schemas/verification';
import type { Generated } from 'kysely';

export interface VerificationTables {
  verifications: {
    ownerId: string;
    legalName: string;
    status: VerificationStatus;
    reason: string | null;
    sentAt: Instant;
    verifiedAt: Instant | null;
  };
  verificationDocuments: {
    id: string;
    ownerId: string;
    kind: DocumentKind;
    pgId: string | null;
    url: string;
    sentAt: Instant;
    replaced: Generated<boolean>;
    settledAt: Instant | null;
    erasedAt: Instant | null;
  };
  addressChecks: {
    pgId: string;
    ownerId: string;
    ownerVerified: boolean;
    address: string;
    city: string;
    lat: number;
    lng: number;
    status: AddressStatus;
    reason: string | null;
    since: Instant;
  };
  pgReports: {
    id: string;
    pgId: string;
    userId: string;
    kind: ReportKind;
    text: string;
    createdAt: Instant;
    closedAt: Instant | null;
  };
}
