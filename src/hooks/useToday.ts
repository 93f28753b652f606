import { getLocalDate } from '@sorrel/domain';
import { useClockValue } from './useClockValue';

/** Returns the device's date as YYYY-MM-DD. It follows midnight and resume. */
export function useToday(): string {
  return useClockValue(getLocalDate);
}
