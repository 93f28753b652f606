import type { RecordType } from '@sorrel/domain';
import { useSyncExternalStore } from 'react';
import { useRecordStore } from './useRecordStore';

/** While false, the account may have records of `type` that this phone lacks. */
export function useHasPulled(type: RecordType): boolean {
  const store = useRecordStore();
  return useSyncExternalStore(store.subscribe, () => store.hasPulled(type));
}
