import { Platform } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import type { BiometricAuthenticator } from '../biometricAuthenticator';

// The library ignores allowDeviceCredentials below this API level.
const ANDROID_PASSCODE_API_LEVEL = 30;

const BIOMETRY_TYPES = {
  FaceID: 'faceId',
  TouchID: 'touchId',
  Biometrics: 'biometrics',
} as const;

const biometricsOnly = new ReactNativeBiometrics();
const biometricsOrPasscode = new ReactNativeBiometrics({
  allowDeviceCredentials: true,
});

async function canUsePasscode(): Promise<boolean> {
  if (
    Platform.OS === 'android' &&
    Platform.Version < ANDROID_PASSCODE_API_LEVEL
  ) {
    return false;
  }
  const { available } = await biometricsOrPasscode.isSensorAvailable();
  return available;
}

export const nativeBiometricAuthenticator: BiometricAuthenticator = {
  async getCapabilities() {
    const { biometryType } = await biometricsOnly.isSensorAvailable();
    return {
      biometryType: biometryType ? BIOMETRY_TYPES[biometryType] : null,
      canUsePasscode: await canUsePasscode(),
    };
  },

  async authenticateUser({ message, allowPasscode }) {
    const client = allowPasscode ? biometricsOrPasscode : biometricsOnly;
    try {
      const { success } = await client.simplePrompt({
        promptMessage: message,
        fallbackPromptMessage: 'Use passcode',
      });
      return success ? 'success' : 'cancelled';
    } catch {
      // A mismatch, a lockout and an OS error all reject without an error code.
      return 'failed';
    }
  },
};
