import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_GAP, RADII, SPACING } from '../../constants/layout';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface RadioOptionProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  accessibilityLabel?: string;
  /** A separate control at the right. */
  trailing?: ReactNode;
  /** Content below the label. */
  children?: ReactNode;
}

export function RadioOption({
  label,
  isSelected,
  onSelect,
  accessibilityLabel = label,
  trailing,
  children,
}: RadioOptionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.option, isSelected && styles.selected]}>
      <Touchable
        role="radio"
        feedback="fade"
        aria-checked={isSelected}
        aria-label={accessibilityLabel}
        onPress={onSelect}
        style={styles.radio}
      >
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'inputBorder'}
        />
        <Column isFlexible align="flex-start">
          <AppText variant="label">{label}</AppText>
          {children}
        </Column>
      </Touchable>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.neutralSurface,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primarySurface,
  },
  radio: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: CARD_GAP,
  },
  trailing: { paddingRight: SPACING.xs },
}));
