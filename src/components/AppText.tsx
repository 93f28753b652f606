import { useContext, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorToken } from '../constants/colors';
import {
  FONT_FAMILIES,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '../constants/typography';
import { MaxFontScaleContext } from '../context/MaxFontScaleContext';
import { useTheme } from '../context/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Overrides the weight of variant. */
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Takes the free width of a Row and wraps inside it. */
  isFlexible?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isFlexible = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        styles[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_VARIANTS, flexible: { flex: 1 } });
