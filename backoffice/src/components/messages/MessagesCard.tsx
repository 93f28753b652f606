import { Flex } from '@mantine/core';
import type { ReactElement } from 'react';
import { useMessages } from '../../hooks/useMessages';
import { SectionCard } from '../SectionCard';
import { MessageLog } from './MessageLog';

export function MessagesCard({ userId }: { userId: string }): ReactElement {
  const messages = useMessages(userId);
  return (
    <SectionCard title="Messages">
      <Flex mah={420}>
        <MessageLog {...messages} />
      </Flex>
    </SectionCard>
  );
}
