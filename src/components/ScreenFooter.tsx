import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, SPACING } from '../constants/layout';
import { createThemedStyles } from '../helpers/createThemedStyles';

/** The bottom action bar of a screen without tabs. It stays above the keyboard. */
export function ScreenFooter({
  children,
  onLayout,
}: Pick<ViewProps, 'children' | 'onLayout'>): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, CARD_GAP);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - CARD_GAP }}>
      <View onLayout={onLayout} style={[styles.footer, { paddingBottom }]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    gap: SPACING.sm,
    paddingTop: CARD_GAP,
    paddingHorizontal: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
