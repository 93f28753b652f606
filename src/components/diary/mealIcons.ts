import type { Meal } from '@sorrel/domain';
import type { IconName } from '../Icon';

export const MEAL_ICONS: Record<Meal, IconName> = {
  breakfast: 'weather-sunset-up',
  lunch: 'white-balance-sunny',
  dinner: 'weather-night',
  snack: 'food-apple-outline',
};
