import {
  refreshCustomFoods,
  type Food,
  type MeasuredFood,
} from '@sorrel/domain';
import { useMemo } from 'react';
import { useRecentFoods } from './useRecentFoods';
import { useSavedFoods } from './useSavedFoods';

export interface OwnFoods {
  favoriteFoods: readonly Food[];
  recentFoods: readonly MeasuredFood[];
  customFoods: readonly Food[];
  /** The three lists together, each food once. */
  allFoods: readonly Food[];
  isLoading: boolean;
}

export function useOwnFoods(): OwnFoods {
  const loggedFoods = useRecentFoods();
  const savedFavorites = useSavedFoods('favoriteFoods');
  const customFoods = useSavedFoods('customFoods');

  return useMemo(() => {
    const favoriteFoods = savedFavorites.map(
      food => customFoods.find(({ id }) => id === food.id) ?? food,
    );
    const recentFoods = refreshCustomFoods(loggedFoods ?? [], customFoods);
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
      isLoading: loggedFoods === undefined,
    };
  }, [loggedFoods, savedFavorites, customFoods]);
}
