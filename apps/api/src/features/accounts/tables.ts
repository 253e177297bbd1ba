import type { Instant } from '@pg-booking/shared/rules/dates';
import type { Role } from '@pg-booking/shared/schemas/kinds';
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
    isSample: Generated<boolean>;
    createdAt: Instant;
    deletedAt: Instant | null;
  };
  sessions: { id: string; userId: string; createdAt: Instant };
}
