import * as Notifications from 'expo-notifications';
import { NOTIFICATION_KINDS } from '@/constants/notificationKinds';
import type { Alerts } from '@/services/push/PushService';

const CHANNEL = 'updates';

export const alerts: Alerts = {
  async askPermission() {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    // Android shows its permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Updates',
      importance: Notifications.AndroidImportance.HIGH,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  async show({ id, kind, text, bookingId, pgId }) {
    await Notifications.scheduleNotificationAsync({
      content: { title: NOTIFICATION_KINDS[kind].title, body: text, data: { id, kind, bookingId, pgId } },
      trigger: { channelId: CHANNEL },
    });
  },
  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  onOpen(handler) {
    function open({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      handler(notification.request.content.data ?? {});
    }
    // The tap that started the app came before any listener.
    const atLaunch = Notifications.getLastNotificationResponse();
    if (atLaunch) open(atLaunch);
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
