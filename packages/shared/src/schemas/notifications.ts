import { z } from 'zod';
import { route } from '../contract';
import { emptyObject, idField, pageOf, pageQuery } from './fields';
import { notificationKind } from './kinds';

export const notification = z.object({
  id: z.string(),
  kind: notificationKind,
  text: z.string(),
  bookingId: z.string().nullable(),
  pgId: z.string().nullable(),
  createdAt: z.string(),
  readAt: z.string().nullable(),
});
export type Notification = z.infer<typeof notification>;

export const notificationsRoutes = {
  listNotifications: route({
    method: 'GET',
    path: '/notifications',
    summary: 'The caller’s notifications, newest first',
    access: 'signedIn',
    query: pageQuery,
    reply: pageOf(notification).extend({ unreadCount: z.int() }),
  }),
  readNotification: route({
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark one notification read',
    access: 'signedIn',
    reply: notification,
  }),
  readAllNotifications: route({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark notifications read, up to the newest one that the caller has seen',
    access: 'signedIn',
    body: z.object({ upToId: idField }),
    reply: emptyObject,
  }),
};
