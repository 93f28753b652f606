import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/layout';
import { createThemedStyles } from '../helpers/createThemedStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly SegmentOption<Value>[];
  /** null selects no option. */
  value: Value | null;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="caption"
                weight="semibold"
                align="center"
                color={isSelected ? 'onPrimary' : 'onPrimarySurface'}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 4,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.primarySurface,
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 4,
  },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.primarySurface,
  },
  selectedPill: { backgroundColor: colors.primary },
}));
