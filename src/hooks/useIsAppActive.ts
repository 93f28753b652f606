import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

/** Returns whether the app is in the foreground. */
export function useIsAppActive(): boolean {
  const { appLifecycle } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => appLifecycle.subscribe(onChange),
    [appLifecycle],
  );
  return useSyncExternalStore(
    subscribe,
    () => appLifecycle.getState() === 'active',
  );
}
