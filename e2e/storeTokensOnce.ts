import type { Tokens } from '@pg-booking/fake-api/actor';

/** Runs in the page. It signs in only on the first load, so that signing out outlasts a reload. */
export function storeTokensOnce({ accessToken, refreshToken }: Tokens) {
  if (sessionStorage.getItem('seeded')) return;
  Object.entries({ accessToken, refreshToken, seeded: 'yes' }).forEach(([key, value]) =>
    sessionStorage.setItem(key, value),
  );
}
