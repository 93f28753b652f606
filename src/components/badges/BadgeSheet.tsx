import {
  formatBadgeTitle,
  formatLongDate,
  formatNumber,
  getLocalDate,
  type BadgeProgress,
  type BadgeType,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { LinearProgress } from '../LinearProgress';
import { Sheet } from '../Sheet';
import { BadgeArtwork } from './BadgeArtwork';

const COUNTING_EXPLANATIONS: Record<BadgeType, string> = {
  meals: 'Breakfast, lunch, dinner and snacks each count once a day.',
  steps:
    'Your steps add up on this phone. Only the badge is saved to your account.',
};

interface BadgeSheetProps {
  badge: BadgeProgress;
  today: string;
  onClose: () => void;
}

export function BadgeSheet({
  badge,
  today,
  onClose,
}: BadgeSheetProps): ReactNode {
  const { earnedAt, total, threshold } = badge;
  return (
    <Sheet isOpen title={formatBadgeTitle(badge)} onClose={onClose}>
      <Column gap="md" align="center">
        <BadgeArtwork badge={badge} isEarned={earnedAt !== null} width={120} />
        <AppText variant="subheading" align="center">
          {earnedAt === null
            ? `${formatNumber(total)} of ${formatNumber(threshold)} so far`
            : `Earned ${formatLongDate(getLocalDate(earnedAt), today)}`}
        </AppText>
      </Column>
      {earnedAt === null && <LinearProgress fraction={total / threshold} />}
      <AppText color="textMuted" align="center">
        {COUNTING_EXPLANATIONS[badge.type]} Once earned, it's yours to keep.
      </AppText>
    </Sheet>
  );
}
