import {
  BADGE_IDS,
  MAX_WEIGHT_KG,
  MIN_WEIGHT_KG,
  type RecordType,
} from '@sorrel/domain';
import {
  createPatientClient,
  expectAllowed,
  expectDenied,
  setUpRulesEnvironment,
  type RulesClient,
} from '../support/rulesEnvironment';
import { TEST_FOOD } from '../support/testRecords';
import { createRecordFixture } from './recordFixture';

const TARGETS = { proteinG: 50, carbsG: 260, fatG: 70, fibreG: 30 };
const PORTION = { quantityType: 'portion', portionLabel: 'serving' };
const NUTRIENTS = TEST_FOOD.per100g;

setUpRulesEnvironment();

let owner: RulesClient;

beforeEach(async () => {
  owner = await createPatientClient();
});

it.each<[RecordType, object]>([
  ['profile', { targets: { ...TARGETS, fatG: 0, carbsG: 1000 } }],
  ['profile', { weightUnit: 'stone' }],
  ['foodEntries', { quantity: 1, grams: 1 }],
  ['foodEntries', { quantity: 5000, grams: 5000 }],
  ['foodEntries', { ...PORTION, quantity: 0.25 }],
  ['foodEntries', { ...PORTION, quantity: 50 }],
  ['foodEntries', { macros: { ...NUTRIENTS, fibreG: null } }],
  ['weighIns', { weightKg: MIN_WEIGHT_KG, source: 'health' }],
  ['weighIns', { weightKg: MAX_WEIGHT_KG }],
  ['addresses', { postcode: '' }],
  ['addresses', { line2: 'Flat 2', postcode: 'EC1A 1BB' }],
])('allows %s with %j', async (type, fields) => {
  await expectAllowed(
    createRecordFixture(type, owner).writeRecord(owner, fields),
  );
});

it.each<[RecordType, object]>([
  ['profile', { role: 'pharmacist' }],
  ['profile', { status: 'active' }],
  ['profile', { email: null }],
  ['profile', { displayName: 7 }],
  ['profile', { createdAt: '2027-03-15' }],
  ['profile', { faceLockEnabled: 'yes' }],
  ['profile', { healthSyncEnabled: 1 }],
  ['profile', { remindersEnabled: null }],
  ['profile', { orderOpensReminderEnabled: null }],
  ['profile', { reviewDoneReminderEnabled: null }],
  ['profile', { notificationsEnabled: null }],
  ['profile', { weightUnit: 'lb' }],
  ['profile', { targets: { ...TARGETS, proteinG: -1 } }],
  ['profile', { targets: { ...TARGETS, carbsG: 1001 } }],
  ['profile', { targets: { ...TARGETS, fatG: '70' } }],
  ['profile', { targets: { ...TARGETS, fibreG: null } }],
  ['profile', { targets: { ...TARGETS, steps: 10000 } }],
  ['foodEntries', { updatedAt: 1.5 }],
  ['foodEntries', { foodId: 'cofid-0-000' }],
  ['foodEntries', { date: '15/03/2027' }],
  ['foodEntries', { date: '2027-13-01' }],
  ['foodEntries', { meal: 'brunch' }],
  ['foodEntries', { quantityType: 'cups' }],
  ['foodEntries', { quantity: 5001 }],
  ['foodEntries', { portionLabel: 'serving' }],
  ['foodEntries', { ...PORTION, quantity: 0.2 }],
  ['foodEntries', { ...PORTION, quantity: 51 }],
  ['foodEntries', { ...PORTION, quantity: 1, portionLabel: null }],
  ['foodEntries', { grams: 0 }],
  ['foodEntries', { grams: 5001 }],
  ['foodEntries', { grams: '53' }],
  ['foodEntries', { grams: NaN }],
  ['foodEntries', { macros: { ...NUTRIENTS, proteinG: -1 } }],
  ['foodEntries', { macros: { ...NUTRIENTS, saltG: 1 } }],
  ['foodEntries', { macros: { ...NUTRIENTS, kcal: 75_001 } }],
  ['foodEntries', { macros: { ...NUTRIENTS, carbsG: 7_501 } }],
  ['foodEntries', { macros: { ...NUTRIENTS, fibreG: -1 } }],
  ['foodEntries', { createdAt: -1 }],
  ['customFoods', { createdAt: null }],
  ['favoriteFoods', { food: { ...TEST_FOOD, name: '' } }],
  ['favoriteFoods', { food: { ...TEST_FOOD, id: 'cofid-0-000' } }],
  ['favoriteFoods', { createdAt: null }],
  ['weighIns', { date: '' }],
  ['weighIns', { weightKg: MIN_WEIGHT_KG - 0.1 }],
  ['weighIns', { weightKg: MAX_WEIGHT_KG + 0.1 }],
  ['weighIns', { source: 'pharmacy' }],
  ['weighIns', { recordedAt: null }],
  ['weeklyFocus', { goalId: '' }],
  ['weeklyFocus', { weekStart: '2027-03-22' }],
  ['weeklyFocus', { progress: 3 }],
  ['habitTicks', { goalId: 'anotherGoal' }],
  ['habitTicks', { date: '2027-03-16' }],
  ['addresses', { line1: '' }],
  ['addresses', { line2: 2 }],
  ['addresses', { town: '' }],
  ['addresses', { postcode: 'SO144 6WB' }],
  ['addresses', { country: 'FR' }],
  ['badges', { earnedAt: 1 }],
])('denies %s with %j', async (type, fields) => {
  await expectDenied(
    createRecordFixture(type, owner).writeRecord(owner, fields),
  );
});

