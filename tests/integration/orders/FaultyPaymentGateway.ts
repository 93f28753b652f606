import { getEmulatorAdmin } from '../../../dev/emulatorAdmin';
import { FakePaymentGateway } from '../../../dev/functions/FakePaymentGateway';
import type {
  ChargeRequest,
  ChargeResult,
} from '../../../functions/src/payments/paymentGateway';

export const GATEWAY_FAULTS = [
  'none',
  'request_lost',
  'response_lost',
] as const;
export type GatewayFault = (typeof GATEWAY_FAULTS)[number];

/** Applies fault to every charge, lookup and refund. */
export class FaultyPaymentGateway extends FakePaymentGateway {
  private readonly fault: GatewayFault;

  constructor(fault: GatewayFault) {
    super(getEmulatorAdmin().firestore);
    this.fault = fault;
  }

  override createCharge(request: ChargeRequest): Promise<ChargeResult> {
    return this.applyFault(() => super.createCharge(request));
  }

  override findCharge(idempotencyKey: string): Promise<ChargeResult | null> {
    return this.applyFault(() => super.findCharge(idempotencyKey));
  }

  override refundPayment(paymentId: string): Promise<void> {
    return this.applyFault(() => super.refundPayment(paymentId));
  }

  private async applyFault<Result>(
    sendRequest: () => Promise<Result>,
  ): Promise<Result> {
    if (this.fault === 'none') {
      return sendRequest();
    }
    if (this.fault === 'response_lost') {
      await sendRequest();
    }
    throw new Error(`injected fault ${this.fault}`);
  }
}
