import { Button, Group, Text, TextInput } from '@mantine/core';
import { useDisclosure, useTimeout } from '@mantine/hooks';
import { mdiCheck } from '@mdi/js';
import type { Order } from '@sorrel/domain';
import { useContext, useRef, useState, type ReactElement } from 'react';
import { QueueContext } from '../../context/QueueContext';
import { useStaffMember } from '../../context/SessionContext';
import { useReviewForm } from '../../hooks/useReviewForm';
import { useShortcuts } from '../../hooks/useShortcuts';
import { ErrorAlert } from '../ErrorAlert';
import { FutureDateInput } from '../FutureDateInput';
import { Icon } from '../Icon';
import { PageFooter } from '../layout/PageFrame';
import { RejectDialog } from './RejectDialog';

/** The next order's button appears under the pointer, where a repeated click would approve it unread. */
const APPROVAL_DELAY_MS = 1000;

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

/** Any key but Enter removes the focus again, so "a " in text typed outside a field cannot press button. */
function focusForEnterKey(button: HTMLButtonElement | null): void {
  button?.focus();
  button?.addEventListener(
    'keydown',
    event => {
      if (event.key !== 'Enter') {
        button.blur();
      }
    },
    { once: true },
  );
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
  const [isApprovalDelayed, setIsApprovalDelayed] = useState(true);

  useTimeout(() => setIsApprovalDelayed(false), APPROVAL_DELAY_MS, {
    autoInvoke: true,
  });
  useShortcuts(
    isPharmacist
      ? {
          a: () => focusForEnterKey(approveButtonRef.current),
          r: rejectDialog.open,
        }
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
            disabled={!isPharmacist || (isInQueue && isApprovalDelayed)}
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
