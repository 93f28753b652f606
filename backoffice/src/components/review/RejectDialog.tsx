import { Modal, Stack, Text, Textarea } from '@mantine/core';
import { formatPrice, type Order } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { getPatientName } from '../../helpers/formats';
import type { ReviewForm } from '../../hooks/useReviewForm';
import { DialogButtons } from '../DialogButtons';
import { ErrorAlert } from '../ErrorAlert';

interface RejectDialogProps {
  order: Order;
  form: ReviewForm;
  isOpen: boolean;
  onClose: () => void;
}

export function RejectDialog({
  order,
  form,
  isOpen,
  onClose,
}: RejectDialogProps): ReactElement {
  const price = formatPrice(order.totalPence);
  return (
    <Modal
      opened={isOpen}
      onClose={onClose}
      title={`Reject ${order.reference}?`}
      size={520}
    >
      <Stack>
        <Text>
          {getPatientName(order)} gets a full refund of {price}. This can't be
          undone.
        </Text>
        <Textarea
          data-autofocus
          label="Reason for the patient"
          description="They will read this in the app."
          size="md"
          autosize
          minRows={4}
          value={form.rejectionReason}
          error={form.fieldErrors.rejectionReason}
          onChange={event => form.setRejectionReason(event.currentTarget.value)}
        />
        <ErrorAlert message={form.errorMessage} />
        <DialogButtons
          confirmLabel={`Reject and refund ${price}`}
          color="red"
          isPending={form.isPending}
          onCancel={onClose}
          onConfirm={form.rejectOrder}
        />
      </Stack>
    </Modal>
  );
}
