import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Buttons scale while pressed; full-width rows only fade. */
  feedback?: 'scale' | 'fade';
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  feedback = 'scale',
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  );
}

const styles = StyleSheet.create({
  scale: { opacity: 0.85, transform: [{ scale: 0.97 }] },
  fade: { opacity: 0.55 },
});
