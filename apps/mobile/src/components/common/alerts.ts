import * as Notifications from 'expo-notifications';
import { ALERT_CHANNEL } from '@/constants/alertChannel';
import type { Alerts } from '@/services/push/PushService';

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
    await Notifications.setNotificationChannelAsync(ALERT_CHANNEL, {
      name: 'Updates',
      importance: Notifications.AndroidImportance.HIGH,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  isBlocked: async () => (await Notifications.getPermissionsAsync()).status === 'denied',
  async show({ title, text, opens }) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body: text, data: opens },
      trigger: { channelId: ALERT_CHANNEL },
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
