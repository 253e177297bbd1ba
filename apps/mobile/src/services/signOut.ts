import { callOf } from '@pg-booking/client';
import { accountsRoutes } from '@pg-booking/shared/schemas/accounts';
import { http } from './http';
import { tokens } from './tokens';

/** The phone forgets the user at once, even offline; the server is told if it can be reached. */
export async function signOut() {
  const refreshToken = tokens.get()?.refreshToken;
  if (refreshToken)
    http.send(callOf(accountsRoutes.logout, { body: { refreshToken } })).catch(() => undefined);
  await tokens.set(null);
}
