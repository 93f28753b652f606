import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BUTTON_HEIGHT,
  CARD_GAP,
  RADII,
  SPACING,
} from '../../constants/layout';
import { MAX_HEADER_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { useIsShortScreen } from '../../hooks/account/useIsShortScreen';
import { AppText } from '../AppText';
import { GradientFill } from '../GradientFill';
import { LeafLogo } from '../LeafLogo';

/** The brand hero above a panel that holds `children`. */
export function SignInLayout({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isCompact = useIsShortScreen();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.backdrop}>
        <GradientFill />
        <View style={[styles.watermark, isCompact && styles.compactWatermark]}>
          <LeafLogo size={isCompact ? 150 : 320} veinColor="brandEnd" />
        </View>
      </View>
      <KeyboardAwareScrollView
        bottomOffset={BUTTON_HEIGHT + 2 * SPACING.lg}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={[styles.hero, isCompact && styles.compactHero]}>
          <LeafLogo size={isCompact ? 40 : 60} />
          <AppText
            variant="display"
            color="onBrand"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            Sorrel
          </AppText>
          {!isCompact && (
            <AppText variant="subheading" weight="regular" color="onBrand">
              {'Your meals, habits and orders,\nall in one place.'}
            </AppText>
          )}
        </View>
        <View
          style={[styles.panel, { paddingBottom: insets.bottom + SPACING.md }]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '60%',
    overflow: 'hidden',
    backgroundColor: colors.brandEnd,
  },
  watermark: {
    position: 'absolute',
    top: 36,
    right: -70,
    opacity: 0.1,
    transform: [{ rotate: '18deg' }],
  },
  compactWatermark: { top: 8, right: -24 },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    padding: SPACING.lg,
  },
  compactHero: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingVertical: SPACING.sm,
  },
  panel: {
    gap: CARD_GAP,
    padding: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
}));
