import type { Food, FoodGroup } from '@sorrel/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../../context/ServicesContext';
import { lookUpBarcode } from '../../services/food.service';
import { useIsOnline } from '../useIsOnline';
import type { ServerFoodSearch } from './useServerFoodSearch';

interface BarcodeSearch extends Omit<ServerFoodSearch, 'foods'> {
  groups: FoodGroup[];
}

/** Looks up a normalized `barcode` that was typed as a query. Does nothing for null. */
export function useBarcodeSearch(
  barcode: string | null,
  ownFoods: readonly Food[],
): BarcodeSearch {
  const services = useServices();
  const isOnline = useIsOnline();
  const {
    data: lookup,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['barcodeSearch', barcode, isOnline],
    queryFn:
      barcode === null ? skipToken : () => lookUpBarcode(services, barcode, []),
    networkMode: 'always',
  });

  const groups = useMemo((): FoodGroup[] => {
    const foods = ownFoods.filter(
      food => barcode !== null && food.barcode === barcode,
    );
    if (foods.length > 0) {
      return [{ kind: 'own', foods }];
    }
    return lookup?.status === 'found'
      ? [{ kind: 'branded', foods: [lookup.food] }]
      : [];
  }, [barcode, ownFoods, lookup]);

  function getStatus(): BarcodeSearch['status'] {
    if (groups.length > 0) {
      return 'complete';
    }
    if (lookup === undefined || isFetching) {
      return 'searching';
    }
    return lookup.status === 'offline' || lookup.status === 'failed'
      ? lookup.status
      : 'complete';
  }

  return { groups, status: getStatus(), retrySearch: () => refetch() };
}
