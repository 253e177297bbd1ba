import type { Notification } from '@pg-booking/shared/schemas/notifications';

/** What a tapped alert knows. One that the phone scheduled by itself has no id, and a summary has nothing. */
export type OpenedNotification = Partial<Pick<Notification, 'id' | 'kind' | 'bookingId' | 'pgId'>>;

type Stop = () => void;

export interface PushService {
  /** Asks for permission and tells the server this device's token. Null if alerts are refused. */
  register(): Promise<string | null>;
  /** Hears each new notification once, muted or not. Those that arrive together come together. */
  onReceive(handler: (arrived: Notification[]) => void): Stop;
  onOpen(handler: (notification: OpenedNotification) => void): Stop;
}

export interface Alert {
  title: string;
  text: string;
  opens: OpenedNotification;
}

/** The device's way of showing a notification. */
export interface Alerts extends Pick<PushService, 'onOpen'> {
  askPermission(): Promise<boolean>;
  /** True once the user has turned this app's alerts off in the device's settings. */
  isBlocked(): Promise<boolean>;
  show(alert: Alert): Promise<void>;
  clear(): Promise<void>;
}
