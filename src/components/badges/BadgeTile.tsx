import {
  formatBadgeStatus,
  formatBadgeTitle,
  type BadgeProgress,
} from '@sorrel/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { BadgeArtwork } from './BadgeArtwork';
import { BadgeSheet } from './BadgeSheet';

interface BadgeTileProps {
  badge: BadgeProgress;
  today: string;
  columnCount: number;
}

export function BadgeTile({
  badge,
  today,
  columnCount,
}: BadgeTileProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isEarned = badge.earnedAt !== null;
  const status = formatBadgeStatus(badge, today);
  const spokenStatus = isEarned
    ? `earned ${status}`
    : `not earned yet, ${status}`;
  return (
    <>
      <Touchable
        aria-label={`${formatBadgeTitle(badge)} badge, ${spokenStatus}`}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.tile, { width: `${Math.floor(100 / columnCount)}%` }]}
      >
        <BadgeArtwork badge={badge} isEarned={isEarned} width={58} />
        <AppText
          variant="caption"
          align="center"
          weight={badge.isNext ? 'semibold' : 'regular'}
          color={badge.isNext ? 'text' : 'textMuted'}
        >
          {status}
        </AppText>
      </Touchable>
      {isSheetOpen && (
        <BadgeSheet
          badge={badge}
          today={today}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: SPACING.xs, paddingHorizontal: 2 },
});
