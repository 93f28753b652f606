import { useEffect, useEffectEvent, useState } from 'react';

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
  const handleElapsed = useEffectEvent(onElapsed);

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
        handleElapsed();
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
