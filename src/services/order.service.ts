import {
  ORDER_KINDS,
  orderOverviewSchema,
  orderSchema,
  type Order,
  type OrderKind,
  type OrderOverview,
} from '@sorrel/domain';
import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';
import * as v from 'valibot';
import type { Unsubscribe } from '../platform/unsubscribe';

/** With the eligibility document, a launch reads at most 10 documents. */
const LIVE_ORDER_COUNTS: Record<OrderKind, number> = {
  treatment: 3,
  supplements: 6,
};
export const ORDER_PAGE_SIZE = 20;

// Without this option, a server result that equals the cached one raises no event.
const LISTENER_OPTIONS = { includeMetadataChanges: true };

export interface OrderPage {
  orders: Order[];
  /** null on the last page. */
  nextCursor: QueryDocumentSnapshot | null;
}

/**
 * Reports only server results. Offline, Firestore raises snapshots from its
 * in-memory cache, which is empty after a launch.
 */
export function subscribeToOrderOverview(
  firestore: Firestore,
  userId: string,
  onOverview: (overview: OrderOverview) => void,
  onError: (error: Error) => void,
): Unsubscribe {
  const results: Partial<Record<OrderKind, unknown[]>> & {
    eligibility?: unknown;
  } = {};

  function reportResults(): void {
    const { treatment, supplements, eligibility } = results;
    if (!treatment || !supplements || eligibility === undefined) {
      return;
    }
    const overview = v.safeParse(orderOverviewSchema, {
      orders: [...treatment, ...supplements],
      eligibility,
    });
    if (overview.success) {
      overview.output.orders.sort(
        (first, second) => second.createdAt - first.createdAt,
      );
      onOverview(overview.output);
    } else {
      onError(new v.ValiError(overview.issues));
    }
  }

  const orderSubscriptions = ORDER_KINDS.map(kind =>
    onSnapshot(
      query(
        createOrderQuery(firestore, userId),
        where('kind', '==', kind),
        limit(LIVE_ORDER_COUNTS[kind]),
      ),
      LISTENER_OPTIONS,
      snapshot => {
        if (!snapshot.metadata.fromCache) {
          results[kind] = listDocumentData(snapshot);
          reportResults();
        }
      },
      onError,
    ),
  );
  const unsubscribeEligibility = onSnapshot(
    doc(firestore, 'eligibility', userId),
    LISTENER_OPTIONS,
    snapshot => {
      if (!snapshot.metadata.fromCache) {
        results.eligibility = snapshot.data() ?? null;
        reportResults();
      }
    },
    onError,
  );
  return () => {
    orderSubscriptions.forEach(unsubscribe => unsubscribe());
    unsubscribeEligibility();
  };
}

export async function fetchOrderPage(
  firestore: Firestore,
  userId: string,
  cursor: OrderPage['nextCursor'],
): Promise<OrderPage> {
  const pageQuery = query(
    createOrderQuery(firestore, userId),
    limit(ORDER_PAGE_SIZE),
  );
  const snapshot = await getDocsFromServer(
    cursor === null ? pageQuery : query(pageQuery, startAfter(cursor)),
  );
  return {
    orders: v.parse(v.array(orderSchema), listDocumentData(snapshot)),
    nextCursor: snapshot.docs[ORDER_PAGE_SIZE - 1] ?? null,
  };
}

function createOrderQuery(firestore: Firestore, userId: string): Query {
  return query(
    collection(firestore, 'orders'),
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
  );
}

function listDocumentData(snapshot: QuerySnapshot): unknown[] {
  return snapshot.docs.map(document => document.data());
}
