import { lookupBarcodeCallable, searchFoodsCallable } from '@sorrel/domain';
import { fetchShardLines } from '../../functions/src/foods/foodShards';
import { loadFoodShards } from '../../scripts/catalog/loadFoodShards';
import { createTestServer } from '../support/testServer';
import { createTestPatient, type TestUser } from '../support/testUsers';

const server = createTestServer();
const { firestore } = server.dependencies;
let patient: TestUser;

beforeAll(async () => {
  patient = await createTestPatient();
});

describe('searchFoods', () => {
  it('returns the 50 most relevant foods', async () => {
    const { foods } = await server.call(searchFoodsCallable, patient, {
      query: 'porridge oats',
    });

    expect(foods).toHaveLength(50);
    expect(foods[0]?.id).toBe('cofid-11-788');
  });

  it('finds a product that is not on the phone', async () => {
    const { foods } = await server.call(searchFoodsCallable, patient, {
      query: 'costcutter beef patty',
    });

    expect(foods[0]?.barcode).toBe('5060035760862');
  });

  it.each(['', 'a'.repeat(101)])(
    'refuses an empty or oversized query (%#)',
    async query => {
      await expect(
        server.call(searchFoodsCallable, patient, { query }),
      ).rejects.toMatchObject({ reason: 'invalid_input', field: 'query' });
    },
  );

  it('refuses a caller who is not signed in', async () => {
    await expect(
      server.call(searchFoodsCallable, null, { query: 'oats' }),
    ).rejects.toMatchObject({ reason: 'unauthenticated' });
  });
});

describe('lookupBarcode', () => {
  it.each([
    ['5010029000016', 'Weetabix'],
    ['0898999000022', 'Coconut Water'],
    ['0000001318180', 'Multiseed Wholemeal Farmhouse Loaf'],
  ])('finds %s', async (barcode, name) => {
    const { food } = await server.call(lookupBarcodeCallable, patient, {
      barcode,
    });

    expect(food).toMatchObject({ barcode, name });
  });

  it("makes the label's serving the default portion", async () => {
    const { food } = await server.call(lookupBarcodeCallable, patient, {
      barcode: '5010029000016',
    });

    expect(food?.portions[0]).toEqual({ label: 'serving', grams: 38 });
  });

  it('finds a duplicate product that search hides', async () => {
    const { food } = await server.call(lookupBarcodeCallable, patient, {
      barcode: '5010029000801',
    });

    expect(food?.id).toBe('off-5010029000801');
  });

  it('returns null for an unknown barcode', async () => {
    expect(
      await server.call(lookupBarcodeCallable, patient, {
        barcode: '5012345678900',
      }),
    ).toEqual({ food: null });
  });

  it('refuses a barcode that is not normalized', async () => {
    await expect(
      server.call(lookupBarcodeCallable, patient, { barcode: '01318180' }),
    ).rejects.toMatchObject({ reason: 'invalid_input', field: 'barcode' });
  });
});

describe('food shards', () => {
  it('writes nothing when the loaded catalog is current', async () => {
    expect(await loadFoodShards(firestore)).toBe(0);
  });

  it('fails on a missing shard', async () => {
    await expect(fetchShardLines(firestore, 'missing')).rejects.toThrow(
      'foodShards/missing has no gzippedLines',
    );
  });
});
