import {
  calculateNextOrderDate,
  reviewOrderCallable,
  reviewOrderRequestSchema,
  type Order,
  type ReviewOrderRequest,
} from '@sorrel/domain';
import { useContext, useState } from 'react';
import { useDraft } from '../context/DraftContext';
import { QueueContext } from '../context/QueueContext';
import { formatOrderTitle } from '../helpers/formats';
import {
  showErrorNotification,
  showSuccessNotification,
} from '../helpers/notifications';
import { findFieldErrors } from '../helpers/validation';
import { observeEligibility } from '../services/patient.service';
import { useCallable } from './useCallable';
import { useLiveRecord } from './useLiveRecord';
import { useNowMs } from './useNowMs';

export interface ReviewForm {
  /** Null for supplements, and until the patient's eligibility has loaded. */
  nextOrderDate: string | null;
  isDateChanged: boolean;
  dateReason: string;
  rejectionReason: string;
  fieldErrors: Partial<Record<keyof ReviewOrderRequest, string>>;
  errorMessage: string | null;
  isPending: boolean;
  setNextOrderDate: (date: string | null) => void;
  setDateReason: (reason: string) => void;
  setRejectionReason: (reason: string) => void;
  approveOrder: () => void;
  rejectOrder: () => void;
}

function reportDecision(order: Order): void {
  const { status, paymentStatus } = order;
  const title = formatOrderTitle(order);
  if (paymentStatus === 'refund_failed') {
    showErrorNotification(
      `${title} rejected, but its refund failed. It is listed in All orders.`,
    );
  } else {
    showSuccessNotification(
      `${title} ${status === 'rejected' ? 'rejected' : 'approved'}`,
    );
  }
}

function useDefaultNextOrderDate({ userId, supplyDays }: Order): string | null {
  const nowMs = useNowMs();
  const eligibility = useLiveRecord(observeEligibility, userId);
  if (supplyDays === null || eligibility.status !== 'success') {
    return null;
  }
  return calculateNextOrderDate(
    nowMs,
    supplyDays,
    eligibility.data?.nextOrderOpensOn ?? null,
  );
}

export function useReviewForm(
  order: Order,
  note: string,
  onNoteSaved: () => void,
): ReviewForm {
  const queue = useContext(QueueContext);
  const { sendRequest, isPending, errorMessage } = useCallable(
    reviewOrderCallable,
    formatOrderTitle(order),
  );
  const defaultDate = useDefaultNextOrderDate(order);
  const [chosenDate, setChosenDate] = useDraft(`nextOrderDate/${order.id}`);
  const [dateReason, setDateReason] = useDraft(`dateReason/${order.id}`);
  const [rejectionReason, setRejectionReason] = useDraft(
    `rejectionReason/${order.id}`,
  );
  const [submittedDecision, setSubmittedDecision] = useState<
    ReviewOrderRequest['decision'] | null
  >(null);
  const isDateChanged = chosenDate !== '';

  function createRequest(
    decision: ReviewOrderRequest['decision'],
  ): ReviewOrderRequest {
    const overridesDate = decision === 'approve' && isDateChanged;
    return {
      orderId: order.id,
      decision,
      note,
      rejectionReason: decision === 'reject' ? rejectionReason : null,
      nextOrderOpensOn: overridesDate ? chosenDate : null,
      dateReason: overridesDate ? dateReason : null,
    };
  }

  function submitDecision(decision: ReviewOrderRequest['decision']): void {
    setSubmittedDecision(decision);
    const request = createRequest(decision);
    if (Object.keys(validateRequest(request)).length > 0) {
      return;
    }
    sendRequest(request, decidedOrder => {
      onNoteSaved();
      setChosenDate('');
      setDateReason('');
      setRejectionReason('');
      reportDecision(decidedOrder);
      queue?.openNextItem();
    });
  }

  const fieldErrors = submittedDecision
    ? validateRequest(createRequest(submittedDecision))
    : {};
  return {
    nextOrderDate: isDateChanged ? chosenDate : defaultDate,
    isDateChanged,
    dateReason,
    rejectionReason,
    fieldErrors,
    errorMessage: fieldErrors.note
      ? `Review note: ${fieldErrors.note}`
      : errorMessage,
    isPending,
    setNextOrderDate: date =>
      setChosenDate(date === null || date === defaultDate ? '' : date),
    setDateReason,
    setRejectionReason,
    approveOrder: () => submitDecision('approve'),
    rejectOrder: () => submitDecision('reject'),
  };
}

function validateRequest(
  request: ReviewOrderRequest,
): ReviewForm['fieldErrors'] {
  const errors = findFieldErrors(reviewOrderRequestSchema, request);
  const isDateReasonMissing = request.dateReason?.trim() === '';
  return isDateReasonMissing
    ? { ...errors, dateReason: 'Give a reason for changing the date' }
    : errors;
}
