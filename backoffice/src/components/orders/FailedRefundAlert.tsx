import { Alert, Button, Group, Text } from '@mantine/core';
import { formatPrice, retryRefundCallable, type Order } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { formatOrderTitle } from '../../helpers/formats';
import {
  showErrorNotification,
  showSuccessNotification,
} from '../../helpers/notifications';
import { useCallable } from '../../hooks/useCallable';

function reportRefundOutcome({ reference, paymentStatus }: Order): void {
  if (paymentStatus === 'refunded') {
    showSuccessNotification(`${reference} refunded`);
  } else {
    showErrorNotification(
      `The refund for ${reference} failed again. Check with the payment provider.`,
    );
  }
}

export function FailedRefundAlert({ order }: { order: Order }): ReactElement {
  const { sendRequest, isPending, errorMessage } = useCallable(
    retryRefundCallable,
    formatOrderTitle(order),
  );
  return (
    <Alert
      color="yellow"
      title={`The refund of ${formatPrice(order.totalPence)} failed`}
    >
      <Group justify="space-between" gap="sm">
        <Text fz="sm" flex={1}>
          {errorMessage ??
            "The patient hasn't had their money back yet. We keep trying automatically."}
        </Text>
        <Button
          variant="default"
          loading={isPending}
          onClick={() =>
            sendRequest({ orderId: order.id }, reportRefundOutcome)
          }
        >
          Retry refund
        </Button>
      </Group>
    </Alert>
  );
}
