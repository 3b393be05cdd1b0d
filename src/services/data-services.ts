import type { Clients } from '../api/create-clients';
import type { Database } from '../storage/database';

export interface Clock {
  /** Returns epoch milliseconds. */
  getTime(): number;
}

export interface NetworkMonitor {
  isOnline(): boolean;
  /** Calls `listener` after each change. Returns the function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
}

/** The services that reports and searches need. They also run in Node. */
export interface DataServices extends Clients {
  database: Database;
  clock: Clock;
  network: NetworkMonitor;
}

export const systemClock: Clock = { getTime: () => Date.now() };