it.each([
  { source: 'fdc' },
  { detail: 'Raw', brand: 'Quaker', barcode: '5010029000016' },
  { detail: null, brand: null, barcode: null },
  { unit: 'ml' },
  { per100g: { ...NUTRIENTS, carbsG: 150 } },
])('allows a food with %j', async fields => {
  const fixture = createRecordFixture('foodEntries', owner);
  const foodSnapshot = { ...TEST_FOOD, ...fields };
  await expectAllowed(fixture.writeRecord(owner, { foodSnapshot }));
});

it.each([
  { source: 'web' },
  { name: '' },
  { detail: 1 },
  { brand: 1 },
  { barcode: '12345' },
  { category: null },
  { unit: 'oz' },
  { per100g: { ...NUTRIENTS, fatG: 151 } },
  { portions: 'serving' },
  { photo: 'data' },
])('denies a food with %j', async fields => {
  const fixture = createRecordFixture('foodEntries', owner);
  const foodSnapshot = { ...TEST_FOOD, ...fields };
  await expectDenied(fixture.writeRecord(owner, { foodSnapshot }));
});

it('denies a food with 51 portions', async () => {
  const fixture = createRecordFixture('foodEntries', owner);
  const portions = Array(51).fill({ label: 'serving', grams: 40 });
  const foodSnapshot = { ...TEST_FOOD, portions };
  await expectDenied(fixture.writeRecord(owner, { foodSnapshot }));
});

it('denies a food with an empty id', async () => {
  const fixture = createRecordFixture('foodEntries', owner);
  const foodSnapshot = { ...TEST_FOOD, id: '' };
  await expectDenied(fixture.writeRecord(owner, { foodId: '', foodSnapshot }));
});

// Each id matches its fields, so only the field's own check can deny the write.
it.each<[RecordType, string, object]>([
  ['weeklyFocus', 'March', { weekStart: 'March' }],
  ['habitTicks', 'March_walk', { date: 'March', goalId: 'walk' }],
  ['habitTicks', '2027-03-15_', { date: '2027-03-15', goalId: '' }],
])('denies %s/%s', async (type, id, fields) => {
  await expectDenied(
    createRecordFixture(type, owner, id).writeRecord(owner, fields),
  );
});

it('denies a custom food with a catalog id', async () => {
  const fixture = createRecordFixture('customFoods', owner, TEST_FOOD.id);
  await expectDenied(fixture.writeRecord(owner, { food: TEST_FOOD }));
});

it.each<[RecordType, object]>([
  ['foodEntries', { date: '2027-04-01' }],
  ['customFoods', { createdAt: 1 }],
  ['weighIns', { recordedAt: 1 }],
])('denies changing the partition field of %s to %j', async (type, fields) => {
  const fixture = createRecordFixture(type, owner);
  await fixture.writeRecord(owner, { updatedAt: 1 });
  await expectDenied(fixture.writeRecord(owner, fields));
});

it('allows changing the date of a weigh-in', async () => {
  const fixture = createRecordFixture('weighIns', owner);
  await fixture.writeRecord(owner, { updatedAt: 1 });
  await expectAllowed(fixture.writeRecord(owner, { date: '2027-02-28' }));
});

it.each(BADGE_IDS)('allows the badge %s', async id => {
  await expectAllowed(
    createRecordFixture('badges', owner, id).writeRecord(owner),
  );
});

it('denies an unknown badge id', async () => {
  const fixture = createRecordFixture('badges', owner, 'steps-6214');
  await expectDenied(fixture.writeRecord(owner));
});
