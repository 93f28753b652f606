import { REVIEW_DEADLINE_MS } from '@sorrel/domain';
import {
  collection,
  getCountFromServer,
  limit,
  query,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';
import { MAX_QUEUE_COUNT } from '../helpers/formats';

export interface QueueCounts {
  review: number;
  overdue: number;
  dispatch: number;
  unanswered: number;
  failedRefunds: number;
}

export async function fetchQueueCounts(
  firestore: Firestore,
  nowMs: number,
): Promise<QueueCounts> {
  async function countDocuments(
    path: string,
    ...filters: QueryConstraint[]
  ): Promise<number> {
    const snapshot = await getCountFromServer(
      query(collection(firestore, path), ...filters, limit(MAX_QUEUE_COUNT)),
    );
    return snapshot.data().count;
  }

  const inReview = where('status', '==', 'in_review');
  const [review, overdue, dispatch, unanswered, failedRefunds] =
    await Promise.all([
      countDocuments('orders', inReview),
      countDocuments(
        'orders',
        inReview,
        where('paidAt', '<', nowMs - REVIEW_DEADLINE_MS),
      ),
      countDocuments('orders', where('status', '==', 'approved')),
      countDocuments('threads', where('awaitingReplySince', '>', 0)),
      countDocuments('orders', where('paymentStatus', '==', 'refund_failed')),
    ]);
  return { review, overdue, dispatch, unanswered, failedRefunds };
}
