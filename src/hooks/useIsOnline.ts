import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

export function useIsOnline(): boolean {
  const { networkMonitor } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => networkMonitor.subscribe(onChange),
    [networkMonitor],
  );
  return useSyncExternalStore(subscribe, () => networkMonitor.isOnline());
}
