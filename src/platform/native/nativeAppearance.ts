import { Appearance as NativeAppearance } from 'react-native';
import type { Appearance, ColorScheme } from '../appearance';

function getColorScheme(): ColorScheme {
  return NativeAppearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

export const nativeAppearance: Appearance = {
  getColorScheme,

  setPreference(preference) {
    NativeAppearance.setColorScheme(
      preference === 'system' ? 'unspecified' : preference,
    );
  },

  subscribe(listener) {
    const subscription = NativeAppearance.addChangeListener(() => {
      listener(getColorScheme());
    });
    return () => subscription.remove();
  },
};
