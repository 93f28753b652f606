import * as v from 'valibot';
import {
  createTestFoodEntry,
  TEST_FOOD,
} from '../../tests/support/testRecords';
import { getPartitionFormat } from './partitionFormats';

const { schema, encodeVersions } = getPartitionFormat('foodEntries');

function createVersion(record) {
  return {
    id: record?.id ?? 'deleted',
    partition: '2027-03',
    updatedAt: 1,
    record,
  };
}

it('stores equal snapshots once', () => {
  const versions = [TEST_FOOD, { ...TEST_FOOD }].map(foodSnapshot =>
    createVersion(createTestFoodEntry({ foodSnapshot })),
  );

  expect(encodeVersions(versions)).toMatchObject({ foods: [TEST_FOOD] });
});

it('restores two different snapshots of one food id', () => {
  const versions = [TEST_FOOD, { ...TEST_FOOD, name: 'Oats' }].map(
    foodSnapshot => createVersion(createTestFoodEntry({ foodSnapshot })),
  );

  expect(v.parse(schema, encodeVersions(versions))).toEqual(versions);
});

it('restores a tombstone', () => {
  const versions = [createVersion(null)];

  expect(v.parse(schema, encodeVersions(versions))).toEqual(versions);
});

it('rejects an index that is not in foods', () => {
  const month = encodeVersions([createVersion(createTestFoodEntry())]);

  expect(v.is(schema, { ...month, foods: [] })).toBe(false);
});
