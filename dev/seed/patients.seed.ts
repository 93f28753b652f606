import { isReviewOverdue, TREATMENT_SUPPLY_DAYS } from '@sorrel/domain';
import type { Order } from '@sorrel/domain';
import { writePatientRecords } from '../../functions/src/integrations/patientRecords';
import {
  readEligibility,
  writeEligibility,
} from '../../functions/src/orders/eligibility';
import {
  getPastEveningMs,
  listLoginHistories,
} from './pharmacy/patientHistories';
import type { PatientHistory } from './pharmacy/patientHistories';
import {
  buildSampleAccount,
  SAMPLE_ADDRESS_ID,
  SAMPLE_CHECK_IN,
} from './pharmacy/patients';
import { TREATMENT_PRODUCT } from './pharmacy/products';
import { listQueueHistories } from './pharmacy/queueHistories';
import { applyOrderToEligibility } from './pharmacy/sampleEligibility';
import { buildSampleOrder } from './pharmacy/sampleOrder';
import { writeSampleOrder } from './pharmacy/writeSampleOrder';
import type { SeedContext } from './seedContext';

/** Seeds each patient's account, profile, address, eligibility and orders. */
export async function seedPatients(context: SeedContext): Promise<void> {
  const histories = [
    ...listLoginHistories(context.nowMs),
    ...listQueueHistories(context.nowMs),
  ];
  await Promise.all(histories.map(history => seedPatient(context, history)));
}

async function seedPatient(
  { firestore, nowMs }: SeedContext,
  history: PatientHistory,
): Promise<void> {
  const { patient, dateOfBirth, address, supplementOrder } = history;
  const orders = buildTreatmentOrders(history);
  if (supplementOrder !== undefined) {
    const { products, status, createdAt } = supplementOrder;
    orders.push(buildSampleOrder(patient, products, status, createdAt));
  }
  const registeredAt = Math.min(...orders.map(order => order.createdAt));

  await firestore.runTransaction(async transaction => {
    const eligibility = await readEligibility(
      firestore,
      transaction,
      patient.uid,
    );
    writePatientRecords(
      firestore,
      transaction,
      { ...buildSampleAccount(patient, registeredAt), dateOfBirth },
      { ...address, id: SAMPLE_ADDRESS_ID, country: 'GB' },
    );
    writeEligibility(
      firestore,
      transaction,
      orders.reduce(applyOrderToEligibility, eligibility),
    );
    for (const order of orders) {
      writeSampleOrder(firestore, transaction, {
        ...order,
        address,
        isOverdue: isReviewOverdue(order, nowMs),
      });
    }
  });
}

function buildTreatmentOrders({
  patient,
  weightsKg,
  latestOrder,
}: PatientHistory): Order[] {
  return weightsKg.map((weightKg, index) => {
    const laterOrderCount = weightsKg.length - 1 - index;
    const earlierOrder: PatientHistory['latestOrder'] = {
      status: 'delivered',
      createdAt: getPastEveningMs(
        latestOrder.createdAt,
        laterOrderCount * TREATMENT_SUPPLY_DAYS,
      ),
    };
    const { status, createdAt, answers } =
      laterOrderCount === 0 ? latestOrder : earlierOrder;
    return {
      ...buildSampleOrder(patient, [TREATMENT_PRODUCT], status, createdAt),
      checkIn: { ...SAMPLE_CHECK_IN, ...answers, weightKg },
    };
  });
}
