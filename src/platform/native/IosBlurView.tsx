import { BlurView } from '@sbaiahmed1/react-native-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BlurViewProps } from '../blurView';
import { useNativeColors } from './useNativeColors';

export function IosBlurView({
  isBlurred,
  children,
}: BlurViewProps): ReactElement {
  const colors = useNativeColors();
  return (
    <View style={styles.container}>
      {children}
      {isBlurred && (
        <BlurView
          style={StyleSheet.absoluteFill}
          blurType="regular"
          blurAmount={100}
          reducedTransparencyFallbackColor={colors.background}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
