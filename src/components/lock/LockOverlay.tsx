import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { AppText } from '../AppText';
import { GradientFill } from '../GradientFill';
import { LeafLogo } from '../LeafLogo';
import { UnlockActions } from './UnlockActions';

function ignoreBackPress(): void {}

/** Without isLocked it only hides the content, as in the app switcher. */
export function LockOverlay({ isLocked }: { isLocked: boolean }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useHardwareBack(ignoreBackPress);
  useEffect(() => Keyboard.dismiss(), [isLocked]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label="App lock"
      style={[
        StyleSheet.absoluteFill,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.backdrop,
          isLocked && styles.translucent,
        ]}
      />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.brand}>
          <View style={styles.logo}>
            <GradientFill />
            <LeafLogo size={56} />
          </View>
          <AppText role="heading" variant="title" align="center">
            {isLocked ? 'Sorrel is locked' : 'Sorrel'}
          </AppText>
        </View>
        {isLocked && <UnlockActions />}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { backgroundColor: colors.background },
  translucent: { opacity: 0.72 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.md },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  logo: {
    width: 92,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sheet,
    overflow: 'hidden',
    backgroundColor: colors.brandEnd,
  },
}));
