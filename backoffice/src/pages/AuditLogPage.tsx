import { Anchor, Box, Card, NativeSelect } from '@mantine/core';
import { mdiHistory } from '@mdi/js';
import { AUDIT_ACTION_LABELS, type AuditEvent } from '@sorrel/domain';
import { useMemo, type ReactElement } from 'react';
import { Link } from 'react-router';
import { AuditEventText } from '../components/audit/AuditEventText';
import { PageBody, PageFrame } from '../components/layout/PageFrame';
import { DataTable, type Column } from '../components/list/DataTable';
import { PagedContent } from '../components/list/PagedContent';
import { SearchField } from '../components/SearchField';
import { StateMessage } from '../components/StateMessage';
import { useServices } from '../context/ServicesContext';
import { formatTimestamp } from '../helpers/formats';
import { useListState } from '../hooks/useListState';
import { useSubscription } from '../hooks/useSubscription';
import { observeAuditEvents } from '../services/audit.service';

const ACTION_OPTIONS = Object.entries(AUDIT_ACTION_LABELS).map(
  ([value, label]) => ({ value, label }),
);

const COLUMNS: Column<AuditEvent>[] = [
  {
    header: 'When',
    width: 160,
    renderCell: event => formatTimestamp(event.createdAt),
  },
  { header: 'Who', width: '15%', renderCell: event => event.actorName },
  { header: 'What', renderCell: event => <AuditEventText event={event} /> },
  {
    header: 'Patient',
    width: '18%',
    renderCell: ({ userId, patientName }) =>
      userId &&
      patientName && (
        <Anchor component={Link} to={`/patients/${userId}`} inherit>
          {patientName}
        </Anchor>
      ),
  },
  {
    header: 'Order',
    width: 116,
    renderCell: ({ orderId, orderReference }) =>
      orderId && (
        <Anchor component={Link} to={`/orders/${orderId}`} inherit>
          {orderReference}
        </Anchor>
      ),
  },
];

export function AuditLogPage(): ReactElement {
  const { firestore } = useServices();
  const { filter, setFilter, searchText, setSearchText, paging } =
    useListState();
  const { cursor } = paging;
  const action =
    ACTION_OPTIONS.find(option => option.value === filter)?.value ?? null;
  const result = useSubscription(
    useMemo(
      () => observeAuditEvents(firestore, { action, searchText, cursor }),
      [firestore, action, searchText, cursor],
    ),
  );

  return (
    <PageFrame
      title="Audit log"
      subtitle="Newest first, in UK time"
      actions={
        <>
          <Box w={280}>
            <SearchField
              label="Search the audit log"
              placeholder="Patient or order"
              searchText={searchText}
              onSearch={setSearchText}
            />
          </Box>
          <NativeSelect
            aria-label="Event"
            size="md"
            w={240}
            data={[{ value: 'all', label: 'Any event' }, ...ACTION_OPTIONS]}
            value={action ?? 'all'}
            onChange={event => setFilter(event.currentTarget.value)}
          />
        </>
      }
    >
      <PageBody>
        <Card>
          <PagedContent
            result={result}
            paging={paging}
            subject="the audit log"
            searchText={searchText}
            emptyState={
              <StateMessage
                iconPath={mdiHistory}
                title="Nothing recorded"
                description="Changes to orders, products and staff roles appear here as they happen."
              />
            }
          >
            {events => (
              <DataTable
                label="Audit log"
                columns={COLUMNS}
                rows={events}
                getRowId={event => event.id}
              />
            )}
          </PagedContent>
        </Card>
      </PageBody>
    </PageFrame>
  );
}
