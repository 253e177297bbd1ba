import type { Instant } from '@pg-booking/shared/rules/dates';
import type { AccountsTables } from '../features/accounts/tables';
import type { AdminTables } from '../features/admin/tables';
import type { BedsTables } from '../features/beds/tables';
import type { BookingsTables } from '../features/bookings/tables';
import type { DuesTables } from '../features/dues/tables';
import type { FeedbackTables } from '../features/feedback/tables';
import type { NotificationsTables } from '../features/notifications/tables';
import type { PgsTables } from '../features/pgs/tables';
import type { ReviewsTables } from '../features/reviews/tables';
import type { SearchTables } from '../features/search/tables';
import type { UploadsTables } from '../features/uploads/tables';
import type { VerificationTables } from '../features/verification/tables';

interface ServiceTables {
  idempotencyKeys: {
    userId: string;
    key: string;
    fingerprint: string;
    reply: string | null;
    createdAt: Instant;
  };
}

export type Tables = ServiceTables &
  AccountsTables &
  NotificationsTables &
  FeedbackTables &
  UploadsTables &
  PgsTables &
  SearchTables &
  BedsTables &
  BookingsTables &
  DuesTables &
  VerificationTables &
  AdminTables &
  ReviewsTables;
