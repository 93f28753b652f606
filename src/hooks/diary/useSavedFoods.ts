import type { Food } from '@sorrel/domain';
import { useMemo } from 'react';
import { useRecords } from '../sync/useRecords';

export function useSavedFoods(
  type: 'customFoods' | 'favoriteFoods',
): readonly Food[] {
  const { records } = useRecords(type);
  return useMemo(() => records.map(record => record.food), [records]);
}
