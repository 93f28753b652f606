import { useLayoutEffect, type ReactNode } from 'react';
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, RADII, SPACING } from '../constants/layout';
import { SheetPortal } from '../context/SheetContext';
import { createThemedStyles } from '../helpers/createThemedStyles';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

const ANIMATION_DURATION_MS = 220;

interface SheetPanelProps {
  title: string;
  /** An element before the title, such as an IconDisc. */
  leading?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet. Its children cannot use navigation hooks; pass callbacks. */
export function Sheet({
  isOpen,
  ...panelProps
}: SheetPanelProps & { isOpen: boolean }): ReactNode {
  // A layout effect runs before the portal mounts a field that has autoFocus.
  useLayoutEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  if (!isOpen) {
    return null;
  }
  return (
    <SheetPortal>
      <SheetPanel {...panelProps} />
    </SheetPortal>
  );
}

function SheetPanel({
  title,
  leading,
  onClose,
  children,
}: SheetPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useHardwareBack(onClose);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      // View ignores aria-modal, and a flattened view gets no escape gesture.
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={styles.scrim}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + SPACING.sm }]}
      >
        <Animated.View
          entering={SlideInDown.duration(ANIMATION_DURATION_MS)}
          style={styles.panel}
        >
          <Row style={styles.header}>
            {leading}
            <AppText isFlexible role="heading" variant="subheading">
              {title}
            </AppText>
            <IconButton
              variant="plain"
              icon="close"
              iconColor="textMuted"
              accessibilityLabel="Close"
              onPress={onClose}
            />
          </Row>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: Math.max(insets.bottom, SPACING.md) },
            ]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  content: { gap: CARD_GAP, paddingTop: 4, paddingHorizontal: SPACING.md },
}));
