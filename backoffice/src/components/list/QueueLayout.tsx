import { Button, Stack, Text, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Outlet } from 'react-router';
import { QueueContext } from '../../context/QueueContext';
import type { ListState } from '../../hooks/useListState';
import { useQueueNavigation } from '../../hooks/useQueueNavigation';
import type { LiveResult } from '../../hooks/useSubscription';
import type { SearchPage } from '../../services/patient.service';
import { SearchField } from '../SearchField';
import { StateMessage } from '../StateMessage';
import { ListRow, RowList, type ListRowContent } from './ListRow';
import { PagedContent } from './PagedContent';
import classes from './QueueLayout.module.css';

interface QueueLayoutProps<T> {
  title: string;
  basePath: string;
  iconPath: string;
  /** The singular noun for an item, such as "order". */
  itemName: string;
  searchPlaceholder: string;
  summary: string;
  emptyDescription: string;
  filterControl?: ReactNode;
  listState: ListState;
  result: LiveResult<SearchPage<T>>;
  getItemId: (item: T) => string;
  describeItem: (item: T) => ListRowContent;
}

/** A live list beside its selected item, which the child route renders. */
export function QueueLayout<T>({
  title,
  basePath,
  iconPath,
  itemName,
  searchPlaceholder,
  summary,
  emptyDescription,
  filterControl,
  listState,
  result,
  getItemId,
  describeItem,
}: QueueLayoutProps<T>): ReactElement {
  const { searchText, setSearchText, paging } = listState;
  const itemIds =
    result.status === 'success' ? result.data.items.map(getItemId) : [];
  const { selectedId, getItemLink, openNextItem } = useQueueNavigation(
    basePath,
    itemIds,
  );
  const isQueueEmpty =
    result.status === 'success' &&
    itemIds.length === 0 &&
    searchText === '' &&
    paging.pageNumber === 1;

  return (
    <div className={classes.layout}>
      <div className={classes.queue}>
        <Stack gap="sm" p="md" pb="sm">
          <Title>{title}</Title>
          <SearchField
            label={`Search ${itemName}s`}
            placeholder={searchPlaceholder}
            searchText={searchText}
            onSearch={setSearchText}
          />
          {filterControl}
          <Text fz="xs" c="dimmed">
            {summary}
          </Text>
        </Stack>
        <div className={classes.rows}>
          <PagedContent
            result={result}
            paging={paging}
            subject={`the ${itemName}s`}
            searchText={searchText}
            emptyState={
              <Text c="dimmed" ta="center" py="xl">
                No {itemName}s here
              </Text>
            }
          >
            {items => (
              <RowList label={title}>
                {items.map(item => {
                  const id = getItemId(item);
                  return (
                    <ListRow
                      key={id}
                      isSelected={id === selectedId}
                      {...getItemLink(id)}
                      {...describeItem(item)}
                    />
                  );
                })}
              </RowList>
            )}
          </PagedContent>
        </div>
      </div>
      <Stack gap={0}>
        {selectedId === null && isQueueEmpty && (
          <StateMessage
            iconPath={iconPath}
            title="All caught up"
            description={emptyDescription}
          />
        )}
        {selectedId === null && itemIds.length > 0 && (
          <StateMessage
            iconPath={iconPath}
            title="Ready when you are"
            description="Choose from the list, or move through it with the J and K keys."
            action={
              <Button onClick={openNextItem}>Open the first {itemName}</Button>
            }
          />
        )}
        <QueueContext value={{ openNextItem }}>
          <Outlet />
        </QueueContext>
      </Stack>
    </div>
  );
}
