import { createStore } from 'zustand/vanilla';
import type { NetworkMonitor } from '../../src/platform/networkMonitor';
import type { Unsubscribe } from '../../src/platform/unsubscribe';

/** Reports connectivity only; it does not block requests. */
export class FakeNetworkMonitor implements NetworkMonitor {
  readonly store = createStore<boolean>(() => true);

  isOnline = (): boolean => this.store.getState();

  subscribe = (listener: (isOnline: boolean) => void): Unsubscribe =>
    this.store.subscribe(isOnline => listener(isOnline));

  setOnline(isOnline: boolean): void {
    this.store.setState(isOnline);
  }
}
