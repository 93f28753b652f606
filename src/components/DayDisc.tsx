import { getDayOfMonth } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../constants/colors';
import { MAX_FIXED_SHAPE_FONT_SCALE } from '../constants/typography';
import { createThemedStyles } from '../helpers/createThemedStyles';
import { AppText } from './AppText';

const DISC_SIZE = 36;

interface DayDiscProps {
  date: string;
  isLogged: boolean;
  isSelected: boolean;
  isToday: boolean;
}

function getTextColor({ isLogged, isSelected }: DayDiscProps): ColorToken {
  if (isSelected) {
    return 'onPrimary';
  }
  return isLogged ? 'onPrimarySurface' : 'textMuted';
}

/** A day number of the week strip or the calendar. A logged day is filled. */
export function DayDisc(props: DayDiscProps): ReactNode {
  const { date, isLogged, isSelected, isToday } = props;
  const styles = useStyles();
  return (
    <View
      collapsable={false}
      style={[
        styles.disc,
        isLogged && styles.logged,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <AppText
        weight={isLogged || isSelected ? 'bold' : 'regular'}
        color={getTextColor(props)}
        maxFontSizeMultiplier={MAX_FIXED_SHAPE_FONT_SCALE}
      >
        {getDayOfMonth(date)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  disc: {
    width: DISC_SIZE,
    maxWidth: '94%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC_SIZE / 2,
  },
  logged: { backgroundColor: colors.primarySurface },
  today: { borderWidth: 1.5, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
}));
