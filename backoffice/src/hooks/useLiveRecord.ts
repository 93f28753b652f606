import { documentIdSchema } from '@sorrel/domain';
import type { Firestore } from 'firebase/firestore';
import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import { observeConstant, type Subscribe } from '../services/subscription';
import { useSubscription, type LiveResult } from './useSubscription';

/** The data is null when the record does not exist, or when id is absent or malformed. */
export function useLiveRecord<T>(
  observeRecord: (firestore: Firestore, id: string) => Subscribe<T | null>,
  id: string | null | undefined,
): LiveResult<T | null> {
  const { firestore } = useServices();
  return useSubscription(
    useMemo(
      () =>
        documentIdSchema.isValidSync(id)
          ? observeRecord(firestore, id)
          : observeConstant(null),
      [observeRecord, firestore, id],
    ),
  );
}
