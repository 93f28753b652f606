import { HOUR_MS } from '@sorrel/domain';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeHealthStore } from '../../../dev/fakes/FakeHealthStore';
import { FakeKeyValueStorage } from '../../../dev/fakes/FakeKeyValueStorage';
import { TEST_NOW_MS } from '../../../tests/support/testRecords';
import { createWalkStore, evaluateWalks } from './afterMealWalks';

const MONDAY = '2027-03-15';

function createOptions(steps: number, offsetMs = 0) {
  const healthStore = new FakeHealthStore(new FakeClock(TEST_NOW_MS));
  healthStore.setStatus('granted');
  healthStore.setStepSamples([{ recordedAt: TEST_NOW_MS + offsetMs, steps }]);
  return {
    windows: [
      { date: MONDAY, startMs: TEST_NOW_MS, endMs: TEST_NOW_MS + HOUR_MS },
    ],
    walkStore: createWalkStore(new FakeKeyValueStorage(), 'user-1', MONDAY),
    healthStore,
    signal: new AbortController().signal,
  };
}

afterEach(() => jest.restoreAllMocks());

it.each([
  [500, 0, [MONDAY]],
  [500, HOUR_MS - 1, [MONDAY]],
  [499, 0, []],
  [500, -1, []],
  [500, HOUR_MS, []],
])(
  'evaluates %d steps at %d ms after the meal as %j',
  async (steps, offsetMs, expectedDates) => {
    const { walkDates } = await evaluateWalks(createOptions(steps, offsetMs));

    expect(walkDates).toEqual(expectedDates);
  },
);

it('counts steps that arrive after an earlier evaluation', async () => {
  const options = createOptions(100);
  await evaluateWalks(options);

  options.healthStore.setStepSamples([{ recordedAt: TEST_NOW_MS, steps: 800 }]);

  expect((await evaluateWalks(options)).walkDates).toEqual([MONDAY]);
});

it('keeps a walk without access to steps', async () => {
  const options = createOptions(500);
  await evaluateWalks(options);

  const { walkDates } = await evaluateWalks({ ...options, healthStore: null });

  expect(walkDates).toEqual([MONDAY]);
});

it('omits a stored walk whose meal was deleted', async () => {
  const options = createOptions(500);
  await evaluateWalks(options);

  const { walkDates } = await evaluateWalks({ ...options, windows: [] });

  expect(walkDates).toEqual([]);
});

it('sets hasFailed when the health store rejects', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const options = createOptions(500);
  options.healthStore.setStatus('denied');

  expect(await evaluateWalks(options)).toEqual({
    walkDates: [],
    hasFailed: true,
  });
});

it('stores nothing after the signal aborts', async () => {
  const options = createOptions(500);
  const controller = new AbortController();

  const evaluation = evaluateWalks({ ...options, signal: controller.signal });
  controller.abort();
  await evaluation;

  expect(await options.walkStore.readValue()).toBeNull();
});
