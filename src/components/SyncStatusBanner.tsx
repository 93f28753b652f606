import { formatCount } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useCorruptMutationNotice } from '../hooks/sync/useCorruptMutationNotice';
import { useSyncStatus } from '../hooks/sync/useSyncStatus';
import { useIsOnline } from '../hooks/useIsOnline';
import { Banner } from './Banner';
import { OfflineBanner } from './OfflineBanner';

function getOfflineMessage(
  pendingCount: number,
  isAwaitingFirstPull: boolean,
): string {
  if (pendingCount > 0) {
    return `${formatCount(pendingCount, 'change')} will sync later.`;
  }
  return isAwaitingFirstPull
    ? "Your history will appear when you're back online."
    : 'You can carry on. Everything will sync later.';
}

/** Renders nothing while the phone is online and syncing normally. */
export function SyncStatusBanner(): ReactNode {
  const isOnline = useIsOnline();
  const {
    pendingCount,
    refusedCount,
    isAwaitingFirstPull,
    hasPullFailed,
    retrySync,
  } = useSyncStatus();
  const corruptionNotice = useCorruptMutationNotice();
  if (corruptionNotice.isVisible) {
    return (
      <Banner
        tone="warning"
        title="A recent change couldn't be read"
        message="Check your latest entries, and add anything that's missing."
        action={{ label: 'Dismiss', onPress: corruptionNotice.dismissNotice }}
      />
    );
  }
  if (!isOnline) {
    return (
      <OfflineBanner
        message={getOfflineMessage(pendingCount, isAwaitingFirstPull)}
      />
    );
  }
  if (refusedCount > 0) {
    return (
      <Banner
        tone="warning"
        icon="cloud-alert-outline"
        title={`We couldn't sync ${formatCount(refusedCount, 'change')}`}
        message="Nothing is lost, and we'll keep trying."
        action={{ label: 'Try again', onPress: retrySync }}
      />
    );
  }
  if (isAwaitingFirstPull && hasPullFailed) {
    return (
      <Banner
        tone="warning"
        icon="cloud-alert-outline"
        title="Your history didn't load"
        message="You can carry on, and we'll keep trying."
        action={{ label: 'Try again', onPress: retrySync }}
      />
    );
  }
  return null;
}
