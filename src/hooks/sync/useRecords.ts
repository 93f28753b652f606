import type { RecordByType, RecordType } from '@sorrel/domain';
import { useCallback, useMemo } from 'react';
import type { MonthRange } from '../../storage/RecordTable';
import { useHasPulled } from './useHasPulled';
import { useLoadedSnapshot } from './useLoadedSnapshot';
import { useRecordStore } from './useRecordStore';

export interface RecordsResult<TRecord> {
  /** Empty while isLoading. */
  records: readonly TRecord[];
  /** True while local storage is being read; the network is never awaited. */
  isLoading: boolean;
  /** While false, the account may have records that this phone lacks. */
  hasPulled: boolean;
}

const NO_RECORDS: readonly never[] = [];

/** Returns the records of `type`, limited to the partitions in `months`. */
export function useRecords<T extends RecordType>(
  type: T,
  months?: MonthRange,
): RecordsResult<RecordByType[T]> {
  const store = useRecordStore();
  const { fromMonth, toMonth } = months ?? {};
  const range = useMemo(
    () => (fromMonth && toMonth ? { fromMonth, toMonth } : null),
    [fromMonth, toMonth],
  );
  const records = useLoadedSnapshot(
    () => store.getRecords(type, range),
    useCallback(() => store.readRecords(type, range), [store, type, range]),
  );
  const hasPulled = useHasPulled(type);
  return {
    records: records ?? NO_RECORDS,
    isLoading: records === null,
    hasPulled,
  };
}
