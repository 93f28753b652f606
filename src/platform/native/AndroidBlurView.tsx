import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { BlurViewProps } from '../blurView';
import { useNativeColors } from './useNativeColors';

// The blur filter uses RenderEffect, which Android 12 introduced.
const BLUR_FILTER_API_LEVEL = 31;

export function AndroidBlurView({
  isBlurred,
  children,
}: BlurViewProps): ReactElement {
  const colors = useNativeColors();
  const canBlur = Number(Platform.Version) >= BLUR_FILTER_API_LEVEL;

  return (
    <View style={styles.container}>
      {/* A flattened view would reparent its children when the filter is set. */}
      <View
        collapsable={false}
        style={[styles.container, isBlurred && canBlur && styles.blurred]}
      >
        {children}
      </View>
      {isBlurred && !canBlur && (
        <View
          testID="opaque-overlay"
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.background },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  blurred: { filter: [{ blur: 24 }] },
});
