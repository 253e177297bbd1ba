import type { NotificationKind } from '@pg-booking/shared/schemas/kinds';
import type { Notification } from '@pg-booking/shared/schemas/notifications';
import { useEffect } from 'react';
import { NOTIFICATION_KINDS } from '@/constants/notificationKinds';
import { useOpenNotification } from '@/hooks/useOpenNotification';
import { useRentReminders } from '@/hooks/useRentReminders';
import { useSession } from '@/hooks/useSession';
import { createLocalPush } from '@/services/push/localPush';
import type { Alert } from '@/services/push/PushService';
import { wasRemindedOnPhone } from '@/services/rentReminders';
import { tokens } from '@/services/tokens';
import { useAppDispatch } from '@/store';
import { accountsApi, useMeQuery } from '@/store/accountsApi';
import { api, type TAGS } from '@/store/api';
import { alerts } from './alerts';

const CONCERNS: Record<NotificationKind, (typeof TAGS)[number][]> = {
  statusChange: ['Booking', 'Beds', 'Dues', 'Pg', 'Review'],
  rentDue: ['Booking', 'Dues'],
  paymentRecorded: ['Booking', 'Dues'],
  review: ['Review', 'Pg'],
  feedback: ['Feedback', 'Review'],
  verification: ['Verification', 'Me', 'Pg'],
};

const alertFor = ({ id, kind, text, bookingId, pgId }: Notification): Alert => ({
  title: NOTIFICATION_KINDS[kind].title,
  text,
  opens: { id, kind, bookingId, pgId },
});

/** It gives no count, since a poll reads only the newest page. */
const SUMMARY: Alert = { title: 'Updates', text: 'You have new notifications', opens: {} };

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
    const stopReceiving = push.onReceive(async (arrived) => {
      dispatch(api.util.invalidateTags(['Notification', ...arrived.flatMap(({ kind }) => CONCERNS[kind])]));
      const { data: me } = await dispatch(accountsApi.endpoints.me.initiate(undefined, { subscribe: false }));
      const wasShown = await Promise.all(arrived.map(wasRemindedOnPhone));
      const [newest, ...others] = arrived.filter(
        ({ kind }, at) => !wasShown[at] && !me?.mutedKinds.includes(kind),
      );
      if (isCurrent && newest) await alerts.show(others.length > 0 ? SUMMARY : alertFor(newest));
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
