import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/**
 * Screens draw their own headers. No screen uses a modal presentation: the
 * lock overlay cannot cover a native modal.
 */
export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
};
