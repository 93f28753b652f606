import { useEffect } from 'react';
import type { AppServices } from '../config/appServices';
import { logFailure } from '../helpers/logFailure';
import { setFirestoreOnline } from '../services/connection.service';

/**
 * Firestore receives no connectivity events on a phone. Without this, its
 * listeners resume only when their backoff ends, up to a minute after the
 * network has returned.
 */
export function useFirestoreConnection({
  firebase,
  networkMonitor,
}: AppServices): void {
  useEffect(() => {
    function applyNetworkState(isOnline: boolean): void {
      setFirestoreOnline(firebase, isOnline).catch(error =>
        logFailure('setFirestoreOnline', error),
      );
    }
    if (!networkMonitor.isOnline()) {
      applyNetworkState(false);
    }
    return networkMonitor.subscribe(applyNetworkState);
  }, [firebase, networkMonitor]);
}
