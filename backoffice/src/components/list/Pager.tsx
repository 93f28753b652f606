import { Button, Group, Text } from '@mantine/core';
import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import type { ReactElement } from 'react';
import type { Paging } from '../../hooks/usePaging';
import type { Cursor } from '../../services/paging';
import { Icon } from '../Icon';

interface PagerProps {
  paging: Paging;
  nextCursor: Cursor | null;
}

export function Pager({ paging, nextCursor }: PagerProps): ReactElement | null {
  const isFirstPage = paging.pageNumber === 1;
  if (isFirstPage && nextCursor === null) {
    return null;
  }
  return (
    <Group justify="space-between" gap="xs" pt="sm" wrap="nowrap">
      <Button
        variant="light"
        size="xs"
        aria-label="Previous page"
        disabled={isFirstPage}
        onClick={paging.showPreviousPage}
        leftSection={<Icon path={mdiChevronLeft} size={16} />}
      >
        Previous
      </Button>
      <Text fz="xs" c="dimmed">
        Page {paging.pageNumber}
      </Text>
      <Button
        variant="light"
        size="xs"
        aria-label="Next page"
        disabled={nextCursor === null}
        onClick={() => nextCursor && paging.showNextPage(nextCursor)}
        rightSection={<Icon path={mdiChevronRight} size={16} />}
      >
        Next
      </Button>
    </Group>
  );
}
