import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../helpers/createThemedStyles';

/** The root view of a screen: the background and the top safe-area inset. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
