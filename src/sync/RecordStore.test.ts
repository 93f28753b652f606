import { addDaysToDate } from '@sorrel/domain';
import { FakeRecordServer } from '../../tests/support/sync/FakeRecordServer';
import { TestPhone } from '../../tests/support/sync/TestPhone';
import {
  createTestFoodEntry,
  createTestWeighIn,
} from '../../tests/support/testRecords';

const FEBRUARY = { fromMonth: '2027-02', toMonth: '2027-02' };
const MARCH = { fromMonth: '2027-03', toMonth: '2027-03' };

let phone: TestPhone;

beforeEach(() => {
  phone = new TestPhone(new FakeRecordServer());
});

describe('saveRecords', () => {
  const entry = createTestFoodEntry();

  it('shows an unsynced entry at once', async () => {
    await phone.store.saveRecords('foodEntries', [entry]);

    expect(phone.store.getRecords('foodEntries')).toEqual([entry]);
  });

  it('shows an unsynced entry after a restart', async () => {
    await phone.store.saveRecords('foodEntries', [entry]);
    phone.restartApp();

    expect(await phone.store.readRecords('foodEntries')).toEqual([entry]);
  });

  it('rejects and shows nothing as saved when storage rejects', async () => {
    phone.storage.setRejectWrites(true);

    await expect(
      phone.store.saveRecords('foodEntries', [entry]),
    ).rejects.toThrow('disk is full');

    expect(await phone.store.readRecords('foodEntries')).toEqual([]);
  });

  it('rolls back a batch of which storage rejects a part', async () => {
    await phone.store.saveRecords('foodEntries', [entry]);
    phone.storage.setMaxValueBytes(2_000);
    const batch = [
      { ...entry, grams: 50 },
      createTestFoodEntry(),
      createTestFoodEntry({ portionLabel: 'x'.repeat(2_000) }),
    ];

    await expect(phone.store.saveRecords('foodEntries', batch)).rejects.toThrow(
      RangeError,
    );
    phone.restartApp();

    expect(await phone.store.readRecords('foodEntries')).toEqual([entry]);
  });

  it('rejects moving an entry to another month', async () => {
    await phone.store.saveRecords('foodEntries', [entry]);

    await expect(
      phone.store.saveRecords('foodEntries', [
        { ...entry, date: '2027-04-01' },
      ]),
    ).rejects.toThrow('cannot move from partition 2027-03 to 2027-04');
  });

  it('moves a weigh-in to a date in another month', async () => {
    const weighIn = createTestWeighIn({ date: '2027-03-01' });
    await phone.store.saveRecords('weighIns', [weighIn]);
    await phone.flushOutbox();

    await phone.store.saveRecords('weighIns', [
      { ...weighIn, date: '2027-02-28' },
    ]);
    await phone.flushOutbox();

    expect(await phone.store.readRecords('weighIns')).toMatchObject([
      { date: '2027-02-28' },
    ]);
  });
});

describe('createRecords', () => {
  const sample = createTestWeighIn({ source: 'health' });

  it('resolves to only the records that are new', async () => {
    const newSample = createTestWeighIn({ source: 'health' });
    await phone.store.createRecords('weighIns', [sample]);

    const created = await phone.store.createRecords('weighIns', [
      sample,
      newSample,
    ]);

    expect(created).toEqual([newSample]);
  });

  it('does not restore a deleted record', async () => {
    await phone.store.createRecords('weighIns', [sample]);
    await phone.store.deleteRecords('weighIns', [sample]);
    await phone.flushOutbox();
    phone.restartApp();

    await phone.store.createRecords('weighIns', [sample]);

    expect(await phone.store.readRecords('weighIns')).toEqual([]);
  });
});

describe('a synced diary of two months after a restart', () => {
  const februaryEntry = createTestFoodEntry({ date: '2027-02-28' });
  const marchEntries = [
    createTestFoodEntry({ date: '2027-03-01', meal: 'lunch', createdAt: 3 }),
    createTestFoodEntry({ date: '2027-03-02', meal: 'lunch', createdAt: 1 }),
    createTestFoodEntry({ date: '2027-03-02', meal: 'lunch', createdAt: 2 }),
  ];

  beforeEach(async () => {
    await phone.store.saveRecords(
      'foodEntries',
      [februaryEntry, ...marchEntries].reverse(),
    );
    await phone.flushOutbox();
    phone.restartApp();
  });

  it('lists a month by date, then createdAt', async () => {
    expect(await phone.store.readRecords('foodEntries', MARCH)).toEqual(
      marchEntries,
    );
  });

  it('loads only the months that are read', async () => {
    await phone.store.readRecords('foodEntries', MARCH);

    expect(phone.store.getRecords('foodEntries', FEBRUARY)).toBeNull();
  });

  it('returns the same array until the entries change', async () => {
    const entries = await phone.store.readRecords('foodEntries', MARCH);

    await phone.store.saveRecords('weighIns', [createTestWeighIn()]);

    expect(phone.store.getRecords('foodEntries', MARCH)).toBe(entries);
  });

  it('has a summary per month', async () => {
    expect(await phone.store.readMonthSummaries()).toEqual([
      {
        month: '2027-02',
        loggedDates: ['2027-02-28'],
        entryCount: 1,
        mealCount: 1,
        totalProteinG: 10.9,
      },
      {
        month: '2027-03',
        loggedDates: ['2027-03-01', '2027-03-02'],
        entryCount: 3,
        mealCount: 2,
        totalProteinG: 32.7,
      },
    ]);
  });

  it('reads the summaries without loading entries', async () => {
    await phone.store.readMonthSummaries();

    expect(phone.store.getRecords('foodEntries', MARCH)).toBeNull();
  });

  it('updates loaded summaries on a save', async () => {
    await phone.store.readMonthSummaries();

    await phone.store.saveRecords('foodEntries', [createTestFoodEntry()]);

    expect(phone.store.getMonthSummaries()).toMatchObject([
      { entryCount: 1 },
      { entryCount: 4 },
    ]);
  });

  it('applies a pending deletion to the summaries after another restart', async () => {
    await phone.store.deleteRecords('foodEntries', [februaryEntry]);
    phone.restartApp();

    expect(await phone.store.readMonthSummaries()).toMatchObject([
      { month: '2027-03' },
    ]);
  });
});

describe('5,000 entries on storage limited to 2 MB a value', () => {
  beforeEach(async () => {
    phone.storage.setMaxValueBytes(2_000_000);
    const entries = Array.from({ length: 5_000 }, (_, index) =>
      createTestFoodEntry({
        date: addDaysToDate('2026-01-01', Math.floor(index / 14)),
      }),
    );
    await phone.store.saveRecords('foodEntries', entries);
  });

  it('all reload from the outbox', async () => {
    phone.restartApp();

    expect(await phone.store.readRecords('foodEntries')).toHaveLength(5_000);
  });

  it('all reload once confirmed', async () => {
    await phone.flushOutbox();
    phone.restartApp();

    expect(await phone.store.readRecords('foodEntries')).toHaveLength(5_000);
  });
});
