import HealthKit from 'react-native-health';
import { healthKitStore } from './healthKitStore';

jest.mock('react-native-health', () => ({
  Constants: jest.requireActual('react-native-health').Constants,
  isAvailable: jest.fn(),
  initHealthKit: jest.fn(),
  getDailyStepCountSamples: jest.fn(),
  getWeightSamples: jest.fn(),
}));

const healthKit = jest.mocked(HealthKit);
const WEIGHT_SAMPLE = {
  id: 'A1B2',
  value: 92_100,
  startDate: '2027-07-01T00:30:00.000+0100',
  endDate: '2027-07-01T00:30:00.000+0100',
};
const LUNCH_HOUR = {
  startMs: Date.parse('2027-01-08T12:10:05.250Z'),
  endMs: Date.parse('2027-01-08T13:10:05.250Z'),
};

function stubCallback(method: jest.Mock, error: unknown, result?: unknown) {
  method.mockImplementation((...args) => args.at(-1)(error, result));
}

function stubStepBuckets(...buckets: object[]) {
  stubCallback(healthKit.getDailyStepCountSamples, null, buckets);
}

beforeEach(() => {
  jest.clearAllMocks();
  stubCallback(healthKit.isAvailable, null, true);
  stubCallback(healthKit.initHealthKit, null, true);
  stubCallback(healthKit.getWeightSamples, null, []);
  stubStepBuckets();
});

describe('access', () => {
  it('requests read access to steps and weight only', async () => {
    await healthKitStore.requestAccess();

    expect(healthKit.initHealthKit.mock.lastCall?.[0]).toEqual({
      permissions: { read: ['StepCount', 'Weight'], write: [] },
    });
  });

  it('is denied when HealthKit authorises and returns no samples', async () => {
    expect(await healthKitStore.requestAccess()).toEqual({ status: 'denied' });
  });

  it('is granted for weight when only weight has samples', async () => {
    stubCallback(healthKit.getWeightSamples, null, [WEIGHT_SAMPLE]);

    expect(await healthKitStore.getAccess()).toEqual({
      status: 'granted',
      canReadSteps: false,
      canReadWeight: true,
    });
  });

  it('is granted for steps when the last 30 days have steps', async () => {
    healthKit.getDailyStepCountSamples.mockImplementation((range, callback) =>
      callback(null, [{ ...range, value: 120 }]),
    );

    expect(await healthKitStore.getAccess()).toMatchObject({
      canReadSteps: true,
    });
  });

  it('is denied before the first request', async () => {
    stubCallback(healthKit.getWeightSamples, { code: 'ECOM.APPLE.HEALTHKIT5' });

    expect(await healthKitStore.getAccess()).toEqual({ status: 'denied' });
  });

  it('rejects instead of reporting denied while the database is locked', async () => {
    stubCallback(healthKit.getWeightSamples, { code: 'ECOM.APPLE.HEALTHKIT6' });

    await expect(healthKitStore.getAccess()).rejects.toMatchObject({
      code: 'ECOM.APPLE.HEALTHKIT6',
    });
  });

  it('is unsupported on a device without HealthKit', async () => {
    stubCallback(healthKit.isAvailable, null, false);
    stubCallback(healthKit.initHealthKit, { message: 'not available' });

    expect(await healthKitStore.requestAccess()).toEqual({
      status: 'unsupported',
    });
  });
});

describe('readDailySteps', () => {
  it('returns the aggregate, not the sum of phone and watch', async () => {
    stubStepBuckets({
      startDate: '2027-01-08T09:00:00.000+0000',
      value: 6000,
      metadata: [
        { sourceName: 'iPhone', quantity: 4000 },
        { sourceName: 'Watch', quantity: 6000 },
      ],
    });

    expect(
      await healthKitStore.readDailySteps('2027-01-08', '2027-01-08'),
    ).toEqual([{ date: '2027-01-08', steps: 6000 }]);
  });

  it('groups by local date across the 25-hour day', async () => {
    stubStepBuckets(
      { startDate: '2027-10-31T00:00:00.000+0100', value: 100 },
      { startDate: '2027-10-31T23:00:00.000+0000', value: 20 },
      { startDate: '2027-11-01T00:00:00.000+0000', value: 3 },
    );

    expect(
      await healthKitStore.readDailySteps('2027-10-31', '2027-11-01'),
    ).toEqual([
      { date: '2027-10-31', steps: 120 },
      { date: '2027-11-01', steps: 3 },
    ]);
  });

  it('rounds fractional buckets after summing them', async () => {
    stubStepBuckets(
      { startDate: '2027-01-08T09:00:00.000+0000', value: 10.4 },
      { startDate: '2027-01-08T10:00:00.000+0000', value: 10.4 },
    );

    expect(
      await healthKitStore.readDailySteps('2027-01-08', '2027-01-08'),
    ).toEqual([{ date: '2027-01-08', steps: 21 }]);
  });

  it('drops the bucket that starts after endDate', async () => {
    stubStepBuckets({ startDate: '2027-01-09T00:00:00.000+0000', value: 40 });

    expect(
      await healthKitStore.readDailySteps('2027-01-08', '2027-01-08'),
    ).toEqual([]);
  });
});

describe('readStepCount', () => {
  it('queries one bucket as long as the range', async () => {
    await healthKitStore.readStepCount(LUNCH_HOUR);

    expect(healthKit.getDailyStepCountSamples.mock.lastCall?.[0]).toEqual({
      startDate: '2027-01-08T12:10:05.250Z',
      endDate: '2027-01-08T13:10:05.250Z',
      ascending: true,
      period: 60,
    });
  });

  it('ignores the bucket that contains endMs', async () => {
    stubStepBuckets(
      { startDate: '2027-01-08T12:10:05.000+0000', value: 480 },
      { startDate: '2027-01-08T13:10:05.000+0000', value: 90 },
    );

    expect(await healthKitStore.readStepCount(LUNCH_HOUR)).toBe(480);
  });
});

describe('readWeightSamples', () => {
  it('returns kilograms although the default unit is pounds', async () => {
    healthKit.getWeightSamples.mockImplementation(({ unit }, callback) =>
      callback(null, [
        { ...WEIGHT_SAMPLE, value: unit === 'gram' ? 92_100 : 203.05 },
      ]),
    );
    const range = { startMs: 0, endMs: Date.parse('2027-07-02T00:00Z') };

    expect(await healthKitStore.readWeightSamples(range)).toEqual([
      {
        id: 'A1B2',
        measuredAt: Date.parse('2027-06-30T23:30Z'),
        weightKg: 92.1,
      },
    ]);
  });
});
