import {
  normalizeOrderReference,
  orderSchema,
  type Order,
  type OrderStatus,
} from '@sorrel/domain';
import {
  collection,
  doc,
  limit,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import * as v from 'valibot';
import { observePage, type Cursor, type Page, type Sort } from './paging';
import { observePageByPatient, type SearchPage } from './patient.service';
import {
  mapSubscription,
  observeDocument,
  observeQuery,
  type Subscribe,
} from './subscription';

const PATIENT_ORDERS_PAGE_SIZE = 5;
const TREATMENT_HISTORY_LENGTH = 12;
const NEWEST_FIRST: Sort = { field: 'createdAt', direction: 'desc' };
const LONGEST_WAIT_FIRST: Sort = { field: 'paidAt', direction: 'asc' };

export type OrderFilter = OrderStatus | 'refund_failed' | 'all';
export type OrderSort = 'newestFirst' | 'longestWaitFirst';

interface OrderListOptions {
  filter: OrderFilter;
  sortOrder: OrderSort;
  /** An order reference, or the start of a patient's name or email. */
  searchText: string;
  cursor: Cursor | null;
}

export function observeOrder(
  firestore: Firestore,
  orderId: string,
): Subscribe<Order | null> {
  return observeDocument(doc(firestore, 'orders', orderId), orderSchema);
}

export function observeOrders(
  firestore: Firestore,
  { filter, sortOrder, searchText, cursor }: OrderListOptions,
): Subscribe<SearchPage<Order>> {
  const filteredQuery = createFilteredQuery(firestore, filter);
  const reference = normalizeOrderReference(searchText);
  if (reference !== null) {
    return observeQuery(
      query(filteredQuery, where('reference', '==', reference), limit(1)),
      snapshots => ({
        items: snapshots.map(snapshot => v.parse(orderSchema, snapshot.data())),
        nextCursor: null,
      }),
    );
  }
  const sort = sortOrder === 'newestFirst' ? NEWEST_FIRST : LONGEST_WAIT_FIRST;
  return observePageByPatient(filteredQuery, searchText, {
    schema: orderSchema,
    sort,
    cursor,
  });
}

export function observePatientOrders(
  firestore: Firestore,
  userId: string,
  createdBeforeMs: number,
  cursor: Cursor | null,
): Subscribe<Page<Order>> {
  return observePage(
    query(
      collection(firestore, 'orders'),
      where('userId', '==', userId),
      where('createdAt', '<', createdBeforeMs),
    ),
    {
      schema: orderSchema,
      sort: NEWEST_FIRST,
      cursor,
      pageSize: PATIENT_ORDERS_PAGE_SIZE,
    },
  );
}

/** Emits the latest treatment orders paid before paidBeforeMs, newest first. */
export function observeTreatmentHistory(
  firestore: Firestore,
  userId: string,
  paidBeforeMs: number,
): Subscribe<Order[]> {
  const subscribe = observePage(
    query(
      collection(firestore, 'orders'),
      where('userId', '==', userId),
      where('kind', '==', 'treatment'),
      where('paidAt', '<', paidBeforeMs),
    ),
    {
      schema: orderSchema,
      sort: { field: 'paidAt', direction: 'desc' },
      cursor: null,
      pageSize: TREATMENT_HISTORY_LENGTH,
    },
  );
  return mapSubscription(subscribe, page => page.items);
}

function createFilteredQuery(firestore: Firestore, filter: OrderFilter): Query {
  const orders = collection(firestore, 'orders');
  if (filter === 'all') {
    return orders;
  }
  const field = filter === 'refund_failed' ? 'paymentStatus' : 'status';
  return query(orders, where(field, '==', filter));
}
