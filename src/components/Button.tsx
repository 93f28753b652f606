import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { ColorToken } from '../constants/colors';
import {
  BUTTON_HEIGHT,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
} from '../constants/layout';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** "inverse" is the primary button of a dark card. */
type ButtonVariant =
  'primary' | 'secondary' | 'text' | 'danger' | 'dangerSecondary' | 'inverse';

interface ButtonColors {
  background?: ColorToken;
  foreground: ColorToken;
}

const ENABLED_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primarySurface', foreground: 'onPrimarySurface' },
  text: { foreground: 'primary' },
  danger: { background: 'danger', foreground: 'onDanger' },
  dangerSecondary: { background: 'dangerSurface', foreground: 'danger' },
  inverse: { background: 'inversePrimary', foreground: 'onInversePrimary' },
};

function getDisabledColors(variant: ButtonVariant): ButtonColors {
  if (variant === 'text') {
    return { foreground: 'textMuted' };
  }
  if (variant === 'inverse') {
    return { background: 'inverseTrack', foreground: 'onInverseSurfaceMuted' };
  }
  return { background: 'track', foreground: 'textMuted' };
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = isDisabled
    ? getDisabledColors(variant)
    : ENABLED_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
      <AppText
        weight="bold"
        color={foreground}
        align="center"
        style={[styles.label, size === 'regular' && styles.regularLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  regular: { minHeight: BUTTON_HEIGHT },
  small: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
  regularLabel: { fontSize: 16, lineHeight: 22 },
});
