import { http } from '@/services/http';
import type { AppStore } from '.';
import { api, TAGS } from './api';
import { clockCompared, offlineChanged } from './connection';

const PROBE_EVERY_MS = 4000;
const CLOCK_TOLERANCE_MS = 30_000;

/** Learns from each call whether the server is reachable and what time it has. Returns the way to stop. */
export function followConnection({ dispatch, getState }: AppStore) {
  const stop = http.onOutcome(({ error, serverTime }) => {
    const { isOffline: wasOffline, clockOffsetMs } = getState().connection;
    const offset = serverTime ? Date.parse(serverTime) - Date.now() : clockOffsetMs;
    if (Math.abs(offset - clockOffsetMs) > CLOCK_TOLERANCE_MS) dispatch(clockCompared(offset));

    const isOffline = error?.code === 'unreachable';
    if (isOffline === wasOffline || error?.code === 'timed_out') return;
    dispatch(offlineChanged(isOffline));
    if (!isOffline) dispatch(api.util.invalidateTags([...TAGS]));
  });

  // The listener above hears the result either way.
  const probe = () => void http.send({ url: '/health' }).catch(() => undefined);
  const timer = setInterval(() => getState().connection.isOffline && probe(), PROBE_EVERY_MS);
  probe();

  return () => {
    stop();
    clearInterval(timer);
  };
}
