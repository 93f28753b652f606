import { formatMonthWithYear, type MonthlyRecap } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { CardSkeleton } from '../../components/CardSkeleton';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LoggedDaysCard } from '../../components/recaps/LoggedDaysCard';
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
  const earlierRecap = recaps.find(candidate => candidate.month < month);
  const laterRecap = recaps.filter(candidate => candidate.month > month).at(-1);

  function showRecap(target: MonthlyRecap | undefined): void {
    navigation.setParams({ month: target?.month ?? month });
  }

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
        <EmptyState
          illustration="calendar"
          title="Nothing logged this month"
          message="A recap appears once a month has a meal, a weigh-in or steps."
          action={{ label: 'Back to Progress', onPress: navigation.popToTop }}
        />
      );
    }
    return (
      <>
        <LoggedDaysCard recap={recap} />
        <RecapStatisticsGrid recap={recap} />
      </>
    );
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader title={formatMonthWithYear(month)}>
          <IconButton
            variant="tonal"
            icon="arrow-left"
            accessibilityLabel="Earlier recap"
            isDisabled={!earlierRecap}
            onPress={() => showRecap(earlierRecap)}
          />
          <IconButton
            variant="tonal"
            icon="arrow-right"
            accessibilityLabel="Later recap"
            isDisabled={!laterRecap}
            onPress={() => showRecap(laterRecap)}
          />
        </ScreenHeader>
      }
    >
      {renderContent()}
    </ScrollScreen>
  );
}
