import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Runs `work` now, when it changes, and whenever the app comes back to the front. */
export function useWhenInFront(work: () => unknown) {
  useEffect(() => {
    work();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && work());
    return () => subscription.remove();
  }, [work]);
}
