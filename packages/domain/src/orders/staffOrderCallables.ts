import * as yup from 'yup';
import {
  calendarDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  defineCallable,
  documentIdSchema,
} from '../callables';
import { eligibilitySchema } from './eligibility';
import { orderSchema } from './order';
import { orderIdRequestSchema } from './patientOrderCallables';
import { CARRIERS, trackingNumberInputSchema } from './tracking';

const STAFF_TEXT_MAX_LENGTH = 1000;

export const reviewOrderRequestSchema = orderIdRequestSchema.shape({
  decision: yup
    .string()
    .oneOf(['approve', 'reject'] as const)
    .required(),
  /** Only staff can read it. */
  note: createOptionalTextSchema(STAFF_TEXT_MAX_LENGTH),
  rejectionReason: createOptionalTextSchema(STAFF_TEXT_MAX_LENGTH).when(
    'decision',
    {
      is: 'reject',
      then: schema => schema.required('Give the patient a reason'),
    },
  ),
  /** null selects the result of calculateNextOrderDate. */
  nextOrderOpensOn: calendarDateSchema.nullable().defined(),
  /** Required when nextOrderOpensOn differs from the calculated date. */
  dateReason: createOptionalTextSchema(STAFF_TEXT_MAX_LENGTH),
});
export type ReviewOrderRequest = yup.InferType<typeof reviewOrderRequestSchema>;

/** Refusals: already_reviewed, invalid_transition, date_reason_required. */
export const reviewOrderCallable = defineCallable({
  name: 'reviewOrder',
  requestSchema: reviewOrderRequestSchema,
  responseSchema: orderSchema,
});

export const trackingInputSchema = yup.object({
  carrier: yup.string().oneOf(CARRIERS).required('Choose a carrier'),
  trackingNumber: trackingNumberInputSchema,
});

const trackingRequestSchema = trackingInputSchema.shape({
  orderId: documentIdSchema,
  /** Accepts a number for which isKnownTrackingFormat is false. */
  isFormatConfirmed: yup.boolean().strict().required(),
});
export type TrackingRequest = yup.InferType<typeof trackingRequestSchema>;

/** Refusals: invalid_transition, tracking_format_unknown, tracking_number_taken. */
export const dispatchOrderCallable = defineCallable({
  name: 'dispatchOrder',
  requestSchema: trackingRequestSchema,
  responseSchema: orderSchema,
});

/** Refusals: invalid_transition, tracking_format_unknown, tracking_number_taken. */
export const correctTrackingCallable = defineCallable({
  name: 'correctTracking',
  requestSchema: trackingRequestSchema,
  responseSchema: orderSchema,
});

export const markOrderDeliveredCallable = defineCallable({
  name: 'markOrderDelivered',
  requestSchema: orderIdRequestSchema,
  responseSchema: orderSchema,
});

/** The response's paymentStatus is the outcome: refunded or refund_failed. */
export const retryRefundCallable = defineCallable({
  name: 'retryRefund',
  requestSchema: orderIdRequestSchema,
  responseSchema: orderSchema,
});

export const nextOrderDateInputSchema = yup.object({
  nextOrderOpensOn: calendarDateSchema.required('Choose a date'),
  reason: createRequiredTextSchema(
    STAFF_TEXT_MAX_LENGTH,
    'Give a reason for the change',
  ),
});

export const setNextOrderDateCallable = defineCallable({
  name: 'setNextOrderDate',
  requestSchema: nextOrderDateInputSchema.shape({ userId: documentIdSchema }),
  responseSchema: eligibilitySchema,
});
