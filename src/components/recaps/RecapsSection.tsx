import { addMonthsToMonth, formatCount, getMonth } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useMonthlyRecaps } from '../../hooks/recaps/useMonthlyRecaps';
import { useToday } from '../../hooks/useToday';
import { CardSkeleton } from '../CardSkeleton';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { RecapCard } from './RecapCard';

interface RecapsSectionProps {
  onOpenRecap: (month: string) => void;
  onOpenAll: () => void;
}

/** Last month's recap, the latest other recap, and a link to the rest. */
export function RecapsSection({
  onOpenRecap,
  onOpenAll,
}: RecapsSectionProps): ReactNode {
  const { recaps, isLoading } = useMonthlyRecaps();
  const lastMonth = addMonthsToMonth(getMonth(useToday()), -1);
  const shownRecaps = [
    recaps.find(recap => recap.month === lastMonth),
    recaps.find(recap => recap.month !== lastMonth),
  ].filter(recap => recap !== undefined);

  if (isLoading) {
    return (
      <CardSkeleton
        accessibilityLabel="Loading your recaps"
        contentHeight={46}
      />
    );
  }
  if (recaps.length === 0) {
    return (
      <ListCard>
        <ListRow
          icon="calendar-month-outline"
          title="Monthly recaps"
          subtitle="Log a meal or a weigh-in and your first recap will appear here."
        />
      </ListCard>
    );
  }
  return (
    <>
      {shownRecaps.map(recap => (
        <RecapCard
          key={recap.month}
          recap={recap}
          isFeatured={recap.month === lastMonth}
          onPress={() => onOpenRecap(recap.month)}
        />
      ))}
      {recaps.length > shownRecaps.length && (
        <ListCard>
          <ListRow
            icon="calendar-month-outline"
            title="All recaps"
            subtitle={formatCount(recaps.length, 'month')}
            accessibilityLabel="All recaps"
            onPress={onOpenAll}
          />
        </ListCard>
      )}
    </>
  );
}
