import { Badge } from '@mantine/core';
import { mdiTruckOutline } from '@mdi/js';
import { formatShortDate, getUkDate, type Order } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { FilterControl } from '../components/list/FilterControl';
import { QueueLayout } from '../components/list/QueueLayout';
import { WaitBadge } from '../components/WaitBadge';
import { formatOrderLabel, getPatientName } from '../helpers/formats';
import { useListState } from '../hooks/useListState';
import { useNowMs } from '../hooks/useNowMs';
import { useOrders } from '../hooks/useOrders';

const FILTER_OPTIONS = [
  { value: 'approved', label: 'To dispatch' },
  { value: 'dispatched', label: 'On its way' },
];

const EMPTY_DESCRIPTIONS = {
  approved: 'Orders appear here once a pharmacist approves them.',
  dispatched: 'Every dispatched parcel has been delivered.',
};

export function DispatchQueuePage(): ReactElement {
  const listState = useListState();
  const status = listState.filter === 'dispatched' ? 'dispatched' : 'approved';
  const result = useOrders(status, 'longestWaitFirst', listState);
  const nowMs = useNowMs();

  function renderBadge({ paidAt, dispatchedAt }: Order): ReactElement {
    if (dispatchedAt === null) {
      return <WaitBadge waitMs={nowMs - (paidAt ?? nowMs)} />;
    }
    return (
      <Badge color="blue">
        Sent {formatShortDate(getUkDate(dispatchedAt))}
      </Badge>
    );
  }

  return (
    <QueueLayout
      title="Dispatch"
      basePath="/dispatch"
      iconPath={mdiTruckOutline}
      itemName="order"
      searchPlaceholder="Name, email or order"
      summary="Longest wait since payment first"
      emptyDescription={EMPTY_DESCRIPTIONS[status]}
      filterControl={
        <FilterControl
          options={FILTER_OPTIONS}
          value={status}
          onChange={listState.setFilter}
        />
      }
      listState={listState}
      result={result}
      getItemId={order => order.id}
      describeItem={order => ({
        title: getPatientName(order),
        subtitle: formatOrderLabel(order),
        badge: renderBadge(order),
      })}
    />
  );
}
