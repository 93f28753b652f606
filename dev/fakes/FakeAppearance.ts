import { createStore } from 'zustand/vanilla';
import type {
  Appearance,
  ColorScheme,
  ColorSchemePreference,
} from '../../src/platform/appearance';
import type { Unsubscribe } from '../../src/platform/unsubscribe';

interface FakeAppearanceState {
  systemColorScheme: ColorScheme;
  preference: ColorSchemePreference;
}

function resolveColorScheme(state: FakeAppearanceState): ColorScheme {
  return state.preference === 'system'
    ? state.systemColorScheme
    : state.preference;
}

export class FakeAppearance implements Appearance {
  readonly store = createStore<FakeAppearanceState>(() => ({
    systemColorScheme: 'light',
    preference: 'system',
  }));

  getColorScheme = (): ColorScheme => resolveColorScheme(this.store.getState());

  subscribe = (listener: (colorScheme: ColorScheme) => void): Unsubscribe =>
    this.store.subscribe((state, previousState) => {
      const colorScheme = resolveColorScheme(state);
      if (colorScheme !== resolveColorScheme(previousState)) {
        listener(colorScheme);
      }
    });

  setPreference(preference: ColorSchemePreference): void {
    this.store.setState({ preference });
  }

  setSystemColorScheme(systemColorScheme: ColorScheme): void {
    this.store.setState({ systemColorScheme });
  }
}
