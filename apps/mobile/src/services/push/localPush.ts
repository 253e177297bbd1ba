import { callOf } from '@pg-booking/client';
import { accountsRoutes } from '@pg-booking/shared/schemas/accounts';
import type { Page } from '@pg-booking/shared/schemas/fields';
import { notificationsRoutes, type Notification } from '@pg-booking/shared/schemas/notifications';
import { nanoid } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { http } from '../http';
import { userShelf } from '../userStorage';
import type { Alerts, PushService } from './PushService';

const POLL_EVERY_MS = 15_000;

/** Push with no vendor: it polls the notification list while the app is open. */
export function createLocalPush(userId: string, alerts: Alerts): PushService {
  const seenShelf = userShelf<string[]>(userId, 'seen notifications', 1);

  function onReceive(handler: (arrived: Notification[]) => void) {
    let isStopped = false;
    const storedIds = seenShelf.read('ids');
    let seen: string[] | undefined;

    async function poll() {
      const { items } = await http.send<Page<Notification>>(
        callOf(notificationsRoutes.listNotifications, {}),
      );
      const stored = await storedIds;
      const known = seen ?? stored ?? [];
      const arrived = items.filter(({ id, readAt }) => !readAt && !known.includes(id));
      if (isStopped || arrived.length === 0) return;
      seen = [...new Set([...items.map(({ id }) => id), ...known])].slice(0, items.length * 2);
      void seenShelf.write('ids', seen);
      handler(arrived);
    }

    // A failed poll is made good by the next.
    const check = () => void (AppState.currentState !== 'background' && poll().catch(() => undefined));
    const timer = setInterval(check, POLL_EVERY_MS);
    const appState = AppState.addEventListener('change', (state) => state === 'active' && check());
    check();

    return () => {
      isStopped = true;
      clearInterval(timer);
      appState.remove();
    };
  }

  return {
    async register() {
      const token = (await alerts.askPermission()) ? `local-${nanoid()}` : null;
      await http.send(callOf(accountsRoutes.setPushToken, { body: { token } }));
      return token;
    },
    onReceive,
    onOpen: alerts.onOpen,
  };
}
