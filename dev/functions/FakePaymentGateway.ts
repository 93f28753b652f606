import type { SavedCard } from '@sorrel/domain';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { getTypedCollection } from '../../functions/src/core/collections';
import type {
  ChargeRequest,
  ChargeResult,
  PaymentGateway,
} from '../../functions/src/payments/paymentGateway';

/** Every customer has these cards. */
export const FAKE_CARDS = {
  succeeds: { id: 'card-succeeds', brand: 'Visa', last4: '4242' },
  declines: { id: 'card-declines', brand: 'Visa', last4: '0002' },
  /** The charge succeeds and its response is lost. */
  timesOut: { id: 'card-times-out', brand: 'Mastercard', last4: '0408' },
} satisfies Record<string, SavedCard>;

const fakeChargeSchema = v.object({
  paymentId: v.string(),
  customerId: v.string(),
  amountPence: v.number(),
  status: v.picklist(['succeeded', 'declined']),
});
type FakeCharge = v.InferOutput<typeof fakeChargeSchema>;

/** Keeps its ledger in Firestore, which the emulator's functions and tests share. */
export class FakePaymentGateway implements PaymentGateway {
  private readonly charges: CollectionReference<FakeCharge>;
  private readonly refunds: CollectionReference;

  constructor(firestore: Firestore) {
    this.charges = getTypedCollection(
      firestore,
      'fakeCharges',
      fakeChargeSchema,
    );
    this.refunds = firestore.collection('fakeRefunds');
  }

  async listCards(): Promise<SavedCard[]> {
    return Object.values(FAKE_CARDS);
  }

  async createCharge({
    idempotencyKey,
    customerId,
    cardId,
    amountPence,
  }: ChargeRequest): Promise<ChargeResult> {
    const reference = this.charges.doc(idempotencyKey);
    const charge = (await reference.get()).data() ?? {
      paymentId: `payment-${idempotencyKey}`,
      customerId,
      amountPence,
      status: cardId === FAKE_CARDS.declines.id ? 'declined' : 'succeeded',
    };
    await reference.set(charge);
    if (cardId === FAKE_CARDS.timesOut.id) {
      throw new Error('createCharge timed out');
    }
    return charge;
  }

  async findCharge(idempotencyKey: string): Promise<ChargeResult | null> {
    return (await this.charges.doc(idempotencyKey).get()).data() ?? null;
  }

  /** Accepts any paymentId, because website and seeded payments have no charge here. */
  async refundPayment(paymentId: string): Promise<void> {
    await this.refunds.doc(paymentId).set({});
  }

  async listSucceededCharges(customerId: string): Promise<FakeCharge[]> {
    const { docs } = await this.charges
      .where('customerId', '==', customerId)
      .where('status', '==', 'succeeded')
      .get();
    return docs.map(document => document.data());
  }

  async isRefunded(paymentId: string): Promise<boolean> {
    return (await this.refunds.doc(paymentId).get()).exists;
  }
}
