import { TREATMENT_PRODUCT } from '../../../../dev/seed/pharmacy/products';
import { buildSampleOrder } from '../../../../dev/seed/pharmacy/sampleOrder';
import { listOrderStages } from './orderStages';
import type { OrderStatus } from './orderStatus';

const PATIENT = { uid: 'patient', name: 'Alex Morgan' };

it.each<[OrderStatus, string[]]>([
  ['in_review', ['Paid', 'Pharmacist review']],
  ['dispatched', ['Paid', 'Pharmacist review', 'Approved', 'Dispatched']],
  ['rejected', ['Paid', 'Pharmacist review', 'Not approved']],
  ['cancelled', ['Started', 'Cancelled']],
])('lists the reached stages when status is %s', (status, expectedLabels) => {
  const order = buildSampleOrder(PATIENT, [TREATMENT_PRODUCT], status, 0);

  const reachedStages = listOrderStages(order).filter(
    ({ progress }) => progress !== 'upcoming',
  );

  expect(reachedStages.map(({ label }) => label)).toEqual(expectedLabels);
});
