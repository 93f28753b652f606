import { Button } from '@mantine/core';
import { mdiFileSearchOutline } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import type { LiveResult } from '../../hooks/useSubscription';
import { LiveContent } from '../LiveContent';
import { StateMessage } from '../StateMessage';
import { PageSkeleton } from './PageFrame';

interface RecordContentProps<T> {
  result: LiveResult<T | null>;
  /** The list of these records is at `/${recordName}s`. */
  recordName: 'order' | 'patient' | 'product';
  children: (record: T) => ReactNode;
}

/** The loading, error and not-found states of a page about one record. */
export function RecordContent<T>({
  result,
  recordName,
  children,
}: RecordContentProps<T>): ReactElement {
  const notFoundMessage = (
    <StateMessage
      isPageHeading
      iconPath={mdiFileSearchOutline}
      color="gray"
      title={`We couldn't find this ${recordName}`}
      description="The link may be wrong, or the record may have been deleted."
      action={
        <Button component={Link} to={`/${recordName}s`}>
          See all {recordName}s
        </Button>
      }
    />
  );
  return (
    <LiveContent
      result={result}
      subject={`this ${recordName}`}
      skeleton={<PageSkeleton />}
    >
      {record => (record === null ? notFoundMessage : children(record))}
    </LiveContent>
  );
}
