import {
  calculateGoalProgress,
  formatWeekRange,
  GOALS,
  type Goal,
  type GoalKind,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { GoalOption } from '../../components/habits/GoalOption';
import { ListCard } from '../../components/ListCard';
import { ListSkeleton } from '../../components/ListSkeleton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionTitle } from '../../components/SectionTitle';
import { useCurrentFocus } from '../../hooks/habits/useCurrentFocus';
import { useWeekActivity } from '../../hooks/habits/useWeekActivity';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import type { RootScreenProps } from '../../navigation/routes';

export function ChooseFocusScreen({
  navigation,
}: RootScreenProps<'ChooseFocus'>): ReactNode {
  const { weekStart, thisWeek, chooseGoal } = useCurrentFocus();
  const { activity, isLoading } = useWeekActivity(weekStart, GOALS);
  const runSingleFlight = useSingleFlight();
  const progressList = GOALS.map(goal => calculateGoalProgress(goal, activity));

  function selectGoal(goal: Goal): Promise<void> {
    return runSingleFlight(async () => {
      if ((await chooseGoal(goal)) && navigation.isFocused()) {
        navigation.goBack();
      }
    });
  }

  function renderGoals(kind: GoalKind): ReactNode {
    if (isLoading) {
      return <ListSkeleton accessibilityLabel="Loading goals" rowCount={4} />;
    }
    return (
      <ListCard>
        {progressList
          .filter(progress => progress.kind === kind)
          .map(progress => (
            <GoalOption
              key={progress.goal.id}
              progress={progress}
              fibreTargetG={activity.fibreTargetG}
              isSelected={progress.goal.id === thisWeek?.goal.id}
              onSelect={() => selectGoal(progress.goal)}
            />
          ))}
      </ListCard>
    );
  }

  return (
    <ScrollScreen header={<ScreenHeader title="Choose focus" />}>
      <AppText color="textMuted">
        Pick one habit for {formatWeekRange(weekStart)}. You can switch at any
        time without losing your progress.
      </AppText>
      <SectionTitle title="Counted automatically" />
      {renderGoals('auto')}
      <SectionTitle title="Ticked off by you" />
      {renderGoals('manual')}
    </ScrollScreen>
  );
}
