import { useCallback, useEffect, useState } from 'react';
import { logFailure } from '../helpers/logFailure';
import type { Permission, PermissionStatus } from '../platform/permission';
import { useIsAppActive } from './useIsAppActive';

interface PermissionState {
  /** null until the OS has answered. */
  status: PermissionStatus | null;
  /** Never rejects: a failure leaves status unchanged. */
  requestPermission: () => Promise<void>;
}

/** Reads the status again on resume, since it can change in the OS settings. */
export function usePermission(permission: Permission): PermissionState {
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  useEffect(() => {
    if (isAppActive) {
      permission
        .getStatus()
        .then(setStatus)
        .catch(error => logFailure('getPermissionStatus', error));
    }
  }, [permission, isAppActive]);
  const requestPermission = useCallback(
    () =>
      permission
        .requestPermission()
        .then(setStatus)
        .catch(error => logFailure('requestPermission', error)),
    [permission],
  );
  return { status, requestPermission };
}
