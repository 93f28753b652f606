import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { logFailure } from '../helpers/logFailure';
import type { AppLifecycleState } from '../platform/appLifecycle';
import type {
  BiometricCapabilities,
  BiometricResult,
} from '../platform/biometricAuthenticator';
import type { PlatformServices } from '../platform/platformServices';
import type { Unsubscribe } from '../platform/unsubscribe';
import { createValueStore, type ValueStore } from '../storage/valueStore';
import {
  selectUnlockMethod,
  shouldLockOnResume,
  type UnlockMethod,
} from './lockRules';

type LockServices = Pick<
  PlatformServices,
  'appLifecycle' | 'biometricAuthenticator' | 'clock' | 'keyValueStorage'
>;

interface LockState {
  /** False until it is known whether the session starts authenticated. */
  isInitialized: boolean;
  isAuthenticated: boolean;
  /** Changes in the same update as isAuthenticated, so a resume never shows content first. */
  isAppActive: boolean;
  failedPromptCount: number;
  capabilities: BiometricCapabilities;
}

export function getUnlockMethod(state: LockState): UnlockMethod {
  return selectUnlockMethod(state.capabilities, state.failedPromptCount);
}

/**
 * Tracks whether the patient has authenticated recently. It also runs while the
 * lock is off, so that a setting pulled from another phone locks at once.
 */
export class AppLock {
  readonly store = createStore<LockState>(() => ({
    isInitialized: false,
    isAuthenticated: false,
    isAppActive: false,
    failedPromptCount: 0,
    capabilities: { biometryType: null, canUsePasscode: false },
  }));

  /** Persisted, because the OS may quit the app while the patient fetches an emailed code. */
  private readonly signInRequestStore: ValueStore<true>;
  private backgroundStartMs: number | null = null;

  constructor(
    private readonly services: LockServices,
    private readonly session: { userId: string; isFreshSignIn: boolean },
  ) {
    this.signInRequestStore = createValueStore(
      services.keyValueStorage,
      session.userId,
      {
        name: 'shouldUnlockOnSignIn',
        schema: v.literal(true),
      },
    );
  }

  /** Follows the app's lifecycle until the returned function is called. */
  startMonitoring(): Unsubscribe {
    const { appLifecycle } = this.services;
    this.applyLifecycleState(appLifecycle.getState());
    this.loadInitialState()
      .catch(error => logFailure('loadInitialLockState', error))
      .finally(() => this.store.setState({ isInitialized: true }));
    return appLifecycle.subscribe(state => {
      this.applyLifecycleState(state);
      if (state === 'active') {
        this.refreshCapabilities();
      }
    });
  }

  /** Call this only on a press: the prompt itself causes lifecycle events. */
  async authenticatePatient(message: string): Promise<BiometricResult> {
    const result = await this.services.biometricAuthenticator.authenticateUser({
      message,
      allowPasscode: getUnlockMethod(this.store.getState()) === 'passcode',
    });
    if (result === 'success') {
      this.markAuthenticated();
      return result;
    }
    // A prompt that is dismissed after a mismatch reports "cancelled", so that counts too.
    this.store.setState(state => ({
      failedPromptCount: state.failedPromptCount + 1,
    }));
    // The OS disables biometrics after repeated mismatches.
    await this.refreshCapabilities();
    return result;
  }

  /** Makes this account's next sign-in start unlocked. */
  requestUnlockOnSignIn(): Promise<void> {
    return this.signInRequestStore.writeValue(true);
  }

  private async loadInitialState(): Promise<void> {
    await this.refreshCapabilities();
    if (!this.session.isFreshSignIn) {
      return;
    }
    const wasRequested = (await this.signInRequestStore.readValue()) !== null;
    if (wasRequested || getUnlockMethod(this.store.getState()) === 'signIn') {
      this.markAuthenticated();
      await this.signInRequestStore.removeValue();
    }
  }

  private applyLifecycleState(state: AppLifecycleState): void {
    const nowMs = this.services.clock.getNowMs();
    let { isAuthenticated } = this.store.getState();
    if (state === 'background') {
      this.backgroundStartMs ??= nowMs;
    } else if (state === 'active' && this.backgroundStartMs !== null) {
      if (shouldLockOnResume(nowMs - this.backgroundStartMs)) {
        isAuthenticated = false;
      }
      this.backgroundStartMs = null;
    }
    this.store.setState({ isAuthenticated, isAppActive: state === 'active' });
  }

  private markAuthenticated(): void {
    // Android's passcode screen is another activity; time spent there is not counted.
    if (this.backgroundStartMs !== null) {
      this.backgroundStartMs = this.services.clock.getNowMs();
    }
    this.store.setState({ isAuthenticated: true, failedPromptCount: 0 });
  }

  private refreshCapabilities(): Promise<void> {
    return this.services.biometricAuthenticator.getCapabilities().then(
      capabilities => this.store.setState({ capabilities }),
      error => logFailure('getBiometricCapabilities', error),
    );
  }
}
