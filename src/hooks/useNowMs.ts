import { MINUTE_MS } from '@sorrel/domain';
import { useClockValue } from './useClockValue';

/**
 * Returns the start of the current minute, for rendering. A record's timestamp
 * comes from `clock.getNowMs()` instead.
 */
export function useNowMs(): number {
  return useClockValue(nowMs => Math.floor(nowMs / MINUTE_MS) * MINUTE_MS);
}
