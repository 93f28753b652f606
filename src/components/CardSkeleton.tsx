import type { ReactNode } from 'react';
import { Card } from './Card';
import { Column } from './Column';
import { Skeleton } from './Skeleton';

interface CardSkeletonProps {
  accessibilityLabel: string;
  contentHeight: number;
}

/** The loading placeholder of a card with a title above one block of content. */
export function CardSkeleton({
  accessibilityLabel,
  contentHeight,
}: CardSkeletonProps): ReactNode {
  return (
    <Card>
      <Column
        accessible
        aria-busy
        role="progressbar"
        aria-label={accessibilityLabel}
        gap="md"
      >
        <Skeleton height={16} width="40%" />
        <Skeleton height={contentHeight} />
      </Column>
    </Card>
  );
}
