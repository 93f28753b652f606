import type { ReactNode } from 'react';
import { BadgeCelebration } from '../components/badges/BadgeCelebration';
import { useIsContentHidden } from '../context/LockContext';
import { useBadgeAwards } from '../hooks/badges/useBadgeAwards';
import { useIsAppActive } from '../hooks/useIsAppActive';

/** Awards badges on every screen, and draws their celebration above the navigator. */
export function BadgeAwardHost(): ReactNode {
  const isAppActive = useIsAppActive();
  const isContentHidden = useIsContentHidden();
  const isPaused = isContentHidden || !isAppActive;
  const { celebratedBadges, endCelebration } = useBadgeAwards({ isPaused });
  if (isPaused || celebratedBadges.length === 0) {
    return null;
  }
  return <BadgeCelebration badges={celebratedBadges} onEnd={endCelebration} />;
}
