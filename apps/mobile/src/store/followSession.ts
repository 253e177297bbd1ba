import type { Tokens } from '@pg-booking/client';
import type { Role } from '@pg-booking/shared/schemas/kinds';
import { jwtDecode } from 'jwt-decode';
import { setCrashUser } from '@/services/crashReports';
import { tokens } from '@/services/tokens';
import { clearDevice, dropOthersEntries } from '@/services/userStorage';
import type { AppStore } from '.';
import { api, TAGS } from './api';
import { userChanged } from './session';

function userIn({ accessToken }: Tokens) {
  try {
    const { sub, role } = jwtDecode<{ sub: string; role: Role }>(accessToken);
    return { id: sub, role };
  } catch {
    return null;
  }
}

/** Keeps the store's user in step with the tokens. Returns the way to stop. */
export function followSession({ dispatch, getState }: AppStore) {
  const stop = tokens.onChange((next) => {
    const { user: before, isRestored } = getState().session;
    const user = next && userIn(next);
    if (isRestored && user?.id === before?.id && user?.role === before?.role) return;
    // Signing out leaves nothing on the device; a start may find what another user or version left.
    void (before ? clearDevice() : dropOthersEntries(user?.id));
    setCrashUser(user?.id);
    dispatch(userChanged(user));
    // A visitor's pages stay up while they reload, so a half-filled booking survives signing in.
    dispatch(before ? api.util.resetApiState() : api.util.invalidateTags([...TAGS]));
  });
  void tokens.load();
  return stop;
}
