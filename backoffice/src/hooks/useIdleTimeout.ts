import { MINUTE_MS } from '@sorrel/domain';
import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import {
  readLastActivityMs,
  writeLastActivityMs,
} from '../helpers/lastActivity';

const IDLE_TIMEOUT_MS = 15 * MINUTE_MS;
const WARNING_DURATION_MS = MINUTE_MS;
const CHECK_INTERVAL_MS = 1000;
const ACTIVITY_EVENTS = ['keydown', 'pointerdown', 'pointermove', 'wheel'];

interface IdleTimeout {
  /** Null until the warning period starts. */
  remainingSeconds: number | null;
  resetTimeout: () => void;
}

/** Ends an idle session. It compares clock times, because timers stop while the computer sleeps. */
export function useIdleTimeout(): IdleTimeout {
  const { clock } = useServices();
  const { endSession } = useSession();
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);

  useEffect(() => {
    function getRemainingMs(): number {
      const nowMs = clock.getNowMs();
      return (readLastActivityMs() ?? nowMs) + IDLE_TIMEOUT_MS - nowMs;
    }
    function recordActivity(): void {
      if (getRemainingMs() > WARNING_DURATION_MS) {
        writeLastActivityMs(clock.getNowMs());
      }
    }
    function checkTimeout(): void {
      const remainingMs = getRemainingMs();
      if (remainingMs <= 0) {
        endSession('idle');
      } else if (remainingMs <= WARNING_DURATION_MS) {
        setRemainingSeconds(Math.ceil(remainingMs / 1000));
      }
    }

    if (readLastActivityMs() === null) {
      recordActivity();
    }
    checkTimeout();
    const intervalId = setInterval(checkTimeout, CHECK_INTERVAL_MS);
    const listeners = new AbortController();
    for (const eventName of ACTIVITY_EVENTS) {
      window.addEventListener(eventName, recordActivity, {
        passive: true,
        signal: listeners.signal,
      });
    }
    return () => {
      clearInterval(intervalId);
      listeners.abort();
    };
  }, [clock, endSession]);

  function resetTimeout(): void {
    writeLastActivityMs(clock.getNowMs());
    setRemainingSeconds(null);
  }

  return { remainingSeconds, resetTimeout };
}
