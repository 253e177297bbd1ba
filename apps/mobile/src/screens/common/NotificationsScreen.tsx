import { formatInstant } from '@pg-booking/shared/rules/dates';
import type { Notification } from '@pg-booking/shared/schemas/notifications';
import { View } from 'react-native';
import { Button, Card, EmptyState, Icon, PagedList, Screen, Text, toast } from '@/components/ui';
import { NOTIFICATION_KINDS } from '@/constants/notificationKinds';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOpenNotification } from '@/hooks/useOpenNotification';
import { useNotificationsInfiniteQuery, useReadAllNotificationsMutation } from '@/store/notificationsApi';

function NotificationCard({ notification, onPress }: { notification: Notification; onPress: () => void }) {
  const { kind, text, createdAt, readAt } = notification;
  return (
    <Card label={readAt ? text : `Unread: ${text}`} onPress={onPress} className="flex-row gap-3">
      <View
        className={`h-10 w-10 items-center justify-center rounded-full ${readAt ? 'bg-well' : 'bg-brand-tint'}`}
      >
        <Icon name={NOTIFICATION_KINDS[kind].icon} tone={readAt ? 'muted' : 'brand'} />
      </View>
      <View className="flex-1 gap-1">
        <Text variant="small" weight={readAt ? 'regular' : 'medium'}>
          {text}
        </Text>
        <Text variant="caption" tone="muted">
          {formatInstant(createdAt)}
        </Text>
      </View>
      <View className={`mt-1.5 h-2 w-2 rounded-full ${readAt ? '' : 'bg-brand-fill'}`} />
    </Card>
  );
}

export function NotificationsScreen() {
  const notifications = useNotificationsInfiniteQuery();
  const [readAll, { isLoading }] = useReadAllNotificationsMutation();
  const open = useOpenNotification();
  const isOffline = useIsOffline();
  const { unreadCount = 0, items: [newest] = [] } = notifications.data?.pages[0] ?? {};

  return (
    <Screen
      title="Notifications"
      subtitle={unreadCount > 0 ? `${unreadCount} unread` : undefined}
      scroll={false}
      footer={
        newest &&
        unreadCount > 0 && (
          <Button
            variant="outline"
            label="Mark all read"
            busy={isLoading}
            disabled={isOffline}
            onPress={() =>
              readAll({ body: { upToId: newest.id } })
                .unwrap()
                .catch(toast.error)
            }
          />
        )
      }
    >
      <PagedList
        query={notifications}
        renderItem={(item) => <NotificationCard notification={item} onPress={() => open(item)} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="Nothing yet"
            message="News of requests, rent and payments appears here."
          />
        }
      />
    </Screen>
  );
}
