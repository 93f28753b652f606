import { mdiClipboardCheckOutline } from '@mdi/js';
import { isReviewOverdue } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { QueueLayout } from '../components/list/QueueLayout';
import { WaitBadge } from '../components/WaitBadge';
import {
  formatOrderLabel,
  formatQueueCount,
  getPatientName,
} from '../helpers/formats';
import { useListState } from '../hooks/useListState';
import { useNowMs } from '../hooks/useNowMs';
import { useOrders } from '../hooks/useOrders';
import { useQueueCounts } from '../hooks/useQueueCounts';

export function ReviewQueuePage(): ReactElement {
  const listState = useListState();
  const result = useOrders('in_review', 'longestWaitFirst', listState);
  const nowMs = useNowMs();
  const overdueCount = useQueueCounts()?.overdue ?? 0;

  return (
    <QueueLayout
      title="Review"
      basePath="/review"
      iconPath={mdiClipboardCheckOutline}
      itemName="order"
      searchPlaceholder="Name, email or order"
      summary={
        overdueCount > 0
          ? `Oldest first · ${formatQueueCount(overdueCount)} over 24 hours`
          : 'Oldest first'
      }
      emptyDescription="Orders appear here as soon as they are paid for."
      listState={listState}
      result={result}
      getItemId={order => order.id}
      describeItem={order => ({
        title: getPatientName(order),
        subtitle: formatOrderLabel(order),
        badge: (
          <WaitBadge
            waitMs={nowMs - (order.paidAt ?? nowMs)}
            isOverdue={isReviewOverdue(order, nowMs)}
          />
        ),
      })}
    />
  );
}
