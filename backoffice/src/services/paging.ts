import {
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  type OrderByDirection,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import * as v from 'valibot';
import { observeQuery, type Subscribe } from './subscription';

const DEFAULT_PAGE_SIZE = 25;

/** The sort value and id of the last document on the previous page. */
export const cursorSchema = v.tuple([
  v.union([v.string(), v.number()]),
  v.string(),
]);
export type Cursor = v.InferOutput<typeof cursorSchema>;

export interface Page<T> {
  items: T[];
  nextCursor: Cursor | null;
}

export interface Sort {
  field: string;
  direction: OrderByDirection;
}

export interface PageOptions<T> {
  schema: v.GenericSchema<unknown, T>;
  sort: Sort;
  cursor: Cursor | null;
  pageSize?: number;
}

/** Reads pageSize + 1 documents; the extra one shows that a next page exists. */
export function observePage<T>(
  filteredQuery: Query,
  { schema, sort, cursor, pageSize = DEFAULT_PAGE_SIZE }: PageOptions<T>,
): Subscribe<Page<T>> {
  function createCursor(snapshot: QueryDocumentSnapshot): Cursor {
    return v.parse(cursorSchema, [snapshot.get(sort.field), snapshot.id]);
  }

  const pageQuery = query(
    filteredQuery,
    orderBy(sort.field, sort.direction),
    orderBy(documentId(), sort.direction),
    ...(cursor ? [startAfter(...cursor)] : []),
    limit(pageSize + 1),
  );
  return observeQuery(pageQuery, snapshots => {
    const pageSnapshots = snapshots.slice(0, pageSize);
    const lastSnapshot = pageSnapshots.at(-1);
    const hasNextPage = snapshots.length > pageSize;
    return {
      items: pageSnapshots.map(snapshot => v.parse(schema, snapshot.data())),
      nextCursor:
        hasNextPage && lastSnapshot ? createCursor(lastSnapshot) : null,
    };
  });
}
