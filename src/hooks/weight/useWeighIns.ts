import type { WeighIn, WeightUnit } from '@sorrel/domain';
import { useProfile } from '../sync/useProfile';
import { useRecords } from '../sync/useRecords';
import { useIsOnline } from '../useIsOnline';

interface WeighInsResult {
  /** Oldest first. */
  weighIns: readonly WeighIn[];
  unit: WeightUnit;
  /** Also true while a new phone has none and awaits its first pull. */
  isLoading: boolean;
}

export function useWeighIns(): WeighInsResult {
  const { records, isLoading, hasPulled } = useRecords('weighIns');
  const { profile } = useProfile();
  const isOnline = useIsOnline();
  return {
    weighIns: records,
    unit: profile.weightUnit,
    isLoading: isLoading || (isOnline && !hasPulled && records.length === 0),
  };
}
