import { useEffect, useState } from 'react';
import type { Subscribe } from '../services/subscription';

const FIRST_RESULT_TIMEOUT_MS = 20_000;

export type LiveResult<T> =
  | { status: 'loading' }
  | { status: 'error'; retry: () => void }
  | { status: 'success'; data: T };

/** subscribe must be memoized: a new function restarts the listener. */
export function useSubscription<T>(subscribe: Subscribe<T>): LiveResult<T> {
  const [attemptCount, setAttemptCount] = useState(0);
  const [latest, setLatest] = useState<{
    source: Subscribe<T>;
    result: LiveResult<T>;
  } | null>(null);

  useEffect(() => {
    function restartListener(): void {
      setLatest(null);
      setAttemptCount(attemptCount + 1);
    }
    function handleError(): void {
      setLatest({
        source: subscribe,
        result: { status: 'error', retry: restartListener },
      });
    }

    // Firestore retries an unreachable server indefinitely without reporting an error.
    const timeoutId = setTimeout(handleError, FIRST_RESULT_TIMEOUT_MS);
    const unsubscribe = subscribe({
      onData: data => {
        clearTimeout(timeoutId);
        setLatest({ source: subscribe, result: { status: 'success', data } });
      },
      onError: handleError,
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [subscribe, attemptCount]);

  // A result of the previous subscription would show one patient's data under another's name.
  return latest?.source === subscribe ? latest.result : { status: 'loading' };
}
