import type { ReactNode } from 'react';
import type { ColorToken } from '../constants/colors';
import { MIN_TOUCH_SIZE, RADII } from '../constants/layout';
import { createThemedStyles } from '../helpers/createThemedStyles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** "overlay" is for a camera view, a photo or the brand gradient. */
type IconButtonVariant = 'square' | 'tonal' | 'filled' | 'plain' | 'overlay';

const ICON_COLORS: Record<IconButtonVariant, ColorToken> = {
  square: 'primary',
  tonal: 'onPrimarySurface',
  filled: 'onPrimary',
  plain: 'primary',
  overlay: 'onBrand',
};

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  iconColor?: ColorToken;
  iconSize?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'square',
  iconColor = ICON_COLORS[variant],
  iconSize,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={iconSize} color={iconColor} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  square: {
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tonal: { backgroundColor: colors.primarySurface },
  filled: { backgroundColor: colors.primary },
  plain: { backgroundColor: 'transparent' },
  overlay: { backgroundColor: colors.onBrandOverlay },
  disabled: { opacity: 0.4 },
}));
