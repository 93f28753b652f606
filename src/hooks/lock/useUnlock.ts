import { useStore } from 'zustand';
import { useAppLock } from '../../context/LockContext';
import { useSignOut } from '../../context/SessionContext';
import { logFailure } from '../../helpers/logFailure';
import { getUnlockMethod } from '../../lock/AppLock';
import type { UnlockMethod } from '../../lock/lockRules';
import type { BiometryType } from '../../platform/biometricAuthenticator';
import { useSingleFlight } from '../useSingleFlight';

interface UnlockControls {
  method: UnlockMethod;
  biometryType: BiometryType | null;
  hasFailed: boolean;
  unlockApp: () => void;
  signInAgain: () => void;
}

export function useUnlock(): UnlockControls {
  const appLock = useAppLock();
  const state = useStore(appLock.store);
  const signOut = useSignOut();
  const runSingleFlight = useSingleFlight();

  async function signOutForUnlock(): Promise<void> {
    await appLock
      .requestUnlockOnSignIn()
      .catch(error => logFailure('requestUnlockOnSignIn', error));
    await signOut();
  }

  return {
    method: getUnlockMethod(state),
    biometryType: state.capabilities.biometryType,
    hasFailed: state.failedPromptCount > 0,
    unlockApp: () =>
      runSingleFlight(() => appLock.authenticatePatient('Unlock Sorrel')),
    signInAgain: () => runSingleFlight(signOutForUnlock),
  };
}
