import { mutation, pagedQuery, query } from '@pg-booking/client';
import { notificationsRoutes as routes } from '@pg-booking/shared/schemas/notifications';
import { api } from './api';

export const {
  useNotificationsInfiniteQuery,
  useLatestNotificationsQuery,
  useReadNotificationMutation,
  useReadAllNotificationsMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    notifications: pagedQuery(build, routes.listNotifications, ['Notification']),
    latestNotifications: query(build, routes.listNotifications, ['Notification']),
    readNotification: mutation(build, routes.readNotification, ['Notification']),
    readAllNotifications: mutation(build, routes.readAllNotifications, ['Notification']),
  }),
});
