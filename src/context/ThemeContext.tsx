import { createContext, useContext, type ReactNode } from 'react';
import { COLORS_BY_SCHEME, type Colors } from '../constants/colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: COLORS_BY_SCHEME.light },
  dark: { scheme: 'dark', colors: COLORS_BY_SCHEME.dark },
};

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  scheme: Theme['scheme'];
  children: ReactNode;
}

export function ThemeProvider({
  scheme,
  children,
}: ThemeProviderProps): ReactNode {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
