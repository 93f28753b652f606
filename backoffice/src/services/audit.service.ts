import {
  auditEventSchema,
  normalizeOrderReference,
  type AuditEvent,
} from '@sorrel/domain';
import { collection, query, where, type Firestore } from 'firebase/firestore';
import { observePage, type Cursor, type Page, type Sort } from './paging';
import { observePageByPatient, type SearchPage } from './patient.service';
import type { Subscribe } from './subscription';

const ORDER_EVENTS_PAGE_SIZE = 10;
const NEWEST_FIRST: Sort = { field: 'createdAt', direction: 'desc' };

interface AuditListOptions {
  action: string | null;
  searchText: string;
  cursor: Cursor | null;
}

export function observeAuditEvents(
  firestore: Firestore,
  { action, searchText, cursor }: AuditListOptions,
): Subscribe<SearchPage<AuditEvent>> {
  const filters = action === null ? [] : [where('action', '==', action)];
  const filteredQuery = query(collection(firestore, 'auditEvents'), ...filters);
  const options = { schema: auditEventSchema, sort: NEWEST_FIRST, cursor };
  const reference = normalizeOrderReference(searchText);
  if (reference !== null) {
    return observePage(
      query(filteredQuery, where('orderReference', '==', reference)),
      options,
    );
  }
  return observePageByPatient(filteredQuery, searchText, options);
}

export function observeOrderEvents(
  firestore: Firestore,
  orderId: string,
  cursor: Cursor | null,
): Subscribe<Page<AuditEvent>> {
  return observePage(
    query(
      collection(firestore, 'auditEvents'),
      where('orderId', '==', orderId),
    ),
    {
      schema: auditEventSchema,
      sort: NEWEST_FIRST,
      cursor,
      pageSize: ORDER_EVENTS_PAGE_SIZE,
    },
  );
}
