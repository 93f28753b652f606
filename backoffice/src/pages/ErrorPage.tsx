import { Button } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { StateMessage } from '../components/StateMessage';

export function ErrorPage(): ReactElement {
  return (
    <StateMessage
      isPageHeading
      iconPath={mdiAlertCircleOutline}
      color="red"
      title="Something went wrong on this page"
      description="Everything you had already saved is safe."
      action={<Button onClick={() => window.location.reload()}>Reload</Button>}
    />
  );
}
