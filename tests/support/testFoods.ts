import type { Food } from '@sorrel/domain';
import { TEST_FOOD } from './testRecords';

export function createTestFood(overrides: Partial<Food>): Food {
  return {
    ...TEST_FOOD,
    detail: null,
    brand: null,
    portions: [],
    ...overrides,
  };
}
