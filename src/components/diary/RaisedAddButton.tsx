import { useNavigation } from '@react-navigation/native';
import { getDefaultMeal, getLocalHour, type MealSlot } from '@sorrel/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SHADOWS, SPACING } from '../../constants/layout';
import { MAX_FIXED_SHAPE_FONT_SCALE } from '../../constants/typography';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../helpers/createThemedStyles';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

/** The space that scrolling content needs after its last row. */
export const RAISED_BUTTON_CLEARANCE = 52;

export const RaisedAddButton = memo(function RaisedAddButton({
  date,
}: {
  date: string;
}): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { clock } = useServices();

  function getCurrentSlot(): MealSlot {
    return { date, meal: getDefaultMeal(getLocalHour(clock.getNowMs())) };
  }

  return (
    <View style={styles.button}>
      <ButtonSegment
        icon="plus"
        label="Add food"
        onPress={() => navigation.navigate('AddFood', getCurrentSlot())}
      />
      <View style={styles.separator} />
      <ButtonSegment
        icon="barcode-scan"
        label="Scan"
        onPress={() => navigation.navigate('Scan', getCurrentSlot())}
      />
    </View>
  );
});

interface ButtonSegmentProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function ButtonSegment({
  icon,
  label,
  onPress,
}: ButtonSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      feedback="fade"
      aria-label={label}
      onPress={onPress}
      style={styles.segment}
    >
      <Icon name={icon} color="onPrimary" />
      <AppText
        weight="bold"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_FIXED_SHAPE_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    bottom: SPACING.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.raised,
  },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
  },
  separator: {
    width: 1,
    height: 24,
    opacity: 0.35,
    backgroundColor: colors.onPrimary,
  },
}));
