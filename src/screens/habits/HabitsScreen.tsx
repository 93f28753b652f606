import { formatCount } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { BadgeWall } from '../../components/badges/BadgeWall';
import { FocusSection } from '../../components/habits/FocusSection';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SyncStatusBanner } from '../../components/SyncStatusBanner';
import { TabHeader } from '../../components/TabHeader';
import { useEarlierWeeks } from '../../hooks/habits/useEarlierWeeks';
import type { HabitsScreenProps } from '../../navigation/routes';

export function HabitsScreen({
  navigation,
}: HabitsScreenProps<'Habits'>): ReactNode {
  const earlierWeekCount = useEarlierWeeks().length;
  return (
    <ScrollScreen header={<TabHeader title="Habits" />}>
      <SyncStatusBanner />
      <FocusSection />
      {earlierWeekCount > 0 && (
        <ListCard>
          <ListRow
            icon="history"
            title="Earlier weeks"
            subtitle={`${formatCount(earlierWeekCount, 'week')} with a focus`}
            onPress={() => navigation.navigate('EarlierWeeks')}
          />
        </ListCard>
      )}
      <BadgeWall />
    </ScrollScreen>
  );
}
