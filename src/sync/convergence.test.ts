import {
  DAY_MS,
  getMonth,
  summarizeMonth,
  type FoodEntry,
} from '@sorrel/domain';
import fc from 'fast-check';
import { CONNECTION_MODES } from '../../tests/support/sync/FakeConnection';
import {
  MODEL_ENTRIES,
  TwoPhoneModel,
} from '../../tests/support/sync/TwoPhoneModel';

function defineAction(weight: number, kind: string, fields = {}) {
  return {
    weight,
    arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
  };
}

const entry = fc.constantFrom(...MODEL_ENTRIES);
const action = fc.oneof(
  defineAction(8, 'save', { entry }),
  defineAction(3, 'delete', { entry }),
  defineAction(8, 'flush'),
  defineAction(5, 'pull'),
  defineAction(3, 'deliverResponses'),
  defineAction(4, 'setConnectionMode', {
    mode: fc.constantFrom(...CONNECTION_MODES),
  }),
  defineAction(1, 'toggleRefusal', { entry }),
  defineAction(1, 'restart'),
  defineAction(3, 'crashAfterWrites', { writeCount: fc.nat(6) }),
  defineAction(3, 'changeClock', {
    durationMs: fc.constantFrom(1, 1_000, -1_000, DAY_MS, -DAY_MS),
  }),
  defineAction(1, 'corruptValue', {
    name: fc.constantFrom(
      'records/foodEntries/2027-03',
      'summaries/2027-03',
      'pullState/foodEntries',
    ),
  }),
);
const steps = fc.array(fc.tuple(fc.nat(1), action), {
  maxLength: 60,
  size: 'max',
});

function summarizeMonths(entries: FoodEntry[]) {
  const months = new Set(entries.map(({ date }) => getMonth(date)));
  return [...months].map(month =>
    summarizeMonth(
      month,
      entries.filter(({ date }) => getMonth(date) === month),
    ),
  );
}

function expectLastWritesOnServer(model: TwoPhoneModel) {
  const serverEntries = model.server.listRecords('foodEntries');
  for (const { id } of MODEL_ENTRIES) {
    const serverEntry = serverEntries.find(candidate => candidate.id === id);
    expect(model.listExpectedGrams(id)).toContain(serverEntry?.grams ?? null);
  }
}

async function expectPhonesToMatchServer(model: TwoPhoneModel) {
  const serverEntries = model.server
    .listRecords('foodEntries')
    .sort((left, right) => left.date.localeCompare(right.date));
  for (const { store } of model.phones) {
    expect(await store.readMonthSummaries()).toEqual(
      summarizeMonths(serverEntries),
    );
    expect(await store.readRecords('foodEntries')).toEqual(serverEntries);
    expect(store.countPendingMutations()).toBe(0);
  }
}

it('converges two phones on the last write of each record under random faults', async () => {
  jest.spyOn(console, 'warn').mockImplementation();

  await fc.assert(
    fc.asyncProperty(steps, async generatedSteps => {
      const model = new TwoPhoneModel();
      for (const [phoneIndex, phoneAction] of generatedSteps) {
        await model.performAction(model.phones[phoneIndex], phoneAction);
      }

      await model.recoverFromFaults();

      expectLastWritesOnServer(model);
      await expectPhonesToMatchServer(model);
      model.phones.forEach(phone => phone.restartApp());
      await expectPhonesToMatchServer(model);
    }),
    { seed: 20270315, numRuns: 1_000 },
  );
});
