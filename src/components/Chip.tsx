import type { ReactNode } from 'react';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/layout';
import { createThemedStyles } from '../helpers/createThemedStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} />}
      <AppText
        variant="label"
        color={isSelected ? 'onPrimarySurface' : 'text'}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primarySurface,
  },
  label: { flexShrink: 1, fontSize: 14 },
}));
