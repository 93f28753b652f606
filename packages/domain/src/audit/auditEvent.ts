import * as v from 'valibot';

const AUDIT_ACTIONS = [
  'patient_registered',
  'order_created',
  'order_updated',
  'order_cancelled',
  'order_approved',
  'order_rejected',
  'order_dispatched',
  'order_delivered',
  'order_anonymized',
  'review_overdue',
  'tracking_corrected',
  'payment_started',
  'payment_succeeded',
  'payment_declined',
  'payment_expired',
  'refund_succeeded',
  'refund_failed',
  'next_order_date_set',
  'message_sent',
  'thread_read',
  'thread_closed',
  'product_created',
  'product_updated',
  'staff_role_granted',
  'staff_role_revoked',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export const AUDIT_ACTION_LABELS: Record<AuditAction, string> = {
  patient_registered: 'First order placed on the website',
  order_created: 'Order created',
  order_updated: 'Order details changed',
  order_cancelled: 'Order cancelled',
  order_approved: 'Order approved',
  order_rejected: 'Order rejected',
  order_dispatched: 'Order dispatched',
  order_delivered: 'Order delivered',
  order_anonymized: 'Order anonymised',
  review_overdue: 'Review overdue',
  tracking_corrected: 'Tracking corrected',
  payment_started: 'Payment started',
  payment_succeeded: 'Payment taken',
  payment_declined: 'Payment declined',
  payment_expired: 'Payment not taken',
  refund_succeeded: 'Refund sent',
  refund_failed: 'Refund failed',
  next_order_date_set: 'Next order date changed',
  message_sent: 'Message sent',
  thread_read: 'Messages read',
  thread_closed: 'Marked as needing no reply',
  product_created: 'Product added',
  product_updated: 'Product edited',
  staff_role_granted: 'Staff role granted',
  staff_role_revoked: 'Staff role revoked',
};

/** auditEvents/{id}. Account deletion clears userId, patientName, detail and note. */
export const auditEventSchema = v.object({
  id: v.string(),
  action: v.picklist(AUDIT_ACTIONS),
  createdAt: v.number(),
  /** The uid of a staff member; null for every other actor. */
  actorId: v.nullable(v.string()),
  /** A staff member's name, or "Patient", "Website", "Carrier" or "System". */
  actorName: v.string(),
  /** The patient whom the event concerns. */
  userId: v.nullable(v.string()),
  patientName: v.nullable(v.string()),
  orderId: v.nullable(v.string()),
  orderReference: v.nullable(v.string()),
  /** The new values, as text written by the server. */
  detail: v.nullable(v.string()),
  /** Free text that only staff can read. */
  note: v.nullable(v.string()),
});
export type AuditEvent = v.InferOutput<typeof auditEventSchema>;
