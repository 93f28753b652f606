import type { WeighIn, WeightUnit } from '@sorrel/domain';
import { useIsFirstPullRunning } from '../sync/useIsFirstPullRunning';
import { useProfile } from '../sync/useProfile';
import { useRecords } from '../sync/useRecords';

interface WeighInsResult {
  /** Oldest first. */
  weighIns: readonly WeighIn[];
  unit: WeightUnit;
  /** Also true while a new phone has none and awaits its first pull. */
  isLoading: boolean;
}

export function useWeighIns(): WeighInsResult {
  const { records, isLoading } = useRecords('weighIns');
  const { profile } = useProfile();
  const isFirstPullRunning = useIsFirstPullRunning('weighIns');
  return {
    weighIns: records,
    unit: profile.weightUnit,
    isLoading: isLoading || (isFirstPullRunning && records.length === 0),
  };
}
