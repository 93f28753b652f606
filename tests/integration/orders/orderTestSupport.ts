import { randomUUID } from 'node:crypto';
import type {
  CreateOrderRequest,
  Order,
  PayOrderRequest,
  ReviewOrderRequest,
  TrackingRequest,
} from '@sorrel/domain';
import { getEmulatorAdmin } from '../../../dev/emulatorAdmin';
import {
  FAKE_CARDS,
  FakePaymentGateway,
} from '../../../dev/functions/FakePaymentGateway';
import {
  SAMPLE_ADDRESS,
  SAMPLE_ADDRESS_ID,
  SAMPLE_CHECK_IN,
} from '../../../dev/seed/pharmacy/patients';
import { getAccounts } from '../../../functions/src/core/collections';
import { listAuditEvents } from '../../support/testOrders';
import { createTestServer } from '../../support/testServer';
import { createTestTrackingNumber } from '../../support/testTracking';
import type { TestServer } from '../../support/testServer';
import type { TestUser } from '../../support/testUsers';
import { FaultyPaymentGateway } from './FaultyPaymentGateway';
import type { GatewayFault } from './FaultyPaymentGateway';

// Each injected gateway fault would otherwise print a warning.
jest
  .spyOn(jest.requireActual('firebase-functions/logger'), 'warn')
  .mockImplementation();

export const server = createTestServer();
export const gateway = new FakePaymentGateway(getEmulatorAdmin().firestore);

export function createServerAt(instant: string | number): TestServer {
  return createTestServer({
    clock: { getNowMs: () => new Date(instant).getTime() },
  });
}

export function createFaultyServer(fault: GatewayFault): TestServer {
  return createTestServer({ paymentGateway: new FaultyPaymentGateway(fault) });
}

export function buildReorderRequest(
  overrides: Partial<CreateOrderRequest> = {},
): CreateOrderRequest {
  return {
    orderId: randomUUID(),
    kind: 'treatment',
    items: [],
    checkIn: SAMPLE_CHECK_IN,
    addressId: SAMPLE_ADDRESS_ID,
    address: SAMPLE_ADDRESS,
    ...overrides,
  };
}

export function buildBasketRequest(sku: string, qty = 1): CreateOrderRequest {
  return buildReorderRequest({
    kind: 'supplements',
    items: [{ sku, qty }],
    checkIn: null,
  });
}

export function buildPayRequest(
  order: Order,
  card = FAKE_CARDS.succeeds,
): PayOrderRequest {
  return {
    orderId: order.id,
    cardId: card.id,
    expectedTotalPence: order.totalPence,
    expectedConfirmedAt: order.confirmedAt,
  };
}

export function buildApproval(
  order: Order,
  overrides: Partial<ReviewOrderRequest> = {},
): ReviewOrderRequest {
  return {
    orderId: order.id,
    decision: 'approve',
    note: null,
    rejectionReason: null,
    nextOrderOpensOn: null,
    dateReason: null,
    ...overrides,
  };
}

export function buildRejection(order: Order): ReviewOrderRequest {
  return buildApproval(order, {
    decision: 'reject',
    rejectionReason: 'Please see your GP first.',
  });
}

export function buildTrackingRequest(
  order: Order,
  trackingNumber = createTestTrackingNumber(),
): TrackingRequest {
  return {
    orderId: order.id,
    carrier: 'royal_mail',
    trackingNumber,
    isFormatConfirmed: false,
  };
}

export async function listCharges(patient: TestUser) {
  const account = await getAccounts(server.dependencies.firestore)
    .doc(patient.uid)
    .get();
  return gateway.listSucceededCharges(account.get('gatewayCustomerId'));
}

export async function listAuditActions(orderId: string): Promise<string[]> {
  return (await listAuditEvents('orderId', orderId)).map(event => event.action);
}

export function createServerWithFailingCardList() {
  const paymentGateway = new FakePaymentGateway(server.dependencies.firestore);
  paymentGateway.listCards = () => Promise.reject(new Error('timeout'));
  return createTestServer({ paymentGateway });
}
