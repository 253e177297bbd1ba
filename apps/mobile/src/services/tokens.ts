import type { Tokens } from '@pg-booking/client';
import { deleteSecret, readSecret, writeSecret } from './secrets';

// One key each, because some iOS releases refuse long values.
const KEYS = ['accessToken', 'refreshToken'] as const;

const listeners = new Set<(tokens: Tokens | null) => void>();
let current: Tokens | null = null;

function hold(next: Tokens | null) {
  current = next;
  listeners.forEach((listener) => listener(next));
}

export const tokens = {
  get: () => current,
  async set(next: Tokens | null) {
    hold(next);
    await Promise.all(KEYS.map((key) => (next ? writeSecret(key, next[key]) : deleteSecret(key))));
  },
  /** Reads the stored sign-in. A store that cannot be read counts as signed out. */
  async load() {
    const [accessToken, refreshToken] = await Promise.all(
      KEYS.map((key) => readSecret(key).catch(() => null)),
    );
    hold(accessToken && refreshToken ? { accessToken, refreshToken } : null);
  },
  onChange(listener: (tokens: Tokens | null) => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
