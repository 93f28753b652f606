import { Card, Group, Title } from '@mantine/core';
import { useId, type ReactElement, type ReactNode } from 'react';

interface SectionCardProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function SectionCard({
  title,
  action,
  children,
}: SectionCardProps): ReactElement {
  const titleId = useId();
  return (
    <Card component="section" aria-labelledby={titleId}>
      <Group justify="space-between" mb="sm" gap="xs">
        <Title id={titleId} order={2}>
          {title}
        </Title>
        {action}
      </Group>
      {children}
    </Card>
  );
}
