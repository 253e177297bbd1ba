import { callOf, createHttp, type ApiError, type Tokens } from '@pg-booking/client';
import type { ReplyOf } from '@pg-booking/shared/contract';
import { accountsRoutes } from '@pg-booking/shared/schemas/accounts';

// Kept for this tab only, so a shared desk is signed out once the tab closes.
const STORAGE_KEY = 'operatorTokens';
const listeners = new Set<() => void>();

const tokens = {
  get: () => JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null') as Tokens | null,
  set(next: Tokens | null) {
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(next));
    listeners.forEach((listener) => listener());
  },
};

export const http = createHttp({ origin: '', tokens });

export const isSignedIn = () => tokens.get() !== null;

export function onSessionChange(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

// Signing out here must work even when the server cannot be told.
const revoke = ({ refreshToken }: Tokens) =>
  http.send(callOf(accountsRoutes.logout, { body: { refreshToken } })).catch(() => undefined);

const NOT_AN_OPERATOR: ApiError = {
  code: 'forbidden',
  message: 'This console is for operators. Seekers and owners use the app.',
  httpStatus: 403,
};

export async function signIn(body: { phone: string; password: string }) {
  const issued = await http.send<Tokens>(callOf(accountsRoutes.login, { body }));
  const { role } = await http.send<ReplyOf<typeof accountsRoutes.me>>({
    ...callOf(accountsRoutes.me, undefined),
    headers: { Authorization: `Bearer ${issued.accessToken}` },
  });
  if (role === 'admin') return tokens.set(issued);
  await revoke(issued);
  throw NOT_AN_OPERATOR;
}

export async function signOut() {
  const current = tokens.get();
  tokens.set(null);
  if (current) await revoke(current);
}
