/** Android does not report the sensor type, so it is always `biometrics`. */
export type BiometryType = 'faceId' | 'touchId' | 'biometrics';

export interface BiometricCapabilities {
  /** `null` when no biometrics are enrolled, permitted or currently usable. */
  biometryType: BiometryType | null;
  /** `false` without a device passcode, and on Android 10 and older. */
  canUsePasscode: boolean;
}

export interface BiometricPrompt {
  message: string;
  allowPasscode: boolean;
}

export type BiometricResult = 'success' | 'cancelled' | 'failed';

export interface BiometricAuthenticator {
  getCapabilities(): Promise<BiometricCapabilities>;
  /** Never rejects: a mismatch, a lockout and an OS error are all `failed`. */
  authenticateUser(prompt: BiometricPrompt): Promise<BiometricResult>;
}
