import { useSyncEngine } from '../../context/SyncContext';
import type { RecordStore } from '../../sync/RecordStore';

/** The signed-in account's store, for writes and one-off reads. */
export function useRecordStore(): RecordStore {
  return useSyncEngine().recordStore;
}
