import type { Unsubscribe } from './unsubscribe';

export interface NetworkMonitor {
  isOnline(): boolean;
  /** Calls `listener` on each change, not with the current value. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
