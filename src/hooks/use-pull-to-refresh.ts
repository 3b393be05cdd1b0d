import { useState } from 'react';

/** Returns a screen's `refresh` option. The spinner shows only for a pull, not for a refresh in the background. */
export function usePullToRefresh(refresh: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  function onRefresh() {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }
  return { isRefreshing, onRefresh };
}
