import { Box, Text, Timeline } from '@mantine/core';
import { useMemo, type ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import { formatTimestamp } from '../../helpers/formats';
import { usePaging } from '../../hooks/usePaging';
import { useSubscription } from '../../hooks/useSubscription';
import { observeOrderEvents } from '../../services/audit.service';
import { PagedContent } from '../list/PagedContent';
import { SectionCard } from '../SectionCard';
import { AuditEventText } from './AuditEventText';

export function OrderHistoryCard({
  orderId,
}: {
  orderId: string;
}): ReactElement {
  const { firestore } = useServices();
  const paging = usePaging();
  const result = useSubscription(
    useMemo(
      () => observeOrderEvents(firestore, orderId, paging.cursor),
      [firestore, orderId, paging.cursor],
    ),
  );

  return (
    <SectionCard title="History">
      <PagedContent
        result={result}
        paging={paging}
        subject="the history"
        skeletonRowCount={2}
        emptyState={<Text c="dimmed">Nothing has been recorded yet.</Text>}
      >
        {events => (
          <Timeline
            active={events.length}
            bulletSize={12}
            lineWidth={2}
            mt="xs"
            mb="sm"
          >
            {events.map(event => (
              <Timeline.Item key={event.id}>
                <Box pos="relative" top={-5} mb={-16}>
                  <AuditEventText event={event} />
                  <Text fz="xs" c="dimmed">
                    {event.actorName} · {formatTimestamp(event.createdAt)}
                  </Text>
                </Box>
              </Timeline.Item>
            ))}
          </Timeline>
        )}
      </PagedContent>
    </SectionCard>
  );
}
