import { Avatar } from '@mantine/core';
import { getInitials } from '@sorrel/domain';
import type { ReactElement } from 'react';

export function InitialsAvatar({ name }: { name: string }): ReactElement {
  return (
    <Avatar
      aria-hidden
      size={46}
      color="green"
      variant="transparent"
      bd="2px solid var(--color-accent)"
    >
      {getInitials(name)}
    </Avatar>
  );
}
