import { toast } from '@/components/ui';
import type { Alerts, OpenedNotification } from '@/services/push/PushService';

const handlers = new Set<(notification: OpenedNotification) => void>();

export const alerts: Alerts = {
  askPermission: async () => true,
  isBlocked: async () => false,
  show: async ({ text, opens }) => toast.info(text, () => handlers.forEach((open) => open(opens))),
  clear: async () => toast.dismissAll(),
  onOpen(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
};
