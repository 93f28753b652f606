import { isReviewOverdue, REVIEW_DEADLINE_MS } from '@sorrel/domain';
import type { Order } from '@sorrel/domain';
import { SYSTEM_ACTOR } from '../core/auditLog';
import { forEachPage } from '../core/forEachPage';
import type { ServerDependencies } from '../dependencies';
import { getOrders } from './orderCollection';
import { updateOrder } from './updateOrder';

export async function flagOverdueReviews(
  dependencies: ServerDependencies,
): Promise<void> {
  const { firestore, clock } = dependencies;
  const overdueOrders = getOrders(firestore)
    .where('status', '==', 'in_review')
    .where('isOverdue', '==', false)
    .where('paidAt', '<', clock.getNowMs() - REVIEW_DEADLINE_MS)
    .orderBy('paidAt');
  await forEachPage(overdueOrders, documents =>
    Promise.all(documents.map(({ id }) => flagOrder(dependencies, id))),
  );
}

function flagOrder(
  dependencies: ServerDependencies,
  orderId: string,
): Promise<Order> {
  return updateOrder(dependencies, SYSTEM_ACTOR, orderId, order => {
    if (
      order.isOverdue ||
      !isReviewOverdue(order, dependencies.clock.getNowMs())
    ) {
      return null;
    }
    return { action: 'review_overdue', fields: { isOverdue: true } };
  });
}
