import { Button } from '@mantine/core';
import { mdiFileSearchOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { StateMessage } from '../components/StateMessage';

export function NotFoundPage(): ReactElement {
  return (
    <StateMessage
      isPageHeading
      iconPath={mdiFileSearchOutline}
      color="gray"
      title="We couldn't find this page"
      description="The link may be wrong or out of date."
      action={
        <Button component={Link} to="/">
          Go to your queue
        </Button>
      }
    />
  );
}
