import { Badge, Stack, Text } from '@mantine/core';
import { mdiMessageTextOutline } from '@mdi/js';
import { formatShortDate, getUkDate, type Thread } from '@sorrel/domain';
import { useMemo, type ReactElement } from 'react';
import { FilterControl } from '../components/list/FilterControl';
import { QueueLayout } from '../components/list/QueueLayout';
import { WaitBadge } from '../components/WaitBadge';
import { useServices } from '../context/ServicesContext';
import { useListState } from '../hooks/useListState';
import { useNowMs } from '../hooks/useNowMs';
import { useSubscription } from '../hooks/useSubscription';
import {
  observeAllThreads,
  observeUnansweredThreads,
} from '../services/message.service';

const FILTER_OPTIONS = [
  { value: 'unanswered', label: 'Unanswered' },
  { value: 'all', label: 'All' },
];

export function InboxPage(): ReactElement {
  const { firestore } = useServices();
  const nowMs = useNowMs();
  const listState = useListState();
  const { searchText, paging } = listState;
  const filter =
    listState.filter === 'all' || searchText !== '' ? 'all' : 'unanswered';
  const result = useSubscription(
    useMemo(
      () =>
        filter === 'all'
          ? observeAllThreads(firestore, searchText, paging.cursor)
          : observeUnansweredThreads(firestore, paging.cursor),
      [firestore, filter, searchText, paging.cursor],
    ),
  );

  function renderBadges({
    awaitingReplySince,
    lastMessageAt,
    staffUnreadCount,
  }: Thread): ReactElement {
    return (
      <Stack gap={4} align="flex-end" miw="max-content">
        {awaitingReplySince === null ? (
          <Text fz="xs" c="dimmed">
            {formatShortDate(getUkDate(lastMessageAt), getUkDate(nowMs))}
          </Text>
        ) : (
          <WaitBadge waitMs={nowMs - awaitingReplySince} />
        )}
        {staffUnreadCount > 0 && (
          <Badge variant="filled">{staffUnreadCount} new</Badge>
        )}
      </Stack>
    );
  }

  return (
    <QueueLayout
      title="Messages"
      basePath="/messages"
      iconPath={mdiMessageTextOutline}
      itemName="conversation"
      searchPlaceholder="Name or email"
      summary={
        filter === 'all'
          ? 'All conversations, latest first'
          : 'Longest wait first'
      }
      emptyDescription="New messages from patients appear here."
      filterControl={
        searchText === '' && (
          <FilterControl
            options={FILTER_OPTIONS}
            value={filter}
            onChange={listState.setFilter}
          />
        )
      }
      listState={listState}
      result={result}
      getItemId={thread => thread.userId}
      describeItem={thread => ({
        title: thread.patientName,
        subtitle: `${thread.lastSender === 'pharmacy' ? 'Pharmacy: ' : ''}${thread.lastMessagePreview}`,
        badge: renderBadges(thread),
      })}
    />
  );
}
