import type { Unsubscribe } from './unsubscribe';

export type ColorScheme = 'light' | 'dark';
export type ColorSchemePreference = ColorScheme | 'system';

export interface Appearance {
  /** The scheme in effect: the preference, or the OS scheme for `system`. */
  getColorScheme(): ColorScheme;
  /** Also themes native UI (keyboard, pickers). It is not persisted. */
  setPreference(preference: ColorSchemePreference): void;
  /** Calls `listener` on each change, not with the current value. */
  subscribe(listener: (colorScheme: ColorScheme) => void): Unsubscribe;
}
