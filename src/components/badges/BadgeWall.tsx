import { BADGE_DEFINITIONS, listBadgeProgress } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useBadgeTotals } from '../../hooks/badges/useBadgeTotals';
import { useIsFirstPullRunning } from '../../hooks/sync/useIsFirstPullRunning';
import { useRecords } from '../../hooks/sync/useRecords';
import { AppText } from '../AppText';
import { CardSkeleton } from '../CardSkeleton';
import { Row } from '../Row';
import { BadgeGroupCard } from './BadgeGroupCard';
import { StepBadgesFooter } from './StepBadgesFooter';

export function BadgeWall(): ReactNode {
  const isFirstPullRunning = useIsFirstPullRunning('badges');
  const { records: earnedBadges, isLoading } = useRecords('badges');
  const totals = useBadgeTotals(earnedBadges);
  if (isLoading || (isFirstPullRunning && earnedBadges.length === 0)) {
    return (
      <CardSkeleton
        accessibilityLabel="Loading your badges"
        contentHeight={190}
      />
    );
  }
  return (
    <>
      <Row canWrap justify="space-between" style={styles.header}>
        <AppText role="heading" variant="subheading">
          Badges
        </AppText>
        <AppText variant="caption" color="textMuted">
          {earnedBadges.length} of {BADGE_DEFINITIONS.length} · yours to keep
        </AppText>
      </Row>
      <BadgeGroupCard
        title="Meals logged"
        badges={listBadgeProgress('meals', totals, earnedBadges)}
        columnCount={3}
      />
      <BadgeGroupCard
        title="Steps"
        badges={listBadgeProgress('steps', totals, earnedBadges)}
        columnCount={4}
      >
        <StepBadgesFooter />
      </BadgeGroupCard>
    </>
  );
}

const styles = StyleSheet.create({ header: { marginTop: 4, rowGap: 0 } });
