import type { NetworkMonitor } from './data-services';

export interface NetworkSwitch extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

/** Creates a monitor that starts online, and whose owner reports each change. */
export function createNetworkSwitch(): NetworkSwitch {
  const listeners = new Set<() => void>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(nextIsOnline) {
      if (nextIsOnline === isOnline) return;
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener());
    },
  };
}
