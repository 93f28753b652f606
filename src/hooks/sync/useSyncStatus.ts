import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useSyncEngine } from '../../context/SyncContext';

interface SyncStatus {
  /** The changes that exist only on this phone, refused ones included. */
  pendingCount: number;
  refusedCount: number;
  /** True, online or not, until the account's records are on this phone. */
  isAwaitingFirstPull: boolean;
  hasPullFailed: boolean;
  retrySync: () => void;
}

export function useSyncStatus(): SyncStatus {
  const engine = useSyncEngine();
  const store = engine.recordStore;
  return {
    pendingCount: useSyncExternalStore(store.subscribe, () =>
      store.countPendingMutations(),
    ),
    refusedCount: useSyncExternalStore(store.subscribe, () =>
      store.countRefusedMutations(),
    ),
    isAwaitingFirstPull: useSyncExternalStore(store.subscribe, () =>
      engine.isAwaitingFirstPull(),
    ),
    hasPullFailed: useStore(engine.statusStore, status => status.hasPullFailed),
    retrySync: engine.requestSync,
  };
}
