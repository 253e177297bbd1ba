import type { Instant } from '@pg-booking/shared/rules/dates';
import type { NotificationKind } from '@pg-booking/shared/schemas/kinds';

export interface NotificationsTables {
  notifications: {
    id: string;
    userId: string;
    kind: NotificationKind;
    text: string;
    bookingId: string | null;
    pgId: string | null;
    createdAt: Instant;
    readAt: Instant | null;
  };
}
