import { useCallback, useSyncExternalStore } from 'react';
import type { Appearance, ColorScheme } from '../platform/appearance';

export function useColorScheme(appearance: Appearance): ColorScheme {
  const subscribe = useCallback(
    (onChange: () => void) => appearance.subscribe(onChange),
    [appearance],
  );
  return useSyncExternalStore(subscribe, () => appearance.getColorScheme());
}
