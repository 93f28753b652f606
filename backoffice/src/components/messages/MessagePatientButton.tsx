import { Button } from '@mantine/core';
import { mdiMessageTextOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { Icon } from '../Icon';

export function MessagePatientButton({
  userId,
}: {
  userId: string;
}): ReactElement {
  return (
    <Button
      component={Link}
      to={`/messages/${userId}`}
      variant="light"
      size="md"
      leftSection={<Icon path={mdiMessageTextOutline} />}
    >
      Message patient
    </Button>
  );
}
