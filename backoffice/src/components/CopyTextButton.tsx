import { Button, CopyButton } from '@mantine/core';
import { mdiCheck, mdiContentCopy } from '@mdi/js';
import type { ReactElement } from 'react';
import { Icon } from './Icon';

interface CopyTextButtonProps {
  label: string;
  text: string;
}

export function CopyTextButton({
  label,
  text,
}: CopyTextButtonProps): ReactElement {
  return (
    <CopyButton value={text}>
      {({ copied, copy }) => (
        <Button
          variant="subtle"
          size="compact-sm"
          onClick={copy}
          leftSection={
            <Icon path={copied ? mdiCheck : mdiContentCopy} size={16} />
          }
        >
          {copied ? 'Copied' : label}
        </Button>
      )}
    </CopyButton>
  );
}
