import type { Instant } from '@pg-booking/shared/rules/dates';

export interface UploadsTables {
  uploads: {
    id: string;
    userId: string;
    url: string;
    isPrivate: boolean;
    fingerprint: string;
    createdAt: Instant;
    checkedAt: Instant;
  };
}
