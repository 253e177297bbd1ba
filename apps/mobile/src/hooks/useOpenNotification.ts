import { useCallback } from 'react';
import { navigationRef } from '@/navigation/ref';
import type { OpenedNotification } from '@/services/push/PushService';
import { useReadNotificationMutation } from '@/store/notificationsApi';
import { useSession } from './useSession';

function showToOwner({ kind, bookingId, pgId }: OpenedNotification) {
  if (kind === 'review' || kind === 'feedback') navigationRef.navigate('OwnerInbox');
  else if (bookingId) navigationRef.navigate('RequestReview', { id: bookingId });
  else if (pgId) navigationRef.navigate('PgEditor', { pgId });
  else navigationRef.navigate('OwnerVerification');
}

function showToSeeker({ kind, bookingId }: OpenedNotification) {
  if (kind === 'review' && bookingId) navigationRef.navigate('ReviewForm', { bookingId });
  else if (bookingId) navigationRef.navigate('BookingDetail', { id: bookingId });
  else navigationRef.navigate('Tabs', { screen: 'MyPgs' }, { pop: true });
}

/** A tap that starts the app comes before its screens. */
function whenNavigable(show: () => void) {
  if (navigationRef.isReady()) return show();
  const stop = navigationRef.addListener('ready', () => {
    stop();
    show();
  });
}

/** Marks a notification read and opens what it is about. */
export function useOpenNotification() {
  const { isOwner } = useSession();
  const [markRead] = useReadNotificationMutation();
  return useCallback(
    (notification: OpenedNotification) => {
      if (notification.id) void markRead({ params: { id: notification.id } });
      const show = isOwner ? showToOwner : showToSeeker;
      whenNavigable(() => (notification.kind ? show(notification) : navigationRef.navigate('Notifications')));
    },
    [isOwner, markRead],
  );
}
