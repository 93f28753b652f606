import { AppState, type AppStateStatus } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { AppLifecycle, AppLifecycleState } from '../appLifecycle';

// iOS reports `unknown` until the launch finishes.
function toLifecycleState(status: AppStateStatus): AppLifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createNativeAppLifecycle(): AppLifecycle {
  const store = createStore(() => toLifecycleState(AppState.currentState));
  AppState.addEventListener('change', status => {
    store.setState(toLifecycleState(status));
  });

  return {
    getState: store.getState,
    subscribe: listener => store.subscribe(state => listener(state)),
  };
}
