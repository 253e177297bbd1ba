import { notificationsRoutes as routes } from '@pg-booking/shared/schemas/notifications';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { listNotifications, markAllRead, markRead } from './inbox';

export const notificationsEndpoints: Endpoint[] = [
  endpoint(routes.listNotifications, (ctx, { user, query }) => listNotifications(ctx, user.id, query)),
  endpoint(routes.readNotification, (ctx, { user, params }) => markRead(ctx, user.id, params.id)),
  endpoint(routes.readAllNotifications, (ctx, { user, body }) => markAllRead(ctx, user.id, body.upToId)),
];
