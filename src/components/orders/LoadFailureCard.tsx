import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';

interface LoadFailureCardProps {
  /** Completes "We couldn't load …". */
  subject: string;
  onRetry: () => void;
}

/** Replaces server data that is missing because of an error or no connection. */
export function LoadFailureCard({
  subject,
  onRetry,
}: LoadFailureCardProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <Card>
      {isOnline ? (
        <EmptyState
          illustration="error"
          title={`We couldn't load ${subject}`}
          message="Please try again in a moment."
          action={{
            label: 'Try again',
            icon: 'refresh',
            onPress: onRetry,
          }}
        />
      ) : (
        <EmptyState
          illustration="offline"
          title="You're offline"
          message={`We'll load ${subject} as soon as you're back online.`}
        />
      )}
    </Card>
  );
}
