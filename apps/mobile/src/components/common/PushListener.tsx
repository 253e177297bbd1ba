import type { NotificationKind } from '@pg-booking/shared/schemas/kinds';
import { useEffect } from 'react';
import { createLocalPush } from '@/services/push/localPush';
import { wasRemindedOnPhone } from '@/services/rentReminders';
import { tokens } from '@/services/tokens';
import { useAppDispatch } from '@/store';
import { accountsApi, useMeQuery } from '@/store/accountsApi';
import { api, type TAGS } from '@/store/api';
import { alerts } from './alerts';
import { useOpenNotification } from '@/hooks/useOpenNotification';
import { useRentReminders } from '@/hooks/useRentReminders';
import { useSession } from '@/hooks/useSession';

const CONCERNS: Record<NotificationKind, (typeof TAGS)[number][]> = {
  statusChange: ['Booking', 'Beds', 'Dues', 'Pg', 'Review'],
  rentDue: ['Booking', 'Dues'],
  paymentRecorded: ['Booking', 'Dues'],
  review: ['Review', 'Pg'],
  feedback: ['Feedback', 'Review'],
  verification: ['Verification', 'Me', 'Pg'],
};

/** For the signed-in user: raises alerts, refreshes the screens that they concern, and follows taps. */
export function PushListener() {
  const dispatch = useAppDispatch();
  const userId = useSession().user?.id;
  const open = useOpenNotification();
  const { currentData: profile } = useMeQuery(undefined, { skip: !userId });
  useRentReminders(!profile?.mutedKinds.includes('rentDue'));

  useEffect(() => {
    if (!userId) return;
    const push = createLocalPush(userId, alerts);
    let isCurrent = true;
    // Polling needs no token, so an offline start loses nothing.
    push.register().catch(() => undefined);

    const stopOpening = push.onOpen(open);
    const stopReceiving = push.onReceive(async (notification) => {
      dispatch(api.util.invalidateTags(['Notification', ...CONCERNS[notification.kind]]));
      if (await wasRemindedOnPhone(notification)) return;
      const { data: me } = await dispatch(accountsApi.endpoints.me.initiate(undefined, { subscribe: false }));
      if (isCurrent && !me?.mutedKinds.includes(notification.kind)) await alerts.show(notification);
    });

    return () => {
      isCurrent = false;
      stopOpening();
      stopReceiving();
      if (!tokens.get()) void alerts.clear();
    };
  }, [userId, dispatch, open]);

  return null;
}
