import { dayInIndia } from '@pg-booking/shared/rules/dates';
import { useSyncExternalStore } from 'react';
import { useAppSelector } from '@/store';

const CHECK_EVERY_MS = 30_000;

// Not one timer set for midnight, since timers stop while a phone sleeps.
function watchClock(onTick: () => void) {
  const timer = setInterval(onTick, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

/** India's date by the server's clock, whatever the device's clock and time zone say. */
export function useToday() {
  const offsetMs = useAppSelector(({ connection }) => connection.clockOffsetMs);
  return useSyncExternalStore(watchClock, () => dayInIndia(new Date(Date.now() + offsetMs).toISOString()));
}
