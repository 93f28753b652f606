import { useColorScheme } from 'react-native';
import { type Colors, COLORS_BY_SCHEME } from '../../constants/colors';

/** Follows the app's theme, which `nativeAppearance` applies to the OS scheme. */
export function useNativeColors(): Colors {
  return COLORS_BY_SCHEME[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
