import { formatShortWeekday, formatWeekday } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** The variant of the Card that holds the day. */
export type GoalDayVariant = 'brand' | 'surface';

type DayColors = Record<'label' | 'fill' | 'check' | 'track', ColorToken>;

const DAY_COLORS: Record<GoalDayVariant, DayColors> = {
  brand: {
    label: 'onBrandMuted',
    fill: 'onBrand',
    check: 'brandStart',
    track: 'onBrandOverlay',
  },
  surface: {
    label: 'textMuted',
    fill: 'primary',
    check: 'onPrimary',
    track: 'track',
  },
};

interface GoalDayProps {
  date: string;
  today: string;
  isCompleted: boolean;
  variant: GoalDayVariant;
  /** Takes a quarter of the row instead of a seventh. */
  isWide: boolean;
  /** Null when the day cannot be ticked. */
  onToggle: (() => void) | null;
}

function getStatusLabel(isCompleted: boolean, isFuture: boolean): string {
  if (isCompleted) {
    return 'done';
  }
  return isFuture ? 'still to come' : 'not counted';
}

export function GoalDay({
  date,
  today,
  isCompleted,
  variant,
  isWide,
  onToggle,
}: GoalDayProps): ReactNode {
  const { colors } = useTheme();
  const { label, fill, check, track } = DAY_COLORS[variant];
  const weekday = formatWeekday(date);
  const isToday = date === today;
  const isFuture = date > today;
  const dayStyle = [styles.day, isWide ? styles.wide : styles.narrow];
  const content = (
    <>
      <AppText
        variant="caption"
        weight={isToday ? 'bold' : 'regular'}
        color={isToday ? fill : label}
      >
        {isWide ? formatShortWeekday(date) : weekday.charAt(0)}
      </AppText>
      <View
        style={[
          styles.disc,
          isFuture && [styles.outlined, { borderColor: colors[track] }],
          !isFuture && { backgroundColor: colors[track] },
          isToday && [styles.outlined, { borderColor: colors[fill] }],
          isCompleted && { backgroundColor: colors[fill] },
        ]}
      >
        {isCompleted && <Icon name="check" size={20} color={check} />}
        {!isCompleted && onToggle && (
          <Icon name="plus" size={18} color={label} />
        )}
      </View>
      <View
        style={[styles.marker, isToday && { backgroundColor: colors[fill] }]}
      />
    </>
  );
  if (onToggle === null) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${weekday}, ${getStatusLabel(isCompleted, isFuture)}`}
        style={dayStyle}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={weekday}
      aria-checked={isCompleted}
      onPress={() => onToggle()}
      style={dayStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', gap: 4 },
  narrow: { flex: 1 },
  wide: { width: '25%' },
  disc: {
    width: 36,
    maxWidth: '88%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  outlined: { borderWidth: 1.5 },
  marker: {
    position: 'absolute',
    bottom: -7,
    width: 4,
    height: 4,
    borderRadius: RADII.pill,
  },
});
