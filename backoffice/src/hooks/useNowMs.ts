import { useForceUpdate, useInterval } from '@mantine/hooks';
import { useServices } from '../context/ServicesContext';

const DEFAULT_INTERVAL_MS = 30_000;

/** Returns the current time and renders the caller again every intervalMs. */
export function useNowMs(intervalMs: number = DEFAULT_INTERVAL_MS): number {
  const { clock } = useServices();
  useInterval(useForceUpdate(), intervalMs, { autoInvoke: true });
  return clock.getNowMs();
}
