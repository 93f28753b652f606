import { randomUUID } from 'node:crypto';
import { getUkDate, MINUTE_MS } from '@sorrel/domain';
import type { AuditEvent, Order, OrderStatus, Product } from '@sorrel/domain';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import {
  SUPPLEMENTS,
  TREATMENT_PRODUCT,
} from '../../dev/seed/pharmacy/products';
import { applyOrderToEligibility } from '../../dev/seed/pharmacy/sampleEligibility';
import {
  buildSampleOrder,
  STATUS_OFFSETS_MS,
} from '../../dev/seed/pharmacy/sampleOrder';
import { writeSampleOrder } from '../../dev/seed/pharmacy/writeSampleOrder';
import { getAuditEvents } from '../../functions/src/core/auditLog';
import {
  getEligibilities,
  readEligibility,
  writeEligibility,
} from '../../functions/src/orders/eligibility';
import { getOrders } from '../../functions/src/orders/orderCollection';
import { readOrder } from '../../functions/src/orders/orderGuards';
import { getProducts } from '../../functions/src/products/productCollection';
import type { TestUser } from './testUsers';

/**
 * Creates an order that has just reached status, with its audit events and the
 * eligibility that follows from it. It contains the seeded treatment (£149.00),
 * or the seeded multivitamin (£12.00) when overrides.kind is "supplements".
 */
export async function createTestOrder(
  patient: TestUser,
  status: OrderStatus,
  overrides: Partial<Order> = {},
): Promise<Order> {
  const { firestore } = getEmulatorAdmin();
  const product =
    overrides.kind === 'supplements'
      ? SUPPLEMENTS.multivitamin
      : TREATMENT_PRODUCT;
  const createdAt =
    overrides.createdAt ?? Date.now() - STATUS_OFFSETS_MS[status] - MINUTE_MS;
  const order = {
    ...buildSampleOrder(patient, [product], status, createdAt),
    ...overrides,
  };
  await firestore.runTransaction(async transaction => {
    const eligibility = await readEligibility(
      firestore,
      transaction,
      patient.uid,
    );
    writeEligibility(
      firestore,
      transaction,
      applyOrderToEligibility(eligibility, order),
    );
    writeSampleOrder(firestore, transaction, order);
  });
  if (order.kind === 'treatment' && status === 'awaiting_payment') {
    await setTestOpenDate(patient, getUkDate(createdAt));
  }
  return order;
}

export async function setTestOpenDate(
  patient: TestUser,
  nextOrderOpensOn: string | null,
): Promise<void> {
  const { firestore } = getEmulatorAdmin();
  await firestore.runTransaction(async transaction => {
    const eligibility = await readEligibility(
      firestore,
      transaction,
      patient.uid,
    );
    writeEligibility(firestore, transaction, {
      ...eligibility,
      nextOrderOpensOn,
    });
  });
}

/** Creates a supplement with a unique sku, or replaces the product overrides.sku. */
export async function saveTestProduct(
  overrides: Partial<Product> = {},
): Promise<Product> {
  const product: Product = {
    ...SUPPLEMENTS.multivitamin,
    sku: `TEST-${randomUUID().toUpperCase()}`,
    name: 'Zinc Tablets',
    imageId: null,
    ...overrides,
  };
  await getProducts(getEmulatorAdmin().firestore).doc(product.sku).set(product);
  return product;
}

export function readServerOrder(orderId: string): Promise<Order> {
  return readOrder(getEmulatorAdmin().firestore, orderId);
}

export async function listServerOrders(patient: TestUser): Promise<Order[]> {
  const { docs } = await getOrders(getEmulatorAdmin().firestore)
    .where('userId', '==', patient.uid)
    .get();
  return docs.map(document => document.data());
}

export async function readServerOpenDate(
  patient: TestUser,
): Promise<string | null> {
  const snapshot = await getEligibilities(getEmulatorAdmin().firestore)
    .doc(patient.uid)
    .get();
  return snapshot.data()?.nextOrderOpensOn ?? null;
}

/** Returns the matching events, oldest first. */
export async function listAuditEvents(
  field: 'orderId' | 'userId' | 'actorId',
  id: string,
): Promise<AuditEvent[]> {
  const { docs } = await getAuditEvents(getEmulatorAdmin().firestore)
    .where(field, '==', id)
    .orderBy('createdAt')
    .get();
  return docs.map(document => document.data());
}
