import { Badge, Stack, Text } from '@mantine/core';
import { HOUR_MS } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { formatWaitTime } from '../helpers/formats';

const LONG_WAIT_MS = 20 * HOUR_MS;

interface WaitBadgeProps {
  waitMs: number;
  isOverdue?: boolean;
}

export function WaitBadge({
  waitMs,
  isOverdue = false,
}: WaitBadgeProps): ReactElement {
  if (isOverdue) {
    return (
      <Stack gap={0} align="flex-end" miw="max-content">
        <Badge color="red">{formatWaitTime(waitMs)}</Badge>
        <Text fz="xs" fw={600} c="var(--mantine-color-error)">
          Overdue
        </Text>
      </Stack>
    );
  }
  return (
    <Badge color={waitMs >= LONG_WAIT_MS ? 'yellow' : 'gray'}>
      {formatWaitTime(waitMs)}
    </Badge>
  );
}
