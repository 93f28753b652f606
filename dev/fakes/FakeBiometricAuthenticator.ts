import { createStore } from 'zustand/vanilla';
import type {
  BiometricAuthenticator,
  BiometricCapabilities,
  BiometricPrompt,
  BiometricResult,
} from '../../src/platform/biometricAuthenticator';

interface FakeBiometricState extends BiometricCapabilities {
  biometricResult: BiometricResult;
  passcodeResult: BiometricResult;
}

export class FakeBiometricAuthenticator implements BiometricAuthenticator {
  readonly store = createStore<FakeBiometricState>(() => ({
    biometryType: 'faceId',
    canUsePasscode: true,
    biometricResult: 'success',
    passcodeResult: 'success',
  }));
  readonly shownPrompts: BiometricPrompt[] = [];

  async getCapabilities(): Promise<BiometricCapabilities> {
    const { biometryType, canUsePasscode } = this.store.getState();
    return { biometryType, canUsePasscode };
  }

  /** Tries biometrics, then the passcode if `prompt` allows it. */
  async authenticateUser(prompt: BiometricPrompt): Promise<BiometricResult> {
    this.shownPrompts.push(prompt);
    const state = this.store.getState();
    const result =
      state.biometryType === null ? 'failed' : state.biometricResult;
    if (result === 'failed' && prompt.allowPasscode && state.canUsePasscode) {
      return state.passcodeResult;
    }
    return result;
  }

  /** `{ biometryType: null }` simulates a phone without enrolled biometrics. */
  setCapabilities(capabilities: Partial<BiometricCapabilities>): void {
    this.store.setState(capabilities);
  }

  setBiometricResult(biometricResult: BiometricResult): void {
    this.store.setState({ biometricResult });
  }

  setPasscodeResult(passcodeResult: BiometricResult): void {
    this.store.setState({ passcodeResult });
  }
}
