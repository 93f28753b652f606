import {
  getDefaultAmount,
  isAmountInRange,
  resolveQueryAmount,
  resolveSizeWord,
  type Food,
  type FoodAmount,
  type FoodGroup,
  type FoodQuery,
  type MeasuredFood,
} from '@sorrel/domain';
import type { OwnFoods } from './useOwnFoods';

const RECENT_FOOD_LIMIT = 30;

export type FoodSectionKind =
  FoodGroup['kind'] | 'favorite' | 'recent' | 'custom';

interface FoodSection {
  kind: FoodSectionKind;
  foods: readonly Food[];
}

export interface FoodListRow extends MeasuredFood {
  sectionKind: FoodSectionKind;
  isFirst: boolean;
  isLast: boolean;
  /** False when the typed amount is out of range or is not a portion of food. */
  canQuickAdd: boolean;
}

/** The sections for an empty query. A food appears in the first one that has it. */
export function listOwnFoodSections({
  favoriteFoods,
  recentFoods,
  customFoods,
}: OwnFoods): FoodSection[] {
  const favoriteIds = new Set(favoriteFoods.map(food => food.id));
  const otherRecentFoods = recentFoods
    .map(item => item.food)
    .filter(food => !favoriteIds.has(food.id))
    .slice(0, RECENT_FOOD_LIMIT);
  const listedIds = new Set([
    ...favoriteIds,
    ...otherRecentFoods.map(food => food.id),
  ]);
  return [
    { kind: 'favorite', foods: favoriteFoods },
    { kind: 'recent', foods: otherRecentFoods },
    {
      kind: 'custom',
      foods: customFoods.filter(food => !listedIds.has(food.id)),
    },
  ];
}

function chooseAmount(
  food: Food,
  { searchText, amount: typedAmount }: FoodQuery,
  lastAmount: FoodAmount | undefined,
): Pick<FoodListRow, 'amount' | 'canQuickAdd'> {
  const usualAmount = lastAmount ?? getDefaultAmount(food);
  if (typedAmount === null) {
    return {
      amount: resolveSizeWord(searchText, food) ?? usualAmount,
      canQuickAdd: true,
    };
  }
  const amount = resolveQueryAmount(typedAmount, food);
  return amount === null
    ? { amount: usualAmount, canQuickAdd: false }
    : { amount, canQuickAdd: isAmountInRange(amount) };
}

/** A row's amount is the typed one, else the last one logged, else the food's default. */
export function buildFoodListRows(
  sections: readonly FoodSection[],
  query: FoodQuery,
  recentFoods: readonly MeasuredFood[],
): FoodListRow[] {
  const lastAmounts = new Map(
    recentFoods.map(({ food, amount }) => [food.id, amount]),
  );
  return sections.flatMap(({ kind, foods }) =>
    foods.map((food, index) => ({
      food,
      ...chooseAmount(food, query, lastAmounts.get(food.id)),
      sectionKind: kind,
      isFirst: index === 0,
      isLast: index === foods.length - 1,
    })),
  );
}
