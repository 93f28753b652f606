import {
  appendServerFoods,
  buildOwnFoodIndex,
  normalizeBarcode,
  parseFoodQuery,
  searchLocalFoods,
  type Food,
  type FoodGroup,
  type FoodQuery,
} from '@sorrel/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { loadBundledFoodIndex } from '../../services/bundledFoods.service';
import { useBarcodeSearch } from './useBarcodeSearch';
import {
  useServerFoodSearch,
  type ServerFoodSearch,
} from './useServerFoodSearch';

export interface FoodSearch extends FoodQuery {
  /** Normalized, if the whole query is a barcode. */
  barcode: string | null;
  /** In display order. No group is empty. */
  groups: FoodGroup[];
  /**
   * "idle" without search text and "searching" while more rows may arrive.
   * With "offline" or "failed", `groups` has only the foods on the phone.
   */
  status: 'idle' | ServerFoodSearch['status'];
  retrySearch: () => void;
}

function useTextSearch(
  query: string,
  ownFoods: readonly Food[],
): Omit<FoodSearch, 'barcode'> {
  const { searchText, amount } = useMemo(() => parseFoodQuery(query), [query]);
  const { data: catalogIndex } = useQuery({
    queryKey: ['bundledFoodIndex'],
    queryFn: loadBundledFoodIndex,
    networkMode: 'always',
    staleTime: Infinity,
  });
  const ownIndex = useMemo(() => buildOwnFoodIndex(ownFoods), [ownFoods]);
  const server = useServerFoodSearch(searchText);

  const localGroups = useMemo(
    () =>
      catalogIndex === undefined
        ? null
        : searchLocalFoods(catalogIndex, ownIndex, searchText),
    [catalogIndex, ownIndex, searchText],
  );
  // The server's rows wait for the local rows, which would otherwise push them down.
  const groups = useMemo(
    () =>
      localGroups === null ? [] : appendServerFoods(localGroups, server.foods),
    [localGroups, server.foods],
  );

  const activeStatus = localGroups === null ? 'searching' : server.status;
  return {
    searchText,
    amount,
    groups,
    status: searchText === '' ? 'idle' : activeStatus,
    retrySearch: server.retrySearch,
  };
}

/**
 * Searches for `query`: a barcode, or a food with an optional amount. `ownFoods`
 * is a memoized list of the patient's favourite, custom and recent foods.
 */
export function useFoodSearch(
  query: string,
  ownFoods: readonly Food[],
): FoodSearch {
  const barcode = normalizeBarcode(query);
  const textSearch = useTextSearch(barcode === null ? query : '', ownFoods);
  const barcodeSearch = useBarcodeSearch(barcode, ownFoods);
  return barcode === null
    ? { ...textSearch, barcode }
    : { ...barcodeSearch, barcode, searchText: '', amount: null };
}
