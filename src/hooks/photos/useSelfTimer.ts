import { useEffect, useRef, useState } from 'react';

export const SELF_TIMER_SECONDS = 10;
const TICK_INTERVAL_MS = 1000;

interface SelfTimer {
  /** Null while the timer is not running. */
  remainingSeconds: number | null;
  startTimer: () => void;
  cancelTimer: () => void;
}

/** Counts down and then calls onElapsed. It is cancelled when isEnabled becomes false. */
export function useSelfTimer(
  isEnabled: boolean,
  onElapsed: () => void,
): SelfTimer {
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);
  // A new onElapsed identity must not restart the current second.
  const onElapsedRef = useRef(onElapsed);
  useEffect(() => {
    onElapsedRef.current = onElapsed;
  });

  useEffect(() => {
    if (remainingSeconds === null || !isEnabled) {
      setRemainingSeconds(null);
      return undefined;
    }
    const timer = setTimeout(() => {
      if (remainingSeconds > 1) {
        setRemainingSeconds(remainingSeconds - 1);
      } else {
        setRemainingSeconds(null);
        onElapsedRef.current();
      }
    }, TICK_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [remainingSeconds, isEnabled]);

  return {
    remainingSeconds,
    startTimer: () => setRemainingSeconds(SELF_TIMER_SECONDS),
    cancelTimer: () => setRemainingSeconds(null),
  };
}
