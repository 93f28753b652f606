import { randomUUID } from 'node:crypto';
import { CallableError, createSearchTokens } from '@sorrel/domain';
import type { Order, Product } from '@sorrel/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { isAccountDeleted } from '../accountDeletion/deletedAccounts';
import { appendAuditEvent, WEBSITE_ACTOR } from '../core/auditLog';
import { getAccounts, getStaff } from '../core/collections';
import { findAuthUser } from '../core/findAuthUser';
import { parseRequest } from '../core/parseRequest';
import type { ServerDependencies } from '../dependencies';
import { writeEligibility } from '../orders/eligibility';
import { buildUnpaidOrder, reserveOrderReference } from '../orders/newOrder';
import { getAuditSubject, getOrders } from '../orders/orderCollection';
import { requireProduct } from '../orders/priceItems';
import { getProducts } from '../products/productCollection';
import { writePatientRecords } from './patientRecords';
import { registrationSchema } from './registration';
import type { Registration } from './registration';

/** Creates the records of a website patient, with their paid first order. */
export async function registerPatient(
  dependencies: ServerDependencies,
  body: unknown,
): Promise<{ orderReference: string }> {
  const { firestore, auth } = dependencies;
  const registration = parseRequest(registrationSchema, body);
  const { uid } = registration;
  const email = await readUserEmail(auth, uid);
  if ((await getStaff(firestore).doc(uid).get()).exists) {
    throw new CallableError(
      'forbidden',
      'uid belongs to a staff member',
      'uid',
    );
  }
  // A phone wipes a deleted uid's photos whenever that uid is signed out.
  if (await isAccountDeleted(firestore, uid)) {
    throw new CallableError(
      'forbidden',
      'uid belongs to a deleted account',
      'uid',
    );
  }
  const order = await firestore.runTransaction(async transaction => {
    const account = await transaction.get(getAccounts(firestore).doc(uid));
    return account.exists
      ? readRegisteredOrder(firestore, registration)
      : insertPatient(dependencies, transaction, registration, email);
  });
  return { orderReference: order.reference };
}

async function readUserEmail(auth: Auth, uid: string): Promise<string> {
  const email = (await findAuthUser(auth, { uid }))?.email;
  if (email === undefined) {
    throw new CallableError(
      'not_found',
      'uid is not an Auth user with an email',
      'uid',
    );
  }
  return email;
}

/** A different paymentId is refused: ignoring it would lose a paid order. */
async function readRegisteredOrder(
  firestore: Firestore,
  { uid, firstOrder }: Registration,
): Promise<Order> {
  const { docs } = await getOrders(firestore)
    .where('userId', '==', uid)
    .where('paymentId', '==', firstOrder.paymentId)
    .limit(1)
    .get();
  const order = docs[0]?.data();
  if (order === undefined) {
    throw new CallableError(
      'already_registered',
      'uid is registered with a different paymentId',
      'uid',
    );
  }
  return order;
}

async function insertPatient(
  dependencies: ServerDependencies,
  transaction: Transaction,
  registration: Registration,
  email: string,
): Promise<Order> {
  const { firestore, clock } = dependencies;
  const { uid, address, firstOrder, ...personalDetails } = registration;
  const { treatmentSku } = firstOrder;
  const snapshot = await transaction.get(
    getProducts(firestore).doc(treatmentSku),
  );
  const product = requireProduct(snapshot.data(), treatmentSku, 'treatment');
  const reference = await reserveOrderReference(firestore, transaction);
  const createdAt = clock.getNowMs();
  const addressId = randomUUID();
  const order = buildFirstOrder(registration, product, {
    reference,
    addressId,
    createdAt,
  });

  writePatientRecords(
    firestore,
    transaction,
    {
      ...personalDetails,
      userId: uid,
      status: 'active',
      email,
      treatmentSku,
      searchTokens: createSearchTokens(registration.name, email),
      createdAt,
    },
    { ...address, id: addressId, country: 'GB' },
  );
  writeEligibility(firestore, transaction, {
    userId: uid,
    nextOrderOpensOn: null,
    lastApprovedOrderId: null,
    latestTreatmentOrderId: order.id,
  });
  transaction.create(getOrders(firestore).doc(order.id), order);
  appendAuditEvent(dependencies, transaction, {
    ...getAuditSubject(order),
    action: 'patient_registered',
    actor: WEBSITE_ACTOR,
  });
  return order;
}

function buildFirstOrder(
  { uid, name, address, firstOrder }: Registration,
  product: Product,
  generatedFields: Pick<Order, 'reference' | 'addressId' | 'createdAt'>,
): Order {
  const pricePence = firstOrder.totalPence ?? product.pricePence;
  return {
    ...buildUnpaidOrder({
      ...generatedFields,
      id: randomUUID(),
      userId: uid,
      patientName: name,
      kind: 'treatment',
      items: [{ sku: product.sku, name: product.name, qty: 1, pricePence }],
      totalPence: pricePence,
      supplyDays: product.supplyDays,
      checkIn: firstOrder.checkIn,
      address,
    }),
    status: 'in_review',
    paymentStatus: 'paid',
    paymentId: firstOrder.paymentId,
    paidAt: generatedFields.createdAt,
  };
}
