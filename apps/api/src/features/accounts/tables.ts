import type { Instant } from '@pg-booking/shared/rules/dates';
import type { NotificationKind, Role } from '@pg-booking/shared/schemas/kinds';
import type { Generated } from 'kysely';

export interface AccountsTables {
  users: {
    id: string;
    phone: string | null;
    name: string;
    passwordHash: string | null;
    role: Role;
    ownerVerified: Generated<boolean>;
    photoUrl: string | null;
    mutedKinds: Generated<NotificationKind[]>;
    acceptedTerms: string | null;
    isSample: Generated<boolean>;
    createdAt: Instant;
    deletedAt: Instant | null;
    awaitsErasure: Generated<boolean>;
  };
  sessions: {
    id: string;
    userId: string;
    usedGeneration: Generated<number>;
    pushToken: string | null;
    createdAt: Instant;
    expiresAt: Instant;
  };
  refreshTokens: { hash: string; sessionId: string; generation: number; expiresAt: Instant };
  signInCodes: {
    id: string;
    phone: string;
    hash: string;
    delivered: Generated<boolean>;
    used: Generated<boolean>;
    wrongGuesses: Generated<number>;
    sentAt: Instant;
  };
  passwordFailures: { phone: string; failedAt: Instant };
}
