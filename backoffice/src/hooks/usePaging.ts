import { useState } from 'react';
import type { Cursor } from '../services/paging';

export interface Paging {
  cursor: Cursor | null;
  pageNumber: number;
  showNextPage: (nextCursor: Cursor) => void;
  showPreviousPage: () => void;
}

/** cursors holds one cursor for each page after the first, up to the current page. */
export function createPaging(
  cursors: Cursor[],
  setCursors: (cursors: Cursor[]) => void,
): Paging {
  return {
    cursor: cursors.at(-1) ?? null,
    pageNumber: cursors.length + 1,
    showNextPage: nextCursor => setCursors([...cursors, nextCursor]),
    showPreviousPage: () => setCursors(cursors.slice(0, -1)),
  };
}

/** Paging for a list inside a card, which adds no history entries. */
export function usePaging(): Paging {
  const [cursors, setCursors] = useState<Cursor[]>([]);
  return createPaging(cursors, setCursors);
}
