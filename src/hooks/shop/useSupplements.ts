import { MINUTE_MS, type Product } from '@sorrel/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { fetchSupplements } from '../../services/product.service';

export const SUPPLEMENTS_QUERY_KEY = ['supplements'];

/** Prices and stock are fetched again when they are over a minute old. */
export function useSupplements(
  { isEnabled } = { isEnabled: true },
): UseQueryResult<Product[]> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: SUPPLEMENTS_QUERY_KEY,
    queryFn: () => fetchSupplements(firebase.firestore),
    staleTime: MINUTE_MS,
    enabled: isEnabled,
  });
}
