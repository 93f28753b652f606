import { EmptyState, Title, type MantineColor } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from './Icon';

interface StateMessageProps {
  iconPath: string;
  title: string;
  description: string;
  color?: MantineColor;
  action?: ReactNode;
  isPageHeading?: boolean;
}

/** An empty, error or not-found state, centred in its container. */
export function StateMessage({
  iconPath,
  title,
  description,
  color,
  action,
  isPageHeading = false,
}: StateMessageProps): ReactElement {
  return (
    <EmptyState
      role="status"
      variant="light"
      color={color}
      icon={<Icon path={iconPath} />}
      my="auto"
      px="md"
      py="xl"
    >
      <Title order={isPageHeading ? 1 : 2} size="h2">
        {title}
      </Title>
      <EmptyState.Description>{description}</EmptyState.Description>
      {action && <EmptyState.Actions>{action}</EmptyState.Actions>}
    </EmptyState>
  );
}
