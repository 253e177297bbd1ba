import { serviceRoutes } from '@pg-booking/shared/schemas/service';
import { sql } from 'kysely';
import { accountsEndpoints } from './features/accounts/routes';
import { adminEndpoints } from './features/admin/routes';
import { bedsEndpoints } from './features/beds/routes';
import { bookingsEndpoints } from './features/bookings/routes';
import { duesEndpoints } from './features/dues/routes';
import { feedbackEndpoints } from './features/feedback/routes';
import { notificationsEndpoints } from './features/notifications/routes';
import { pgsEndpoints } from './features/pgs/routes';
import { reviewsEndpoints } from './features/reviews/routes';
import { searchEndpoints } from './features/search/routes';
import { uploadsEndpoints } from './features/uploads/routes';
import { verificationEndpoints } from './features/verification/routes';
import { endpoint } from './http/endpoint';

export const endpoints = [
  endpoint(serviceRoutes.health, async ({ db, now }) => {
    await sql`SELECT 1`.execute(db);
    return { now };
  }),
  ...accountsEndpoints,
  ...notificationsEndpoints,
  ...feedbackEndpoints,
  ...uploadsEndpoints,
  ...pgsEndpoints,
  ...searchEndpoints,
  ...bedsEndpoints,
  ...bookingsEndpoints,
  ...duesEndpoints,
  ...verificationEndpoints,
  ...adminEndpoints,
  ...reviewsEndpoints,
];
