import type { RecordType } from '@sorrel/domain';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useSyncEngine } from '../../context/SyncContext';
import { useIsOnline } from '../useIsOnline';

/**
 * True while a new phone is downloading the records of `type`. It is false
 * offline and after a failed pull, so a skeleton that depends on it always ends.
 */
export function useIsFirstPullRunning(type: RecordType): boolean {
  const { recordStore, statusStore } = useSyncEngine();
  const isOnline = useIsOnline();
  const hasPullFailed = useStore(statusStore, status => status.hasPullFailed);
  const hasPulled = useSyncExternalStore(recordStore.subscribe, () =>
    recordStore.hasPulled(type),
  );
  return isOnline && !hasPulled && !hasPullFailed;
}
