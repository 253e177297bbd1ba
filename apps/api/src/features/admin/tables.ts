import type { Instant } from '@pg-booking/shared/rules/dates';
import type { DecisionAction } from '@pg-booking/shared/schemas/admin';

export interface AdminTables {
  operatorDecisions: {
    id: string;
    operatorId: string;
    action: DecisionAction;
    ownerId: string | null;
    pgId: string | null;
    reason: string | null;
    createdAt: Instant;
  };
}
