import { randomUUID } from 'node:crypto';
import {
  addDaysToDate,
  getUkDate,
  registerPushTokenCallable,
  requestSignInCodeCallable,
  sendStaffMessageCallable,
  setNextOrderDateCallable,
  type OrderStatus,
} from '@sorrel/domain';
import { hashText } from '../../functions/src/core/hashText';
import { refreshThread } from '../../functions/src/messages/refreshThread';
import { saveTestMessage } from './testMessages';
import { createTestOrder } from './testOrders';
import { createTestRecords } from './testRecords';
import { createTestServer } from './testServer';
import { createTestPatient, createTestStaff, type TestUser } from './testUsers';

export interface PatientWithHistory extends TestUser {
  /** A unique text in the name, the address and all free text. */
  marker: string;
  /** The uid, the email, its hash and the marker. */
  personalTexts: string[];
}

const server = createTestServer();
const { firestore } = server.dependencies;

/** Creates a patient who has used every feature that stores data on the server. */
export async function createPatientWithHistory(): Promise<PatientWithHistory> {
  const patient = await createPatientWithOrders([
    'delivered',
    'rejected',
    'in_review',
  ]);
  await addPharmacyContact(patient, patient.marker);
  return patient;
}

/**
 * Creates a patient with data for every step of a deletion. The thread has no
 * messages, because their triggers hold locks in the emulator for seconds.
 */
export async function createPatientWithShortHistory(): Promise<PatientWithHistory> {
  const patient = await createPatientWithOrders(['in_review']);
  await firestore
    .doc(`threads/${patient.uid}`)
    .set({ patientName: patient.name });
  return patient;
}

async function createPatientWithOrders(
  orderStatuses: OrderStatus[],
): Promise<PatientWithHistory> {
  const marker = randomUUID().replaceAll('-', '').slice(0, 20);
  const patient = await createTestPatient({ name: `Alex ${marker}` });
  await writeSyncedRecords(patient, marker);
  for (const status of orderStatuses) {
    await createPersonalOrder(patient, status, marker);
  }
  await server.call(registerPushTokenCallable, patient, {
    token: `token-${marker}`,
  });
  await server.call(
    requestSignInCodeCallable,
    null,
    { email: patient.email },
    randomUUID(),
  );
  return {
    ...patient,
    marker,
    personalTexts: [
      patient.uid,
      patient.email,
      hashText(patient.email),
      marker,
    ],
  };
}

async function writeSyncedRecords(
  { uid, email, name }: TestUser,
  marker: string,
) {
  const { profile, messages, ...recordsByCollection } = createTestRecords(uid);
  recordsByCollection.addresses.line1 = `1 ${marker} Road`;
  const batch = firestore.batch();
  batch.set(firestore.doc(`users/${uid}`), {
    ...profile,
    email,
    displayName: name,
  });
  for (const [collectionId, record] of Object.entries(recordsByCollection)) {
    batch.set(firestore.doc(`users/${uid}/${collectionId}/${record.id}`), {
      ...record,
      userId: uid,
    });
  }
  await batch.commit();
}

async function createPersonalOrder(
  patient: TestUser,
  status: OrderStatus,
  marker: string,
) {
  const order = await createTestOrder(patient, status);
  await firestore.doc(`orders/${order.id}`).update({
    'address.line1': `1 ${marker} Road`,
    'checkIn.note': `Note ${marker}`,
    trackingNumber: order.trackingNumber && marker,
    rejectionReason: order.rejectionReason && `Reason ${marker}`,
  });
}

async function addPharmacyContact({ uid: userId }: TestUser, marker: string) {
  const pharmacist = await createTestStaff('pharmacist');
  const lastMessageId = await saveTestMessage(userId, {
    body: `Question ${marker}`,
  });
  await server.call(sendStaffMessageCallable, pharmacist, {
    userId,
    messageId: randomUUID(),
    lastMessageId,
    body: `Answer ${marker}`,
  });
  await refreshThread(firestore, userId);
  await server.call(setNextOrderDateCallable, pharmacist, {
    userId,
    nextOrderOpensOn: addDaysToDate(getUkDate(Date.now()), 14),
    reason: `Holiday ${marker}`,
  });
}
