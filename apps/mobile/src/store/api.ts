import { createBaseQuery } from '@pg-booking/client';
import { createApi } from '@reduxjs/toolkit/query/react';
import { http } from '@/services/http';
import { withSavedReplies } from './withSavedReplies';

export const TAGS = [
  'Me',
  'Notification',
  'Feedback',
  'Booking',
  'Beds',
  'Dues',
  'Search',
  'Saved',
  'Pg',
  'Verification',
  'Review',
] as const;

/** Each feature injects its own endpoints. */
export const api = createApi({
  baseQuery: withSavedReplies(createBaseQuery(http)),
  tagTypes: TAGS,
  // Beds and statuses change under the user, so a screen shows what it has and asks again.
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
