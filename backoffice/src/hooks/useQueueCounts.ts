import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import {
  fetchQueueCounts,
  type QueueCounts,
} from '../services/queueCount.service';

export const QUEUE_COUNTS_QUERY_KEY = ['queueCounts'];
const POLL_INTERVAL_MS = 15_000;

/** Returns null until the first poll succeeds. A failed poll keeps the previous counts. */
export function useQueueCounts(): QueueCounts | null {
  const { firestore, clock } = useServices();
  const { data } = useQuery({
    queryKey: QUEUE_COUNTS_QUERY_KEY,
    queryFn: () => fetchQueueCounts(firestore, clock.getNowMs()),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return data ?? null;
}
