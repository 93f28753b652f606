import { StyleSheet } from 'react-native';
import { COLORS_BY_SCHEME, type Colors } from '../constants/colors';
import { useTheme } from '../context/ThemeContext';

/** Builds one style sheet per color scheme and returns a hook that selects one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.light)),
    dark: StyleSheet.create(buildStyles(COLORS_BY_SCHEME.dark)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}
