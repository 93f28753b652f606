import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { logFailure } from '../../helpers/logFailure';
import { saveSessionLockSetting } from '../../storage/sessionStorage';
import { useProfile } from '../sync/useProfile';

/** Copies faceLockEnabled to the session, so that a corrupt profile cannot disable the lock. */
export function useLockSettingCopy(): void {
  const services = useServices();
  const { faceLockEnabled } = useProfile().profile;
  useEffect(() => {
    saveSessionLockSetting(services, faceLockEnabled).catch(error =>
      logFailure('saveSessionLockSetting', error),
    );
  }, [services, faceLockEnabled]);
}
