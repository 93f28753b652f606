import {
  findReorderRestriction,
  type Order,
  type ReorderRestriction,
} from '@sorrel/domain';
import { useNowMs } from '../useNowMs';
import { useOrderOverview } from './useOrderOverview';

interface ReorderStatus {
  opensOn: string | null;
  restriction: ReorderRestriction | null;
  /** The treatment order that a reorder resumes. */
  unpaidOrder: Order | null;
  canReorder: boolean;
}

export function useReorderStatus(): ReorderStatus {
  const { orders, eligibility } = useOrderOverview();
  const nowMs = useNowMs();
  const opensOn = eligibility?.nextOrderOpensOn ?? null;
  const restriction = findReorderRestriction(opensOn, orders, nowMs);
  const unpaidOrder =
    orders.find(
      ({ kind, status }) =>
        kind === 'treatment' && status === 'awaiting_payment',
    ) ?? null;
  return {
    opensOn,
    restriction,
    unpaidOrder,
    canReorder:
      restriction === null && unpaidOrder?.paymentStatus !== 'pending',
  };
}
