import { createStore } from 'zustand/vanilla';
import type {
  Permission,
  PermissionStatus,
} from '../../src/platform/permission';

interface FakePermissionState {
  status: PermissionStatus;
  promptResult: 'granted' | 'denied';
}

/** Prompts only while the status is `undetermined`, as iOS does. */
export class FakePermission implements Permission {
  readonly store = createStore<FakePermissionState>(() => ({
    status: 'undetermined',
    promptResult: 'granted',
  }));

  async getStatus(): Promise<PermissionStatus> {
    return this.store.getState().status;
  }

  async requestPermission(): Promise<'granted' | 'denied'> {
    const { status, promptResult } = this.store.getState();
    if (status !== 'undetermined') {
      return status;
    }
    this.setStatus(promptResult);
    return promptResult;
  }

  /** Simulates a change in the OS settings. */
  setStatus(status: PermissionStatus): void {
    this.store.setState({ status });
  }

  setPromptResult(promptResult: 'granted' | 'denied'): void {
    this.store.setState({ promptResult });
  }
}
