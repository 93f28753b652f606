import { MEALS, sumEntries } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DailyTotalsCard } from '../../components/diary/DailyTotalsCard';
import { MealList } from '../../components/diary/MealList';
import {
  RAISED_BUTTON_CLEARANCE,
  RaisedAddButton,
} from '../../components/diary/RaisedAddButton';
import { TodayHeader } from '../../components/diary/TodayHeader';
import { WeekStrip } from '../../components/diary/WeekStrip';
import { TodayFocusCard } from '../../components/habits/TodayFocusCard';
import { DailyStepsRow } from '../../components/health/DailyStepsRow';
import { ListSkeleton } from '../../components/ListSkeleton';
import { TodayOrderCard } from '../../components/orders/TodayOrderCard';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Skeleton } from '../../components/Skeleton';
import { SyncStatusBanner } from '../../components/SyncStatusBanner';
import { RADII } from '../../constants/layout';
import { useSelectedDate } from '../../hooks/diary/useSelectedDate';
import { useFoodEntries } from '../../hooks/sync/useFoodEntries';
import { useIsFirstPullRunning } from '../../hooks/sync/useIsFirstPullRunning';
import { useProfile } from '../../hooks/sync/useProfile';
import { useToday } from '../../hooks/useToday';

export function TodayScreen(): ReactNode {
  const today = useToday();
  const isFirstPullRunning = useIsFirstPullRunning('foodEntries');
  const [date, selectDate] = useSelectedDate(today);
  const { profile } = useProfile();
  const { records: entries, isLoading } = useFoodEntries(date, date);
  const isAwaitingHistory = isFirstPullRunning && entries.length === 0;
  const dateSelection = { today, selectedDate: date, onSelectDate: selectDate };

  return (
    <>
      <ScrollScreen
        header={
          <TodayHeader displayName={profile.displayName} {...dateSelection} />
        }
      >
        <WeekStrip {...dateSelection} />
        <SyncStatusBanner />
        {isLoading || isAwaitingHistory ? (
          <>
            <Skeleton height={186} borderRadius={RADII.largeCard} />
            <ListSkeleton
              accessibilityLabel="Loading your diary"
              rowCount={MEALS.length}
            />
          </>
        ) : (
          <>
            <DailyTotalsCard
              date={date}
              today={today}
              totals={sumEntries(entries)}
              targets={profile.targets}
            >
              <DailyStepsRow date={date} />
            </DailyTotalsCard>
            {date === today && <TodayOrderCard />}
            {date === today && <TodayFocusCard />}
            <MealList date={date} today={today} entries={entries} />
          </>
        )}
        <View style={styles.clearance} />
      </ScrollScreen>
      <RaisedAddButton date={date} />
    </>
  );
}

const styles = StyleSheet.create({
  clearance: { height: RAISED_BUTTON_CLEARANCE },
});
