import { useMemo } from 'react';
import { useLocation, useNavigate, useSearchParams } from 'react-router';
import * as v from 'valibot';
import { cursorSchema } from '../services/paging';
import { createPaging, type Paging } from './usePaging';

const historyStateSchema = v.fallback(
  v.object({ searchText: v.string(), cursors: v.array(cursorSchema) }),
  { searchText: '', cursors: [] },
);

export interface ListState {
  /** The `filter` URL parameter, not yet validated. */
  filter: string | null;
  searchText: string;
  paging: Paging;
  setFilter: (filter: string) => void;
  setSearchText: (searchText: string) => void;
}

/**
 * Keeps a page's list in the browser's history, so Back and reload restore it.
 * Search text and cursors can name a patient, so they stay out of the URL.
 */
export function useListState(): ListState {
  const location = useLocation();
  const navigate = useNavigate();
  const [searchParams] = useSearchParams();
  const currentUrl = location.pathname + location.search;

  // Each navigation clones the state. Comparing its JSON keeps the list's listener open.
  const stateJson = JSON.stringify(location.state ?? null);
  const { searchText, cursors } = useMemo(
    () => v.parse(historyStateSchema, JSON.parse(stateJson)),
    [stateJson],
  );

  return {
    filter: searchParams.get('filter'),
    searchText,
    paging: createPaging(cursors, newCursors => {
      void navigate(currentUrl, { state: { searchText, cursors: newCursors } });
    }),
    setFilter: filter => {
      void navigate(`${location.pathname}?filter=${filter}`, {
        state: { searchText, cursors: [] },
      });
    },
    setSearchText: newSearchText => {
      void navigate(currentUrl, {
        state: { searchText: newSearchText, cursors: [] },
        replace: true,
      });
    },
  };
}
