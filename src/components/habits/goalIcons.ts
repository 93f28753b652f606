import type { GoalId } from '@sorrel/domain';
import type { IconName } from '../Icon';

export const GOAL_ICONS: Record<GoalId, IconName> = {
  proteinEveryMeal: 'egg-outline',
  reachFibreTarget: 'barley',
  logBreakfast: 'coffee-outline',
  afterMealWalk: 'walk',
  drinkWater: 'water-outline',
  eatFiveADay: 'food-apple-outline',
  eatSlowly: 'timer-sand',
  cookAtHome: 'pot-steam-outline',
  buildStrength: 'dumbbell',
  windDownForBed: 'weather-night',
};
