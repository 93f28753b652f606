import { Button, Group, Text, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiCheck } from '@mdi/js';
import type { Order } from '@sorrel/domain';
import { useContext, useRef, type ReactElement } from 'react';
import { QueueContext } from '../../context/QueueContext';
import { useStaffMember } from '../../context/SessionContext';
import { useReviewForm } from '../../hooks/useReviewForm';
import { useShortcuts } from '../../hooks/useShortcuts';
import { ErrorAlert } from '../ErrorAlert';
import { FutureDateInput } from '../FutureDateInput';
import { Icon } from '../Icon';
import { PageFooter } from '../layout/PageFrame';
import { RejectDialog } from './RejectDialog';

const INLINE_LABEL_STYLES = {
  root: {
    display: 'flex',
    alignItems: 'center',
    gap: 'var(--mantine-spacing-sm)',
  },
  label: { margin: 0, fontWeight: 400, color: 'var(--mantine-color-dimmed)' },
};

interface ReviewFooterProps {
  order: Order;
  note: string;
  onNoteSaved: () => void;
}

export function ReviewFooter({
  order,
  note,
  onNoteSaved,
}: ReviewFooterProps): ReactElement {
  const isInQueue = useContext(QueueContext) !== null;
  const isPharmacist = useStaffMember().role === 'pharmacist';
  const form = useReviewForm(order, note, onNoteSaved);
  const [isRejectDialogOpen, rejectDialog] = useDisclosure();
  const approveButtonRef = useRef<HTMLButtonElement>(null);

  // "a" only moves focus, so that one stray key cannot approve an order.
  useShortcuts(
    isPharmacist
      ? { a: () => approveButtonRef.current?.focus(), r: rejectDialog.open }
      : {},
  );

  return (
    <PageFooter>
      {!isRejectDialogOpen && <ErrorAlert message={form.errorMessage} />}
      {form.isDateChanged && (
        <TextInput
          label="Reason for changing the date"
          value={form.dateReason}
          error={form.fieldErrors.dateReason}
          onChange={event => form.setDateReason(event.currentTarget.value)}
        />
      )}
      <Group gap="sm">
        {!isPharmacist && (
          <Text c="dimmed">
            Only a pharmacist can approve or reject an order.
          </Text>
        )}
        {isPharmacist && form.nextOrderDate !== null && (
          <FutureDateInput
            label="Next order opens"
            size="md"
            styles={INLINE_LABEL_STYLES}
            value={form.nextOrderDate}
            onChange={form.setNextOrderDate}
          />
        )}
        <Group gap="sm" ml="auto">
          <Button
            size="md"
            variant="light"
            color="red"
            disabled={!isPharmacist || form.isPending}
            onClick={rejectDialog.open}
          >
            Reject and refund
          </Button>
          <Button
            ref={approveButtonRef}
            size="md"
            disabled={!isPharmacist}
            loading={form.isPending && !isRejectDialogOpen}
            leftSection={<Icon path={mdiCheck} />}
            onClick={form.approveOrder}
          >
            {isInQueue ? 'Approve and next' : 'Approve'}
          </Button>
        </Group>
      </Group>
      <RejectDialog
        order={order}
        form={form}
        isOpen={isRejectDialogOpen}
        onClose={rejectDialog.close}
      />
    </PageFooter>
  );
}
