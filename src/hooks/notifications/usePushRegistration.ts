import { useEffect, useMemo } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSessionContext } from '../../context/SessionContext';
import { PushRegistration } from '../../notifications/PushRegistration';
import { useIsAppActive } from '../useIsAppActive';
import { useIsOnline } from '../useIsOnline';

/**
 * Registers the push token at sign-in and unregisters it at sign-out. A failed
 * call is repeated when the app next becomes active or goes online.
 */
export function usePushRegistration(): void {
  const services = useServices();
  const registration = useMemo(
    () => new PushRegistration(services),
    [services],
  );
  const { state } = useSessionContext();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const canUpdate = state.status !== 'restoring' && isOnline && isAppActive;
  const userId = state.status === 'signed_in' ? state.session.userId : null;

  useEffect(() => {
    if (canUpdate) {
      registration.updateOwner(userId);
    }
  }, [registration, canUpdate, userId]);
}
