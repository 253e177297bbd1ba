import type { Point } from '@pg-booking/shared/rules/distance';
import * as Location from 'expo-location';

const WAIT_MS = 10_000;

/** A fix that the phone already has answers at once, and this one is good enough to order a list. */
const RECENT_FIX = { maxAge: 120_000, requiredAccuracy: 200 };

export type Whereabouts =
  | { status: 'found'; point: Point }
  | { status: 'locating' | 'unasked' | 'denied' | 'unavailable'; point?: undefined };

const takeFix = async (mayAsk: boolean) =>
  (await Location.getLastKnownPositionAsync(RECENT_FIX)) ??
  // Unless told not to, Android asks to switch location on every time.
  Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: mayAsk,
  });

async function readPosition(mayAsk: boolean): Promise<Whereabouts> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const silence = new Promise<null>((resolve) => (timer = setTimeout(resolve, WAIT_MS, null)));
  const fix = await Promise.race([takeFix(mayAsk), silence]).finally(() => clearTimeout(timer));
  return fix
    ? { status: 'found', point: { lat: fix.coords.latitude, lng: fix.coords.longitude } }
    : { status: 'unavailable' };
}

/** Shows the system's permission prompt only with `mayAsk`, after the user has read why. Never throws. */
export async function findWhereabouts({ mayAsk }: { mayAsk: boolean }): Promise<Whereabouts> {
  try {
    const { granted, status } = await (mayAsk
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (granted) return await readPosition(mayAsk);
    return { status: status === 'denied' ? 'denied' : 'unasked' };
  } catch {
    return { status: 'unavailable' };
  }
}

export const WHY_NO_POSITION: Partial<Record<Whereabouts['status'], string>> = {
  denied: 'Location is not allowed for this app. You can allow it in your settings.',
  unavailable: 'We could not find your position. Check that location is switched on.',
};
