import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useHealthConnection } from '../../context/HealthContext';
import {
  getHealthStatus,
  hasHealthPermission,
  type HealthStatus,
} from '../../storage/device/healthCache';

export interface HealthStatusResult {
  status: HealthStatus;
  /** Both are false unless status is "connected". */
  canReadSteps: boolean;
  canReadWeight: boolean;
  hasImportFailed: boolean;
}

export function useHealthStatus(): HealthStatusResult {
  return useStore(
    useHealthConnection().store,
    useShallow(({ cache, hasImportFailed }) => ({
      status: getHealthStatus(cache),
      canReadSteps: hasHealthPermission(cache, 'canReadSteps'),
      canReadWeight: hasHealthPermission(cache, 'canReadWeight'),
      hasImportFailed,
    })),
  );
}
