import { isServerSearchText, type Food } from '@sorrel/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { searchServerFoods } from '../../services/food.service';
import { useIsOnline } from '../useIsOnline';

export interface ServerFoodSearch {
  foods: readonly Food[];
  status: 'searching' | 'complete' | 'offline' | 'failed';
  retrySearch: () => void;
}

const DEBOUNCE_MS = 250;
const NO_FOODS: readonly Food[] = [];

/** Debounces `searchText`, keeps one request in flight, and returns results only for the current text. */
export function useServerFoodSearch(searchText: string): ServerFoodSearch {
  const { firebase } = useServices();
  const isOnline = useIsOnline();
  const [requestedText, setRequestedText] = useState('');
  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: ['foodSearch', requestedText],
    queryFn: () => searchServerFoods(firebase, requestedText),
    enabled: isOnline && isServerSearchText(requestedText),
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
  });

  useEffect(() => {
    if (isFetching) {
      return undefined;
    }
    const timer = setTimeout(() => setRequestedText(searchText), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchText, isFetching]);

  const isCurrent = requestedText === searchText;
  const foods = isCurrent ? data : undefined;

  function getStatus(): ServerFoodSearch['status'] {
    if (foods !== undefined || !isServerSearchText(searchText)) {
      return 'complete';
    }
    if (!isOnline) {
      return 'offline';
    }
    return isCurrent && isError && !isFetching ? 'failed' : 'searching';
  }

  return {
    foods: foods ?? NO_FOODS,
    status: getStatus(),
    retrySearch: () => refetch({ cancelRefetch: false }),
  };
}
