import { Alert } from '@mantine/core';
import { mdiMagnify } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import type { Paging } from '../../hooks/usePaging';
import type { LiveResult } from '../../hooks/useSubscription';
import {
  MAX_MATCHED_PATIENT_COUNT,
  type SearchPage,
} from '../../services/patient.service';
import { LiveContent, SkeletonRows } from '../LiveContent';
import { StateMessage } from '../StateMessage';
import { Pager } from './Pager';

interface PagedContentProps<T> {
  result: LiveResult<SearchPage<T>>;
  paging: Paging;
  subject: string;
  searchText?: string;
  emptyState: ReactNode;
  skeletonRowCount?: number;
  children: (items: T[]) => ReactNode;
}

export function PagedContent<T>({
  result,
  paging,
  subject,
  searchText = '',
  emptyState,
  skeletonRowCount = 8,
  children,
}: PagedContentProps<T>): ReactElement {
  function renderEmptyState(): ReactNode {
    if (paging.pageNumber > 1) {
      return (
        <StateMessage
          iconPath={mdiMagnify}
          color="gray"
          title="Nothing left on this page"
          description="Go to the previous page for the rest."
        />
      );
    }
    if (searchText !== '') {
      return (
        <StateMessage
          iconPath={mdiMagnify}
          color="gray"
          title="No matches in this list"
          description="Check the spelling, or try the start of a name or email."
        />
      );
    }
    return emptyState;
  }

  return (
    <LiveContent
      result={result}
      subject={subject}
      skeleton={<SkeletonRows rowCount={skeletonRowCount} />}
    >
      {page => (
        <>
          {page.hasUnsearchedPatients && (
            <Alert color="yellow" mb="sm">
              More than {MAX_MATCHED_PATIENT_COUNT} patients match, so some may
              be missing. Type more of the name or email.
            </Alert>
          )}
          {page.items.length > 0 ? children(page.items) : renderEmptyState()}
          <Pager paging={paging} nextCursor={page.nextCursor} />
        </>
      )}
    </LiveContent>
  );
}
