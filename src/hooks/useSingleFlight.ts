import { useCallback, useRef } from 'react';

type RunSingleFlight = (task: () => Promise<unknown>) => Promise<void>;

/** Returns a function that ignores a task while an earlier one is running, as after a double tap. */
export function useSingleFlight(): RunSingleFlight {
  const isRunningRef = useRef(false);
  return useCallback(async task => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await task();
    } finally {
      isRunningRef.current = false;
    }
  }, []);
}
