import { TREATMENT_PRODUCT } from '../../../../dev/seed/pharmacy/products';
import { buildSampleOrder } from '../../../../dev/seed/pharmacy/sampleOrder';
import { DAY_MS } from '../calendar/dates';
import type { Order } from './order';
import { listCurrentOrders } from './orderOverview';
import type { OrderStatus } from './orderStatus';

function buildOrder(status: OrderStatus): Order {
  return buildSampleOrder(
    { uid: 'patient', name: 'Alex Morgan' },
    [TREATMENT_PRODUCT],
    status,
    0,
  );
}

describe('listCurrentOrders', () => {
  it.each<[OrderStatus, number, number]>([
    ['dispatched', 90, 1],
    ['delivered', 4, 1],
    ['delivered', 5, 0],
    ['rejected', 28, 1],
    ['cancelled', 2, 0],
  ])(
    'given one %s order created %i days ago, lists %i',
    (status, ageDays, expectedCount) => {
      expect(
        listCurrentOrders([buildOrder(status)], ageDays * DAY_MS),
      ).toHaveLength(expectedCount);
    },
  );

  it('omits a rejected order once a newer one of its kind exists', () => {
    const newerOrder = buildOrder('in_review');

    expect(
      listCurrentOrders([newerOrder, buildOrder('rejected')], DAY_MS),
    ).toEqual([newerOrder]);
  });
});
