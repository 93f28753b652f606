import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { CardSkeleton } from '../../components/CardSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { LoggedDaysCard } from '../../components/recaps/LoggedDaysCard';
import { RecapBadgesCard } from '../../components/recaps/RecapBadgesCard';
import { RecapMonthSelector } from '../../components/recaps/RecapMonthSelector';
import { RecapStatisticsGrid } from '../../components/recaps/RecapStatisticsGrid';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useMonthlyRecaps } from '../../hooks/recaps/useMonthlyRecaps';
import type { ProgressScreenProps } from '../../navigation/routes';

export function RecapScreen({
  navigation,
  route,
}: ProgressScreenProps<'Recap'>): ReactNode {
  const { month } = route.params;
  const { recaps, isLoading } = useMonthlyRecaps();
  const recap = recaps.find(candidate => candidate.month === month);

  function renderContent(): ReactNode {
    if (isLoading) {
      return (
        <CardSkeleton
          accessibilityLabel="Loading your recap"
          contentHeight={260}
        />
      );
    }
    if (recap === undefined) {
      return (
        <Card>
          <EmptyState
            illustration="calendar"
            title="Nothing logged this month"
            message="A recap appears once a month has a meal, a weigh-in or steps."
            action={{ label: 'Back to Progress', onPress: navigation.popToTop }}
          />
        </Card>
      );
    }
    return (
      <>
        {recap.entryCount > 0 && <LoggedDaysCard recap={recap} />}
        <RecapStatisticsGrid recap={recap} />
        {recap.badges.length > 0 && <RecapBadgesCard badges={recap.badges} />}
      </>
    );
  }

  return (
    <ScrollScreen header={<ScreenHeader title="Monthly recap" />}>
      <RecapMonthSelector
        month={month}
        months={recaps.map(candidate => candidate.month)}
        onSelect={nextMonth => navigation.setParams({ month: nextMonth })}
      />
      {renderContent()}
    </ScrollScreen>
  );
}
