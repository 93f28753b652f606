import type { ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SHADOWS, SPACING } from '../constants/layout';
import { createThemedStyles } from '../helpers/createThemedStyles';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { TextColumn } from './TextColumn';
import { TextLink, type LabeledAction } from './TextLink';

// Clears the tab bar and the raised add button.
const BOTTOM_OFFSET = 136;
// Clears a ScreenFooter that is attached to the keyboard.
const KEYBOARD_OFFSET = 88;

export interface ToastProps {
  message: string;
  isError?: boolean;
  action?: LabeledAction;
}

export function Toast({
  message,
  isError = false,
  action,
}: ToastProps): ReactNode {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  useAnnouncement(message);
  return (
    <KeyboardStickyView
      offset={{ opened: bottom - KEYBOARD_OFFSET }}
      style={[styles.container, { bottom }, !action && styles.nonInteractive]}
    >
      <Animated.View
        role={isError ? 'alert' : 'status'}
        entering={FadeInDown.duration(180)}
        style={styles.toast}
      >
        <Icon
          name={isError ? 'alert-circle-outline' : 'check-circle'}
          size={20}
          color={isError ? 'carbs' : 'inversePrimary'}
        />
        <Row canWrap style={styles.content}>
          <TextColumn minWidth={100}>
            <AppText color="onInverseSurface">{message}</AppText>
          </TextColumn>
          {action && <TextLink {...action} color="inversePrimary" />}
        </Row>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { position: 'absolute', left: SPACING.md, right: SPACING.md },
  nonInteractive: { pointerEvents: 'none' },
  content: { flex: 1 },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 14,
    borderRadius: RADII.button,
    backgroundColor: colors.inverseTrack,
    boxShadow: SHADOWS.raised,
  },
}));
