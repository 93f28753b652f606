import { MINUTE_MS } from '@sorrel/domain';
import type { SavedCard } from '@sorrel/domain';

/** A charge that the gateway has not recorded after this long was never received. */
export const CHARGE_EXPIRY_MS = 5 * MINUTE_MS;

export interface ChargeRequest {
  idempotencyKey: string;
  customerId: string;
  cardId: string;
  amountPence: number;
}

export type ChargeResult =
  | { status: 'succeeded'; paymentId: string }
  | { status: 'declined' }
  | { status: 'pending' };

/** A rejected promise from any method means that the outcome is unknown. */
export interface PaymentGateway {
  listCards(customerId: string): Promise<SavedCard[]>;
  /** A repeated idempotencyKey returns the first result and charges nothing. */
  createCharge(request: ChargeRequest): Promise<ChargeResult>;
  /** Returns null when the gateway has no charge with idempotencyKey. */
  findCharge(idempotencyKey: string): Promise<ChargeResult | null>;
  /** Refunds in full. Resolves with no effect when already refunded. */
  refundPayment(paymentId: string): Promise<void>;
}
