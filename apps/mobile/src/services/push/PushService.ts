import type { Notification } from '@pg-booking/shared/schemas/notifications';

/** What a tapped alert knows. One that the phone scheduled by itself has no id. */
export type OpenedNotification = Partial<Pick<Notification, 'id' | 'kind' | 'bookingId' | 'pgId'>>;

type Stop = () => void;

export interface PushService {
  /** Asks for permission and tells the server this device's token. Null if alerts are refused. */
  register(): Promise<string | null>;
  /** Hears each new notification once, muted or not. */
  onReceive(handler: (notification: Notification) => void): Stop;
  onOpen(handler: (notification: OpenedNotification) => void): Stop;
}

/** The device's way of showing a notification. */
export interface Alerts extends Pick<PushService, 'onOpen'> {
  askPermission(): Promise<boolean>;
  show(notification: Notification): Promise<void>;
  clear(): Promise<void>;
}
