import { sumSteps, type StepDay } from '@sorrel/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useHealthConnection } from '../../context/HealthContext';
import { EMPTY_HEALTH_CACHE } from '../../storage/device/healthCache';

/** Returns every cached day that has steps, ascending, even after a disconnection. */
export function useStepDays(): readonly StepDay[] {
  return useStore(
    useHealthConnection().store,
    ({ cache }) => (cache ?? EMPTY_HEALTH_CACHE).stepDays,
  );
}

export function useTotalSteps(): number {
  const stepDays = useStepDays();
  return useMemo(() => sumSteps(stepDays), [stepDays]);
}
