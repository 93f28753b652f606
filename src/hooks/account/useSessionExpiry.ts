import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { logFailure } from '../../helpers/logFailure';
import {
  reloadCurrentUser,
  subscribeToUserId,
} from '../../services/auth.service';
import type { SessionController } from './useSessionController';

/**
 * Ends the session when Firebase Auth drops its user. A password reset and a
 * deletion cause the same Auth error, so this never wipes anything.
 */
export function useSessionExpiry(
  userId: string | null,
  endSession: SessionController['endSession'],
): void {
  const { appLifecycle, firebase, networkMonitor } = useServices();

  useEffect(() => {
    if (userId === null) {
      return undefined;
    }
    return subscribeToUserId(firebase, authUserId => {
      if (authUserId !== userId) {
        endSession(userId, 'expired');
      }
    });
  }, [firebase, userId, endSession]);

  // Otherwise Auth notices a revocation only at its hourly token refresh.
  useEffect(
    () =>
      appLifecycle.subscribe(state => {
        if (state === 'active' && networkMonitor.isOnline()) {
          reloadCurrentUser(firebase).catch(error =>
            logFailure('reloadCurrentUser', error),
          );
        }
      }),
    [appLifecycle, firebase, networkMonitor],
  );
}
