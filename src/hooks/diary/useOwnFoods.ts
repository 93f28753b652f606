import {
  listRecentFoods,
  refreshCustomFoods,
  type Food,
  type FoodEntry,
  type MeasuredFood,
} from '@sorrel/domain';
import { useMemo, useState } from 'react';
import { useRecentEntries } from './useRecentEntries';
import { useSavedFoods } from './useSavedFoods';

export interface OwnFoods {
  favoriteFoods: readonly Food[];
  recentFoods: readonly MeasuredFood[];
  customFoods: readonly Food[];
  /** The three lists together, each food once. */
  allFoods: readonly Food[];
  isLoading: boolean;
}

/** The recent foods are those at mount, so that logging one does not move rows. */
export function useOwnFoods(): OwnFoods {
  const { records, isLoading, hasPulled } = useRecentEntries();
  const [initialEntries, setInitialEntries] = useState<
    readonly FoodEntry[] | null
  >(null);
  if (
    initialEntries === null &&
    !isLoading &&
    (hasPulled || records.length > 0)
  ) {
    setInitialEntries(records);
  }
  const savedFavorites = useSavedFoods('favoriteFoods');
  const customFoods = useSavedFoods('customFoods');
  const isInitialLoad = isLoading && initialEntries === null;

  return useMemo(() => {
    const favoriteFoods = savedFavorites.map(
      food => customFoods.find(({ id }) => id === food.id) ?? food,
    );
    const recentFoods = refreshCustomFoods(
      listRecentFoods(initialEntries ?? []),
      customFoods,
    );
    const foods = [
      ...favoriteFoods,
      ...recentFoods.map(item => item.food),
      ...customFoods,
    ];
    const allFoods = [...new Map(foods.map(food => [food.id, food])).values()];
    return {
      favoriteFoods,
      recentFoods,
      customFoods,
      allFoods,
      isLoading: isInitialLoad,
    };
  }, [initialEntries, savedFavorites, customFoods, isInitialLoad]);
}
