import { useEffect, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SHADOWS, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Column';
import { GradientFill } from '../GradientFill';
import { LeafLogo } from '../LeafLogo';
import { UnlockActions } from './UnlockActions';

interface LockOverlayProps {
  /** When false, the overlay only hides the content. */
  isLocked: boolean;
  /** Hides even the blurred content, for the app switcher. */
  isOpaque: boolean;
}

export function LockOverlay({
  isLocked,
  isOpaque,
}: LockOverlayProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Back leaves the app; it must not navigate the screens under the overlay.
  useHardwareBack(BackHandler.exitApp);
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
          !isOpaque && styles.translucent,
        ]}
      />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {isLocked ? (
          <Card style={styles.card}>
            <LogoHeading title="Sorrel is locked" />
            <UnlockActions />
          </Card>
        ) : (
          <LogoHeading title="Sorrel" />
        )}
      </ScrollView>
    </View>
  );
}

function LogoHeading({ title }: { title: string }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="md" align="center">
      <View style={styles.logo}>
        <GradientFill />
        <LeafLogo size={48} />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { backgroundColor: colors.background },
  translucent: { backgroundColor: colors.primarySurface, opacity: 0.55 },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
  card: {
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.sheet,
    boxShadow: SHADOWS.raised,
  },
  logo: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.largeCard,
    overflow: 'hidden',
    backgroundColor: colors.brandEnd,
  },
}));
