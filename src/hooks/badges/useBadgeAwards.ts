import { listAwardableBadges, type BadgeDefinition } from '@sorrel/domain';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { logFailure } from '../../helpers/logFailure';
import { useRecords } from '../sync/useRecords';
import { useRecordStore } from '../sync/useRecordStore';
import { useIsOnline } from '../useIsOnline';
import { useBadgeTotals } from './useBadgeTotals';

interface BadgeAwards {
  celebratedBadges: readonly BadgeDefinition[];
  endCelebration: () => void;
}

/**
 * Saves each badge that the totals reach. While isPaused nothing is awarded,
 * so a celebration that could not be seen survives a restart without being stored.
 */
export function useBadgeAwards({
  isPaused,
}: {
  isPaused: boolean;
}): BadgeAwards {
  const { clock, haptics } = useServices();
  const store = useRecordStore();
  const isOnline = useIsOnline();
  const { records: earnedBadges, isLoading, hasPulled } = useRecords('badges');
  const totals = useBadgeTotals(earnedBadges);
  const [celebratedBadges, setCelebratedBadges] = useState<BadgeDefinition[]>(
    [],
  );
  const canAward = !isPaused && !isLoading && (hasPulled || !isOnline);

  useEffect(() => {
    async function awardBadges(badges: BadgeDefinition[]): Promise<void> {
      const earnedAt = clock.getNowMs();
      const createdRecords = await store.createRecords(
        'badges',
        badges.map(({ id }) => ({ id, earnedAt })),
      );
      const newBadges = badges.filter(({ id }) =>
        createdRecords.some(record => record.id === id),
      );
      // Before the first pull, the account may already have these badges.
      if (hasPulled && newBadges.length > 0) {
        haptics.playEffect('success');
        setCelebratedBadges(current => [...current, ...newBadges]);
      }
    }

    const awardableBadges = listAwardableBadges(totals, earnedBadges);
    if (canAward && awardableBadges.length > 0) {
      // A failed write is repeated when a total changes, and on foreground.
      awardBadges(awardableBadges).catch((error: unknown) =>
        logFailure('awardBadges', error),
      );
    }
  }, [canAward, totals, earnedBadges, hasPulled, store, clock, haptics]);

  const endCelebration = useCallback(() => setCelebratedBadges([]), []);
  return { celebratedBadges, endCelebration };
}
