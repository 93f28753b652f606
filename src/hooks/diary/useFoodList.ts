import { useDeferredValue, useMemo } from 'react';
import { useFoodSearch, type FoodSearch } from '../foods/useFoodSearch';
import {
  buildFoodListRows,
  listOwnFoodSections,
  type FoodListRow,
} from './foodListRows';
import { useOwnFoods } from './useOwnFoods';

export interface FoodList extends Pick<
  FoodSearch,
  'status' | 'searchText' | 'barcode' | 'retrySearch'
> {
  rows: FoodListRow[];
}

/** Returns the results for query, or the patient's own foods while it is empty. */
export function useFoodList(query: string): FoodList {
  const ownFoods = useOwnFoods();
  const { groups, amount, status, searchText, barcode, retrySearch } =
    useFoodSearch(useDeferredValue(query), ownFoods.allFoods);
  const isIdle = status === 'idle';
  const rows = useMemo(
    () =>
      buildFoodListRows(
        isIdle ? listOwnFoodSections(ownFoods) : groups,
        { searchText, amount },
        ownFoods.recentFoods,
      ),
    [isIdle, ownFoods, groups, searchText, amount],
  );
  return {
    rows,
    status: ownFoods.isLoading ? 'searching' : status,
    searchText,
    barcode,
    retrySearch,
  };
}
