import { useEffect, useRef } from 'react';
import { useSession } from '@/hooks/useSession';
import { navigationRef } from './ref';
import { accessOf } from './screens';

/** Signing in returns to the page that asked for it, as it was left; signing out goes home. */
export function useSessionRoutes() {
  const { user } = useSession();
  const lastUserId = useRef(user?.id);

  useEffect(() => {
    if (lastUserId.current === user?.id || !navigationRef.isReady()) return;
    lastUserId.current = user?.id;
    const kept = (navigationRef.getRootState()?.routes ?? []).filter(({ name }) => {
      const access = accessOf(name);
      if (!user || !access || access === 'visitor') return false;
      // An owner cannot book, so the pages of a search are of no use to one.
      return user.role !== 'owner' || access !== 'public';
    });
    const routes = [{ name: 'Tabs' }, ...kept.map(({ key, name, params }) => ({ key, name, params }))];
    navigationRef.resetRoot({ index: routes.length - 1, routes });
  }, [user]);
}
