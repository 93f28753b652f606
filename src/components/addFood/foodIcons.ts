import type { FoodCategory } from '@sorrel/domain';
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

export function getFoodIcon({ sectionKind, food }: FoodListRow): IconName {
  return sectionKind === 'favorite' ? 'star' : CATEGORY_ICONS[food.category];
}
