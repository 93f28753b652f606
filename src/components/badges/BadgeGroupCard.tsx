import { formatNumber, type BadgeProgress } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from '../../constants/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useToday } from '../../hooks/useToday';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { LinearProgress } from '../LinearProgress';
import { BadgeTile } from './BadgeTile';

const LARGE_TEXT_COLUMN_COUNT = 2;

interface BadgeGroupCardProps {
  title: string;
  badges: readonly BadgeProgress[];
  columnCount: number;
  /** Content below the badges. */
  children?: ReactNode;
}

function formatRemainingCount({ threshold, total }: BadgeProgress): string {
  return `${formatNumber(Math.max(threshold - total, 0))} more to your next badge`;
}

export function BadgeGroupCard({
  title,
  badges,
  columnCount,
  children,
}: BadgeGroupCardProps): ReactNode {
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const nextBadge = badges.find(badge => badge.isNext);
  return (
    <Card>
      <CardHeader
        title={title}
        caption={
          nextBadge ? formatRemainingCount(nextBadge) : 'You have them all'
        }
      />
      {nextBadge && nextBadge.total > 0 && (
        <LinearProgress fraction={nextBadge.total / nextBadge.threshold} />
      )}
      <View style={styles.grid}>
        {badges.map(badge => (
          <BadgeTile
            key={badge.id}
            badge={badge}
            today={today}
            columnCount={hasLargeText ? LARGE_TEXT_COLUMN_COUNT : columnCount}
          />
        ))}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: CARD_GAP,
  },
});
