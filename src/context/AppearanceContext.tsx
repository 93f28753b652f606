import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { StatusBar } from 'react-native';
import { logFailure } from '../helpers/logFailure';
import { useColorScheme } from '../hooks/useColorScheme';
import type { ColorSchemePreference } from '../platform/appearance';
import {
  readColorSchemePreference,
  saveColorSchemePreference,
} from '../storage/devicePreferences';
import { useServices } from './ServicesContext';
import { ThemeProvider } from './ThemeContext';
import { useRequiredContext } from './useRequiredContext';

interface AppearanceSetting {
  preference: ColorSchemePreference;
  /** Rejects, and changes nothing, when storage rejects the write. */
  savePreference: (preference: ColorSchemePreference) => Promise<void>;
}

const AppearanceContext = createContext<AppearanceSetting | null>(null);

/** Renders children only once the stored preference has been applied. */
export function AppearanceProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { appearance, keyValueStorage } = useServices();
  const [preference, setPreference] = useState<ColorSchemePreference | null>(
    null,
  );
  const scheme = useColorScheme(appearance);

  const applyPreference = useCallback(
    (nextPreference: ColorSchemePreference) => {
      appearance.setPreference(nextPreference);
      setPreference(nextPreference);
    },
    [appearance],
  );

  useEffect(() => {
    readColorSchemePreference(keyValueStorage).then(applyPreference, error => {
      logFailure('readColorSchemePreference', error);
      applyPreference('system');
    });
  }, [keyValueStorage, applyPreference]);

  async function savePreference(
    nextPreference: ColorSchemePreference,
  ): Promise<void> {
    await saveColorSchemePreference(keyValueStorage, nextPreference);
    applyPreference(nextPreference);
  }

  if (preference === null) {
    return null;
  }
  return (
    <AppearanceContext value={{ preference, savePreference }}>
      <ThemeProvider scheme={scheme}>
        <StatusBar
          barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
        />
        {children}
      </ThemeProvider>
    </AppearanceContext>
  );
}

export function useAppearanceSetting(): AppearanceSetting {
  return useRequiredContext(AppearanceContext, 'AppearanceProvider');
}
