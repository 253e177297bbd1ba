import type { Instant } from '@pg-booking/shared/rules/dates';

export interface FeedbackTables {
  feedback: {
    id: string;
    userId: string;
    pgId: string | null;
    target: 'owner' | 'support';
    text: string;
    createdAt: Instant;
    closedAt: Instant | null;
  };
}
