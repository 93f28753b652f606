import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BlurViewProps } from '../../src/platform/blurView';

export function FakeBlurView({
  isBlurred,
  children,
}: BlurViewProps): ReactElement {
  return (
    <View style={[styles.container, isBlurred && styles.blurred]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  blurred: { filter: 'blur(24px)' },
});
