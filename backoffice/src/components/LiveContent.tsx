import { Button, Skeleton, Stack } from '@mantine/core';
import { mdiCloudAlertOutline } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import type { LiveResult } from '../hooks/useSubscription';
import { StateMessage } from './StateMessage';

interface SkeletonRowsProps {
  rowCount?: number;
  rowHeight?: number;
}

export function SkeletonRows({
  rowCount = 3,
  rowHeight = 44,
}: SkeletonRowsProps): ReactElement {
  return (
    <Stack role="progressbar" aria-label="Loading" gap="sm">
      {Array.from({ length: rowCount }, (_value, index) => (
        <Skeleton key={index} height={rowHeight} />
      ))}
    </Stack>
  );
}

interface LiveContentProps<T> {
  result: LiveResult<T>;
  /** Completes "We couldn't load …". */
  subject: string;
  skeleton?: ReactNode;
  children: (data: T) => ReactNode;
}

export function LiveContent<T>({
  result,
  subject,
  skeleton = <SkeletonRows />,
  children,
}: LiveContentProps<T>): ReactNode {
  if (result.status === 'loading') {
    return skeleton;
  }
  if (result.status === 'error') {
    return (
      <StateMessage
        iconPath={mdiCloudAlertOutline}
        color="red"
        title={`We couldn't load ${subject}`}
        description="Check your connection, then try again."
        action={<Button onClick={result.retry}>Try again</Button>}
      />
    );
  }
  return children(result.data);
}
