import {
  VOLUME_PORTION_LABEL,
  type Food,
  type FoodCategory,
} from '@sorrel/domain';
import type { FoodListRow } from '../../hooks/diary/foodListRows';
import type { IconName } from '../Icon';

const CATEGORY_ICONS: Record<FoodCategory, IconName> = {
  alcohol: 'glass-wine',
  bread: 'bread-slice-outline',
  dairy: 'cheese',
  dish: 'bowl-mix-outline',
  drink: 'cup-outline',
  egg: 'egg-outline',
  fish: 'fish',
  fruit: 'food-apple-outline',
  grain: 'barley',
  meat: 'food-drumstick-outline',
  nuts: 'peanut-outline',
  packaged: 'barcode',
  sauce: 'bottle-tonic-outline',
  sweet: 'cookie-outline',
  vegetable: 'carrot',
};

function isLiquidDairy({ category, portions }: Food): boolean {
  return (
    category === 'dairy' &&
    portions.some(({ label }) => label === VOLUME_PORTION_LABEL)
  );
}

export function getFoodIcon({ sectionKind, food }: FoodListRow): IconName {
  if (sectionKind === 'favorite') {
    return 'star';
  }
  return CATEGORY_ICONS[isLiquidDairy(food) ? 'drink' : food.category];
}
