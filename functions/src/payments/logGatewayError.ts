import * as logger from 'firebase-functions/logger';
import type { PaymentGateway } from './paymentGateway';

/** Omits the error's message, which can contain a customer's details. */
export function logGatewayError(
  method: keyof PaymentGateway,
  orderId: string,
  error: unknown,
): void {
  const errorName = error instanceof Error ? error.name : typeof error;
  logger.warn(`PaymentGateway.${method} failed`, { orderId, errorName });
}
