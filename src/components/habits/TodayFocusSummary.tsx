import { useNavigation } from '@react-navigation/native';
import type { Goal } from '@sorrel/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { CardHeader } from '../CardHeader';
import { Column } from '../Column';
import { IconDisc } from '../IconDisc';
import { LinearProgress } from '../LinearProgress';
import { Touchable } from '../Touchable';
import { GOAL_ICONS } from './goalIcons';

interface TodayFocusSummaryProps {
  goal: Goal;
  dayProgress: string;
  fraction: number;
}

/** Memoized, because most saves leave the week's progress unchanged. */
export const TodayFocusSummary = memo(function TodayFocusSummary({
  goal,
  dayProgress,
  fraction,
}: TodayFocusSummaryProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      feedback="fade"
      aria-label={`This week's focus: ${goal.title}, ${dayProgress}`}
      onPress={() =>
        navigation.navigate('Tabs', {
          screen: 'HabitsTab',
          params: { screen: 'Habits', pop: true },
        })
      }
      style={styles.summary}
    >
      <IconDisc icon={GOAL_ICONS[goal.id]} />
      <Column isFlexible gap="xs">
        <CardHeader title={goal.title} caption={dayProgress} />
        <LinearProgress fraction={fraction} />
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 11,
  },
});
