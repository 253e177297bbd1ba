import { useState } from 'react';

/** Shows the spinner only for a pull, not for reloads in the background. */
export function usePullToRefresh(refetch?: () => unknown) {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    await refetch?.();
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
