import { Alert } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Icon } from './Icon';

export function ErrorAlert({
  message,
}: {
  message: string | null;
}): ReactElement | null {
  if (message === null) {
    return null;
  }
  return (
    <Alert color="red" icon={<Icon path={mdiAlertCircleOutline} />}>
      {message}
    </Alert>
  );
}
