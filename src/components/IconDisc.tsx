import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../constants/colors';
import { RADII } from '../constants/layout';
import { useTheme } from '../context/ThemeContext';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** A decorative icon beside text. Renders nothing with large text, which needs the width. */
export function IconDisc({
  icon,
  tone = 'primary',
  size = 38,
}: IconDiscProps): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  if (hasLargeText) {
    return null;
  }
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.53)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
