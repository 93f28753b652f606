import { NativeModules, Platform } from 'react-native';
import { nativeBiometricAuthenticator as authenticator } from './nativeBiometricAuthenticator';

jest.mock('react-native', () => ({
  Platform: {},
  NativeModules: {
    ReactNativeBiometrics: {
      isSensorAvailable: jest.fn(),
      simplePrompt: jest.fn(),
    },
  },
}));

const { isSensorAvailable, simplePrompt } = NativeModules.ReactNativeBiometrics;
const PROMPT = { message: 'Unlock Sorrel', allowPasscode: false };

beforeEach(() => {
  Object.assign(Platform, { OS: 'ios', Version: '18.0' });
});

describe('getCapabilities', () => {
  it.each([
    ['FaceID', 'faceId'],
    ['TouchID', 'touchId'],
    ['Biometrics', 'biometrics'],
  ])('maps %s to %s', async (biometryType, expectedType) => {
    isSensorAvailable.mockResolvedValue({ available: true, biometryType });

    const capabilities = await authenticator.getCapabilities();

    expect(capabilities.biometryType).toBe(expectedType);
  });

  it('reports a passcode without enrolled biometrics', async () => {
    isSensorAvailable.mockImplementation(async ({ allowDeviceCredentials }) =>
      allowDeviceCredentials
        ? { available: true, biometryType: 'FaceID' }
        : { available: false, error: 'No identities are enrolled.' },
    );

    expect(await authenticator.getCapabilities()).toEqual({
      biometryType: null,
      canUsePasscode: true,
    });
  });

  it.each([
    [29, false],
    [30, true],
  ])('on Android API %d has canUsePasscode %s', async (apiLevel, expected) => {
    Object.assign(Platform, { OS: 'android', Version: apiLevel });
    isSensorAvailable.mockResolvedValue({ available: true });

    const capabilities = await authenticator.getCapabilities();

    expect(capabilities.canUsePasscode).toBe(expected);
  });
});

describe('authenticateUser', () => {
  it.each([
    [{ success: true }, 'success'],
    [{ success: false, error: 'User cancellation' }, 'cancelled'],
  ])('maps %j to %s', async (result, expectedResult) => {
    simplePrompt.mockResolvedValue(result);

    expect(await authenticator.authenticateUser(PROMPT)).toBe(expectedResult);
  });

  it('maps a rejection to failed', async () => {
    simplePrompt.mockRejectedValue(new Error('Too many attempts.'));

    expect(await authenticator.authenticateUser(PROMPT)).toBe('failed');
  });

  it.each([true, false])('passes allowPasscode %s on', async allowPasscode => {
    await authenticator.authenticateUser({ ...PROMPT, allowPasscode });

    expect(simplePrompt.mock.lastCall[0]).toMatchObject({
      allowDeviceCredentials: allowPasscode,
    });
  });
});
