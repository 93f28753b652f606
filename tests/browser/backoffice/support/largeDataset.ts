import { MINUTE_MS, ORDER_STATUSES, type Order } from '@sorrel/domain';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import { writeMessages } from '../../../../dev/seed/messageDocuments';
import {
  buildSampleAccount,
  type SamplePatient,
} from '../../../../dev/seed/pharmacy/patients';
import { TREATMENT_PRODUCT } from '../../../../dev/seed/pharmacy/products';
import { buildSampleOrder } from '../../../../dev/seed/pharmacy/sampleOrder';
import { getAuditEvents } from '../../../../functions/src/core/auditLog';
import { getAccounts } from '../../../../functions/src/core/collections';
import { getThreads } from '../../../../functions/src/messages/collections';
import { getProducts } from '../../../../functions/src/products/productCollection';

const ORDER_COUNT = 10_000;
const PATIENT_COUNT = 2000;
/** The number of products, and of patient-0's orders, messages and audit events. */
const LONG_LIST_LENGTH = 150;
/** The pages show only this many of the newest and of the oldest orders. */
const COMPLETE_ORDER_COUNT = 250;
const BATCH_SIZE = 250;
const NEWEST_TIMESTAMP_MS = Date.now();

/** A greater index is older. */
function getTimestampMs(index: number): number {
  return NEWEST_TIMESTAMP_MS - index * 5 * MINUTE_MS;
}

function buildPatient(index: number): SamplePatient {
  return {
    uid: `patient-${index}`,
    name: `Patient ${index}`,
    email: `patient${index}@example.com`,
  };
}

/** An order that no page shows has only the fields that lists filter and sort by, which is faster to write. */
function buildOrder(index: number): Partial<Order> {
  // The offset makes order-0 in_review and order-1 approved.
  const status =
    ORDER_STATUSES[(index + 1) % ORDER_STATUSES.length] ?? 'delivered';
  const createdAt = getTimestampMs(index);
  if (
    index >= COMPLETE_ORDER_COUNT &&
    index < ORDER_COUNT - COMPLETE_ORDER_COUNT
  ) {
    return { status, createdAt, paidAt: createdAt };
  }
  const patient = buildPatient(
    index < LONG_LIST_LENGTH ? 0 : index % PATIENT_COUNT,
  );
  return {
    ...buildSampleOrder(patient, [TREATMENT_PRODUCT], status, createdAt),
    id: `order-${index}`,
    reference: `SR-${100_000 + index}`,
  };
}

export async function writeLargeDataset(firestore: Firestore): Promise<void> {
  async function writeDocuments(
    count: number,
    addWrites: (batch: WriteBatch, index: number) => void,
  ): Promise<void> {
    for (let start = 0; start < count; start += BATCH_SIZE) {
      const batch = firestore.batch();
      for (
        let index = start;
        index < Math.min(start + BATCH_SIZE, count);
        index += 1
      ) {
        addWrites(batch, index);
      }
      await batch.commit();
    }
  }

  await writeDocuments(ORDER_COUNT, (batch, index) => {
    batch.set(firestore.doc(`orders/order-${index}`), buildOrder(index));
  });

  await writeDocuments(PATIENT_COUNT, (batch, index) => {
    const patient = buildPatient(index);
    batch.set(
      getAccounts(firestore).doc(patient.uid),
      buildSampleAccount(patient, getTimestampMs(index)),
    );
    batch.set(getThreads(firestore).doc(patient.uid), {
      userId: patient.uid,
      patientName: patient.name,
      lastMessageId: 'message',
      lastMessageAt: getTimestampMs(index),
      lastMessagePreview: 'Hello',
      lastSender: 'patient',
      awaitingReplySince: getTimestampMs(index),
      closedMessageId: null,
      staffUnreadCount: 0,
    });
  });

  await writeDocuments(LONG_LIST_LENGTH, (batch, index) => {
    const sku = `SKU-${100 + index}`;
    batch.set(getProducts(firestore).doc(sku), {
      ...TREATMENT_PRODUCT,
      sku,
      imageId: null,
    });
    batch.set(getAuditEvents(firestore).doc(`event-${index}`), {
      id: `event-${index}`,
      action: 'order_updated',
      createdAt: getTimestampMs(index),
      actorId: null,
      actorName: 'Patient',
      userId: 'patient-0',
      patientName: 'Patient 0',
      orderId: 'order-0',
      orderReference: 'SR-100000',
      detail: null,
      note: null,
    });
  });

  await writeMessages(
    firestore,
    'patient-0',
    Array.from({ length: LONG_LIST_LENGTH }, (_value, index) => ({
      author: 'patient',
      body: `Message ${index}`,
      sentAt: getTimestampMs(index),
    })),
  );
}
