import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

// In points at a font scale of 1.
const MIN_TALL_SCREEN_HEIGHT = 740;

/** Returns whether artwork above a form would push its controls off screen. */
export function useIsShortScreen(): boolean {
  const { fontScale } = useWindowDimensions();
  return useSafeAreaFrame().height / fontScale < MIN_TALL_SCREEN_HEIGHT;
}
