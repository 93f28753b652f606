import * as logger from 'firebase-functions/logger';
import type { PaymentGateway } from './paymentGateway';

/** Logs carry only this, because a message can contain a customer's details. */
export function getErrorName(error: unknown): string {
  return error instanceof Error ? error.name : typeof error;
}

export function logGatewayError(
  method: keyof PaymentGateway,
  orderId: string | null,
  error: unknown,
): void {
  logger.warn(`PaymentGateway.${method} failed`, {
    orderId,
    errorName: getErrorName(error),
  });
}
