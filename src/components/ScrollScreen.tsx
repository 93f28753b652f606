import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, SPACING } from '../constants/layout';
import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';

interface ScrollScreenProps {
  header: ReactNode;
  /** The content of the bottom action bar. */
  footer?: ReactNode;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A screen of scrolling cards that keeps the focused field above the keyboard. */
export function ScrollScreen({
  header,
  footer,
  scrollViewRef,
  children,
}: ScrollScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = SPACING.md + (footer ? 0 : insets.bottom);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + SPACING.lg}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <ScreenFooter
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </ScreenFooter>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingTop: 2,
    paddingHorizontal: SPACING.md,
  },
});
