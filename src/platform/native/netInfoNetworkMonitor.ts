import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { AppLifecycle } from '../appLifecycle';
import type { NetworkMonitor } from '../networkMonitor';

export function createNetInfoNetworkMonitor(
  appLifecycle: AppLifecycle,
): NetworkMonitor {
  const store = createStore<boolean>(() => true);

  // The default reachability check polls a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // isConnected is null while the state is unknown.
  NetInfo.addEventListener(({ isConnected }) => {
    store.setState(isConnected !== false);
  });
  // iOS delivers no connectivity events to an app in the background.
  appLifecycle.subscribe(state => {
    if (state === 'active') {
      NetInfo.refresh().catch(console.warn);
    }
  });

  return {
    isOnline: store.getState,
    subscribe: listener => store.subscribe(isOnline => listener(isOnline)),
  };
}
