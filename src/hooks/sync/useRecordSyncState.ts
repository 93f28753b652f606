import type { RecordType } from '@sorrel/domain';
import { useSyncExternalStore } from 'react';
import type { RecordSyncState } from '../../storage/Outbox';
import { useRecordStore } from './useRecordStore';

export function useRecordSyncState(
  type: RecordType,
  id: string,
): RecordSyncState {
  const store = useRecordStore();
  return useSyncExternalStore(store.subscribe, () =>
    store.getSyncState(type, id),
  );
}
