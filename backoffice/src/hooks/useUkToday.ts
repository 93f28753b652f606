import { getUkDate } from '@sorrel/domain';
import { useNowMs } from './useNowMs';

export function useUkToday(): string {
  return getUkDate(useNowMs());
}
