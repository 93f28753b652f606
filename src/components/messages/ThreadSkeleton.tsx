import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../constants/layout';
import { Column } from '../Column';
import { Skeleton } from '../Skeleton';

export function ThreadSkeleton(): ReactNode {
  return (
    <Column
      isFlexible
      accessible
      role="progressbar"
      aria-label="Loading messages"
      gap="md"
      style={styles.container}
    >
      <Column align="flex-end">
        <Skeleton width="70%" height={62} borderRadius={RADII.card} />
      </Column>
      <Skeleton width="80%" height={84} borderRadius={RADII.card} />
      <Column align="flex-end">
        <Skeleton width="45%" height={42} borderRadius={RADII.card} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    justifyContent: 'flex-end',
    padding: SPACING.md,
    overflow: 'hidden',
  },
});
