import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

// React Native has no event for a change of the device's time or time zone.
const POLL_INTERVAL_MS = 1000;

/** Returns `selectValue(nowMs)`, and renders again only when that changes. */
export function useClockValue<Value extends string | number | boolean>(
  selectValue: (nowMs: number) => Value,
): Value {
  const { appLifecycle, clock } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
      const unsubscribe = appLifecycle.subscribe(onChange);
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    },
    [appLifecycle],
  );
  return useSyncExternalStore(subscribe, () => selectValue(clock.getNowMs()));
}
