import { useStore } from 'zustand';
import { useAppLock } from '../../context/LockContext';
import { useShowToast } from '../../context/ToastContext';
import { getUnlockMethod } from '../../lock/AppLock';
import type { BiometryType } from '../../platform/biometricAuthenticator';
import { useSaveSettings } from '../settings/useSaveSettings';
import { useProfile } from '../sync/useProfile';
import { useSingleFlight } from '../useSingleFlight';

interface LockSetting {
  isEnabled: boolean;
  /** Turning the lock on needs enrolled biometrics; turning it off does not. */
  canToggle: boolean;
  biometryType: BiometryType | null;
  toggleLock: () => void;
}

export function useLockSetting(): LockSetting {
  const appLock = useAppLock();
  const state = useStore(appLock.store);
  const { biometryType } = state.capabilities;
  const isEnabled = useProfile().profile.faceLockEnabled;
  const saveSettings = useSaveSettings();
  const showToast = useShowToast();
  const runSingleFlight = useSingleFlight();

  async function confirmIdentity(): Promise<boolean> {
    // This phone cannot show a prompt, so a sign-in has unlocked it.
    if (getUnlockMethod(state) === 'signIn') {
      return true;
    }
    const result = await appLock.authenticatePatient(
      isEnabled ? 'Turn off the lock' : 'Turn on the lock',
    );
    if (result === 'failed') {
      showToast({
        isError: true,
        message: `We couldn't confirm it's you, so the lock is still ${isEnabled ? 'on' : 'off'}.`,
      });
    }
    return result === 'success';
  }

  async function confirmAndToggle(): Promise<void> {
    if (await confirmIdentity()) {
      await saveSettings({ faceLockEnabled: !isEnabled });
    }
  }

  return {
    isEnabled,
    canToggle: isEnabled || biometryType !== null,
    biometryType,
    toggleLock: () => runSingleFlight(confirmAndToggle),
  };
}
