import { Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';

/** The logo and product name, for the dark slate surface. */
export function Brand(): ReactElement {
  return (
    <Group gap="sm" wrap="nowrap">
      <img src="/favicon.svg" alt="" width={40} height={40} />
      <div>
        <Text fz="lg" fw={700} lh={1.2} c="var(--color-on-inverse-surface)">
          Sorrel
        </Text>
        <Text fz="xs" c="var(--color-on-inverse-surface-muted)">
          Back office
        </Text>
      </div>
    </Group>
  );
}
