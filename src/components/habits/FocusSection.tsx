import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCurrentFocus } from '../../hooks/habits/useCurrentFocus';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { FocusCard } from './FocusCard';
import { FocusCardSkeleton } from './FocusCardSkeleton';
import { NewWeekCard } from './NewWeekCard';

export function FocusSection(): ReactNode {
  const navigation = useNavigation();
  const { thisWeek, lastWeek, isLoading, chooseGoal } = useCurrentFocus();
  if (isLoading) {
    return <FocusCardSkeleton />;
  }
  if (thisWeek) {
    return <FocusCard {...thisWeek} />;
  }
  if (lastWeek) {
    return (
      <NewWeekCard
        lastWeek={lastWeek}
        onKeep={() => chooseGoal(lastWeek.goal)}
      />
    );
  }
  return (
    <Card>
      <EmptyState
        illustration="sprout"
        title="One small habit a week"
        message="Pick something to focus on, and watch the days add up."
        action={{
          label: 'Choose focus',
          onPress: () => navigation.navigate('ChooseFocus'),
        }}
      />
    </Card>
  );
}
