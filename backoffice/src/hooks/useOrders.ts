import type { Order } from '@sorrel/domain';
import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import {
  observeOrders,
  observeTreatmentHistory,
  type OrderFilter,
  type OrderSort,
} from '../services/order.service';
import type { SearchPage } from '../services/patient.service';
import { observeConstant } from '../services/subscription';
import type { ListState } from './useListState';
import { useSubscription, type LiveResult } from './useSubscription';

export function useOrders(
  filter: OrderFilter,
  sortOrder: OrderSort,
  { searchText, paging: { cursor } }: ListState,
): LiveResult<SearchPage<Order>> {
  const { firestore } = useServices();
  return useSubscription(
    useMemo(
      () => observeOrders(firestore, { filter, sortOrder, searchText, cursor }),
      [firestore, filter, sortOrder, searchText, cursor],
    ),
  );
}

/** Returns the patient's paid treatment orders before order, newest first. */
export function useTreatmentHistory({
  userId,
  createdAt,
}: Order): LiveResult<Order[]> {
  const { firestore } = useServices();
  return useSubscription(
    useMemo(
      () =>
        userId === null
          ? observeConstant<Order[]>([])
          : observeTreatmentHistory(firestore, userId, createdAt),
      [firestore, userId, createdAt],
    ),
  );
}
