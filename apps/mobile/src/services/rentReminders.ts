import { daysBetween, dayInIndia, formatDay, type Instant } from '@pg-booking/shared/rules/dates';
import { remindersFor } from '@pg-booking/shared/rules/reminders';
import type { DueDate } from '@pg-booking/shared/schemas/dues';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { ALERT_CHANNEL } from '@/constants/alertChannel';

const STORAGE_KEY = 'rent-reminders';
const REMEMBERED_DAYS = 60;

interface Scheduled {
  id: string;
  bookingId: string;
  at: Instant;
}

const readScheduled = async (): Promise<Scheduled[]> =>
  JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]');

async function reschedule(dueDates: DueDate[] | null) {
  const now = new Date().toISOString();
  const before = await readScheduled();
  for (const { id } of before.filter(({ at }) => at > now))
    await Notifications.cancelScheduledNotificationAsync(id);
  if (!dueDates) return AsyncStorage.removeItem(STORAGE_KEY);

  const kept = before.filter(({ at }) => at <= now && daysBetween(at, now) < REMEMBERED_DAYS);
  const { granted } = await Notifications.getPermissionsAsync();
  for (const { bookingId, pgName, dueOn } of granted ? dueDates : []) {
    for (const { at } of remindersFor(dueOn).filter((reminder) => reminder.at > now)) {
      const id = `rent ${bookingId} ${at}`;
      // No amount, since a closed app cannot know of a payment recorded meanwhile.
      const body = `The rent date at ${pgName} is ${formatDay(dueOn, 'D MMM')}. Open the app to see what is due.`;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title: 'Rent reminder', body, data: { kind: 'rentDue', bookingId } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(at),
          channelId: ALERT_CHANNEL,
        },
      });
      kept.push({ id, bookingId, at });
    }
  }
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(kept));
}

let queue = Promise.resolve();

/** Replaces the phone's own reminders, which show while the app is closed. Null withdraws and forgets them. */
export function scheduleRentReminders(dueDates: DueDate[] | null) {
  // One at a time, so that a sign-out is never overtaken by an earlier schedule.
  const run = () => reschedule(dueDates);
  return (queue = queue.then(run, run));
}

/** True for a reminder from the server that the phone has already shown by itself. */
export async function wasRemindedOnPhone(notification: {
  kind: string;
  bookingId: string | null;
  createdAt: Instant;
}) {
  const { kind, bookingId, createdAt } = notification;
  if (kind !== 'rentDue') return false;
  return (await readScheduled()).some(
    (shown) => shown.bookingId === bookingId && dayInIndia(shown.at) === dayInIndia(createdAt),
  );
}
