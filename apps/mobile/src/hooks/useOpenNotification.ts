import type { Notification } from '@pg-booking/shared/schemas/notifications';
import { useCallback } from 'react';
import { navigationRef } from '@/navigation/ref';
import { useReadNotificationMutation } from '@/store/notificationsApi';
import { useSession } from './useSession';

export type OpenedNotification = Partial<Pick<Notification, 'id' | 'kind' | 'bookingId' | 'pgId'>>;

function showToOwner({ kind, bookingId, pgId }: OpenedNotification) {
  if (kind === 'review' || kind === 'feedback') navigationRef.navigate('OwnerInbox');
  else if (bookingId) navigationRef.navigate('RequestReview', { id: bookingId });
  else if (pgId) navigationRef.navigate('PgEditor', { pgId });
  else navigationRef.navigate('OwnerVerification');
}

function showToSeeker({ kind, bookingId, pgId }: OpenedNotification) {
  if (kind === 'review' && pgId) navigationRef.navigate('Reviews', { pgId });
  else if (bookingId) navigationRef.navigate('BookingDetail', { id: bookingId });
  else navigationRef.navigate('Tabs', { screen: 'MyPgs' }, { pop: true });
}

/** Marks a notification read and opens what it is about. */
export function useOpenNotification() {
  const { isOwner } = useSession();
  const [markRead] = useReadNotificationMutation();
  return useCallback(
    (notification: OpenedNotification) => {
      if (notification.id) void markRead({ params: { id: notification.id } });
      (isOwner ? showToOwner : showToSeeker)(notification);
    },
    [isOwner, markRead],
  );
}
