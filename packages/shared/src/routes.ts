import { accountsRoutes } from './schemas/accounts';
import { adminRoutes } from './schemas/admin';
import { bedsRoutes } from './schemas/beds';
import { bookingsRoutes } from './schemas/bookings';
import { duesRoutes } from './schemas/dues';
import { feedbackRoutes } from './schemas/feedback';
import { notificationsRoutes } from './schemas/notifications';
import { pgsRoutes } from './schemas/pgs';
import { residentsRoutes } from './schemas/residents';
import { reviewsRoutes } from './schemas/reviews';
import { searchRoutes } from './schemas/search';
import { serviceRoutes } from './schemas/service';
import { uploadsRoutes } from './schemas/uploads';
import { verificationRoutes } from './schemas/verification';

/** The whole API, by operation name. */
export const routes = {
  ...serviceRoutes,
  ...accountsRoutes,
  ...notificationsRoutes,
  ...feedbackRoutes,
  ...uploadsRoutes,
  ...pgsRoutes,
  ...searchRoutes,
  ...bedsRoutes,
  ...residentsRoutes,
  ...bookingsRoutes,
  ...duesRoutes,
  ...verificationRoutes,
  ...adminRoutes,
  ...reviewsRoutes,
};
