import type { BiometricCapabilities } from '../platform/biometricAuthenticator';

const LOCK_TIMEOUT_MS = 60_000;
const MAX_BIOMETRIC_FAILURE_COUNT = 3;

/** With "signIn", the phone has neither biometrics nor a usable passcode. */
export type UnlockMethod = 'biometrics' | 'passcode' | 'signIn';

/** A negative backgroundDurationMs means that the clock has moved backwards. */
export function shouldLockOnResume(backgroundDurationMs: number): boolean {
  return backgroundDurationMs < 0 || backgroundDurationMs >= LOCK_TIMEOUT_MS;
}

export function selectUnlockMethod(
  { biometryType, canUsePasscode }: BiometricCapabilities,
  failedPromptCount: number,
): UnlockMethod {
  if (biometryType === null) {
    return canUsePasscode ? 'passcode' : 'signIn';
  }
  return canUsePasscode && failedPromptCount >= MAX_BIOMETRIC_FAILURE_COUNT
    ? 'passcode'
    : 'biometrics';
}
