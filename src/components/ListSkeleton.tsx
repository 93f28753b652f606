import type { ReactNode } from 'react';
import { RADII } from '../constants/layout';
import { Card } from './Card';
import { Column } from './Column';
import { Row } from './Row';
import { Skeleton } from './Skeleton';

interface ListSkeletonProps {
  accessibilityLabel: string;
  rowCount?: number;
}

/** The loading placeholder of a ListCard. */
export function ListSkeleton({
  accessibilityLabel,
  rowCount = 3,
}: ListSkeletonProps): ReactNode {
  return (
    <Card>
      <Column
        accessible
        aria-busy
        role="progressbar"
        aria-label={accessibilityLabel}
        gap="md"
      >
        {Array.from({ length: rowCount }, (_value, index) => (
          <Row key={index}>
            <Skeleton height={38} width={38} borderRadius={RADII.pill} />
            <Column isFlexible gap="xs">
              <Skeleton height={14} width="55%" />
              <Skeleton height={11} width="80%" />
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
