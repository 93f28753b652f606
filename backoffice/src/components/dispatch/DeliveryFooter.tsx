import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { markOrderDeliveredCallable, type Order } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { formatOrderTitle, getPatientName } from '../../helpers/formats';
import { showSuccessNotification } from '../../helpers/notifications';
import { useCallable } from '../../hooks/useCallable';
import { DialogButtons } from '../DialogButtons';
import { ErrorAlert } from '../ErrorAlert';
import { PageFooter } from '../layout/PageFrame';

export function DeliveryFooter({ order }: { order: Order }): ReactElement {
  const { sendRequest, isPending, errorMessage } = useCallable(
    markOrderDeliveredCallable,
    formatOrderTitle(order),
  );
  const [isDialogOpen, dialog] = useDisclosure();

  function markDelivered(): void {
    sendRequest({ orderId: order.id }, () =>
      showSuccessNotification(`${order.reference} marked as delivered`),
    );
  }

  return (
    <PageFooter>
      <Group gap="sm">
        <Text c="dimmed" flex={1}>
          The carrier usually confirms delivery for us.
        </Text>
        <Button size="md" onClick={dialog.open}>
          Mark delivered
        </Button>
      </Group>
      <Modal
        opened={isDialogOpen}
        onClose={dialog.close}
        title={`Has ${order.reference} arrived?`}
      >
        <Stack>
          <Text>
            {getPatientName(order)} will see it as delivered. This can't be
            undone.
          </Text>
          <ErrorAlert message={errorMessage} />
          <DialogButtons
            confirmLabel="Yes, it has arrived"
            isPending={isPending}
            onCancel={dialog.close}
            onConfirm={markDelivered}
          />
        </Stack>
      </Modal>
    </PageFooter>
  );
}
