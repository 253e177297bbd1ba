import { useNavigation } from '@react-navigation/native';
import { IconButton } from '@/components/ui';
import { useSession } from '@/hooks/useSession';
import { useLatestNotificationsQuery } from '@/store/notificationsApi';

export function NotificationBell() {
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const { data } = useLatestNotificationsQuery({ query: { limit: 1 } }, { skip: !isSignedIn });
  if (!isSignedIn) return null;

  const unread = data?.unreadCount ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={unread > 0 ? `Notifications, ${unread} unread` : 'Notifications'}
      badge={unread}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
