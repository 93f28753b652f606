import {
  ORDER_STATUS_LABELS,
  PAYMENT_STATUS_LABELS,
  type Order,
  type OrderStatus,
} from '@sorrel/domain';
import type { Tone } from '../../constants/colors';
import type { IconName } from '../Icon';

interface OrderPresentation {
  headline: string;
  icon: IconName;
  tone: Tone;
}

const STATUS_PRESENTATIONS: Record<OrderStatus, OrderPresentation> = {
  awaiting_payment: {
    headline: ORDER_STATUS_LABELS.awaiting_payment,
    icon: 'credit-card-outline',
    tone: 'warning',
  },
  in_review: {
    headline: ORDER_STATUS_LABELS.in_review,
    icon: 'clipboard-text-clock-outline',
    tone: 'primary',
  },
  approved: {
    headline: 'Being packed',
    icon: 'package-variant',
    tone: 'primary',
  },
  rejected: {
    headline: ORDER_STATUS_LABELS.rejected,
    icon: 'clipboard-remove-outline',
    tone: 'danger',
  },
  dispatched: {
    headline: 'On its way',
    icon: 'truck-fast-outline',
    tone: 'primary',
  },
  delivered: {
    headline: ORDER_STATUS_LABELS.delivered,
    icon: 'package-variant-closed-check',
    tone: 'primary',
  },
  cancelled: {
    headline: ORDER_STATUS_LABELS.cancelled,
    icon: 'cancel',
    tone: 'neutral',
  },
};

export function getOrderPresentation({
  status,
  paymentStatus,
}: Order): OrderPresentation {
  if (status === 'awaiting_payment' && paymentStatus === 'pending') {
    return {
      headline: PAYMENT_STATUS_LABELS.pending,
      icon: 'timer-sand',
      tone: 'warning',
    };
  }
  return STATUS_PRESENTATIONS[status];
}
