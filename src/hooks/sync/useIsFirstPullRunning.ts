import type { RecordType } from '@sorrel/domain';
import { useStore } from 'zustand';
import { useSyncEngine } from '../../context/SyncContext';
import { useIsOnline } from '../useIsOnline';
import { useHasPulled } from './useHasPulled';

/**
 * True while a new phone is downloading the records of `type`. It is false
 * offline and after a failed pull, so a skeleton that depends on it always ends.
 */
export function useIsFirstPullRunning(type: RecordType): boolean {
  const { statusStore } = useSyncEngine();
  const isOnline = useIsOnline();
  const hasPullFailed = useStore(statusStore, status => status.hasPullFailed);
  const hasPulled = useHasPulled(type);
  return isOnline && !hasPulled && !hasPullFailed;
}
