import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_TALL_SCREEN_HEIGHT = 740;

/** Returns whether artwork above a form would push its controls off screen. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < MIN_TALL_SCREEN_HEIGHT;
}
