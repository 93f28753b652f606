import { Anchor, Button, Divider, Group, Modal, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import {
  CARRIER_LABELS,
  correctTrackingCallable,
  formatTrackingNumber,
  getTrackingUrl,
  listAddressLines,
  type Order,
} from '@sorrel/domain';
import type { ReactElement } from 'react';
import { getPatientName } from '../../helpers/formats';
import { showSuccessNotification } from '../../helpers/notifications';
import { CopyTextButton } from '../CopyTextButton';
import { MultilineText } from '../MultilineText';
import { SectionCard } from '../SectionCard';
import { TrackingForm } from './TrackingForm';

export function DeliveryCard({ order }: { order: Order }): ReactElement | null {
  const [isDialogOpen, dialog] = useDisclosure();
  const { address, carrier, trackingNumber } = order;
  if (address === null) {
    return null;
  }
  const addressText = [
    getPatientName(order),
    ...listAddressLines(address),
  ].join('\n');

  function handleCorrected(): void {
    dialog.close();
    showSuccessNotification(`Tracking corrected for ${order.reference}`);
  }

  return (
    <SectionCard
      title="Delivery"
      action={<CopyTextButton label="Copy address" text={addressText} />}
    >
      <MultilineText>{addressText}</MultilineText>
      {carrier !== null && trackingNumber !== null && (
        <>
          <Divider my="sm" color="var(--color-border)" />
          <Group justify="space-between" gap="xs">
            <div>
              <Text fz="xs" c="dimmed">
                {CARRIER_LABELS[carrier]}
              </Text>
              <Anchor
                href={getTrackingUrl(carrier, trackingNumber)}
                target="_blank"
                rel="noreferrer"
                fw={600}
              >
                {formatTrackingNumber(trackingNumber)}
              </Anchor>
            </div>
            <Button variant="subtle" size="compact-sm" onClick={dialog.open}>
              Correct tracking
            </Button>
          </Group>
        </>
      )}
      <Modal
        opened={isDialogOpen}
        onClose={dialog.close}
        title={`Correct tracking for ${order.reference}`}
        size={620}
      >
        <TrackingForm
          order={order}
          callable={correctTrackingCallable}
          submitLabel="Save"
          onSaved={handleCorrected}
        />
      </Modal>
    </SectionCard>
  );
}
