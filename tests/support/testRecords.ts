import { randomUUID } from 'node:crypto';
import {
  calculateMacros,
  createDefaultProfile,
  createHabitTick,
  createWeeklyFocus,
  type Food,
  type FoodEntry,
  type Message,
  type RecordByType,
  type WeighIn,
} from '@sorrel/domain';

/** Monday 15 March 2027, 08:00 UK time. */
export const TEST_NOW_MS = Date.UTC(2027, 2, 15, 8);

export const TEST_FOOD: Food = {
  id: 'cofid-11-788',
  source: 'local',
  name: 'Porridge oats',
  detail: null,
  brand: null,
  barcode: null,
  category: 'grain',
  unit: 'g',
  per100g: { kcal: 381, proteinG: 10.9, carbsG: 70.7, fatG: 8.1, fibreG: 7.8 },
  portions: [{ label: 'serving', grams: 40 }],
};

/** macros follow foodSnapshot and grams unless overridden. */
export function createTestFoodEntry(
  overrides: Partial<FoodEntry> = {},
): FoodEntry {
  const { foodSnapshot = TEST_FOOD, grams = 100 } = overrides;
  return {
    id: randomUUID(),
    foodId: foodSnapshot.id,
    foodSnapshot,
    date: '2027-03-15',
    meal: 'breakfast',
    quantityType: 'grams',
    quantity: grams,
    portionLabel: null,
    grams,
    macros: calculateMacros(foodSnapshot.per100g, grams),
    createdAt: TEST_NOW_MS,
    ...overrides,
  };
}

export function createTestWeighIn(overrides: Partial<WeighIn> = {}): WeighIn {
  return {
    id: randomUUID(),
    date: '2027-03-15',
    weightKg: 92.1,
    source: 'manual',
    recordedAt: TEST_NOW_MS,
    ...overrides,
  };
}

export function createTestMessage(
  userId: string,
  overrides: Partial<Message> = {},
): Message {
  return {
    id: randomUUID(),
    userId,
    threadId: userId,
    sender: 'patient',
    senderRole: null,
    body: 'When will my order arrive?',
    sentAt: TEST_NOW_MS,
    readAt: null,
    ...overrides,
  };
}

/** Returns one valid record of each type. */
export function createTestRecords(userId: string): RecordByType {
  const customFood = { ...TEST_FOOD, id: `custom-${randomUUID()}` };
  return {
    messages: createTestMessage(userId),
    profile: createDefaultProfile({
      id: userId,
      email: 'alex@example.com',
      displayName: 'Alex Morgan',
      createdAt: TEST_NOW_MS,
    }),
    addresses: {
      id: randomUUID(),
      line1: '14 Orchard Road',
      line2: null,
      town: 'London',
      postcode: 'N5 1AA',
      country: 'GB',
    },
    foodEntries: createTestFoodEntry(),
    customFoods: {
      id: customFood.id,
      food: customFood,
      createdAt: TEST_NOW_MS,
    },
    favoriteFoods: {
      id: TEST_FOOD.id,
      food: TEST_FOOD,
      createdAt: TEST_NOW_MS,
    },
    weeklyFocus: createWeeklyFocus('drinkWater', '2027-03-15'),
    habitTicks: createHabitTick('drinkWater', '2027-03-15'),
    badges: { id: 'steps-10000', earnedAt: TEST_NOW_MS },
    weighIns: createTestWeighIn(),
  };
}
