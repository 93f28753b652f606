import { createStore } from 'zustand/vanilla';
import type {
  AppLifecycle,
  AppLifecycleState,
} from '../../src/platform/appLifecycle';
import type { Unsubscribe } from '../../src/platform/unsubscribe';

export class FakeAppLifecycle implements AppLifecycle {
  readonly store = createStore<AppLifecycleState>(() => 'active');

  getState = (): AppLifecycleState => this.store.getState();

  subscribe = (listener: (state: AppLifecycleState) => void): Unsubscribe =>
    this.store.subscribe(state => listener(state));

  setState(state: AppLifecycleState): void {
    this.store.setState(state);
  }
}
