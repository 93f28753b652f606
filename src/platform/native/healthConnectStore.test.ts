import { Linking } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';
import { healthConnectStore } from './healthConnectStore';

jest.mock('react-native-health-connect');

const client = jest.mocked(HealthConnect);
const {
  SDK_AVAILABLE,
  SDK_UNAVAILABLE,
  SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED,
} = HealthConnect.SdkAvailabilityStatus;
const JULY = {
  startMs: Date.parse('2027-07-01T00:00Z'),
  endMs: Date.parse('2027-08-01T00:00Z'),
};

function createWeightRecord(id: string) {
  return {
    metadata: { id },
    time: '2027-07-01T06:30:00Z',
    weight: { inGrams: 92_100, inKilograms: 92.1, inPounds: 203.05 },
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  client.getSdkStatus.mockResolvedValue(SDK_AVAILABLE);
  client.getGrantedPermissions.mockResolvedValue([]);
  client.aggregateGroupByPeriod.mockResolvedValue([]);
});

describe('access', () => {
  it.each([
    [SDK_UNAVAILABLE, 'unsupported'],
    [SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED, 'notInstalled'],
    [SDK_AVAILABLE, 'denied'],
  ])('maps SDK status %d without a grant to %s', async (sdkStatus, status) => {
    client.getSdkStatus.mockResolvedValue(sdkStatus);

    expect(await healthConnectStore.requestAccess()).toEqual({ status });
  });

  it('reports a grant that covers steps only', async () => {
    client.getGrantedPermissions.mockResolvedValue([
      { accessType: 'read', recordType: 'Steps' },
    ]);

    expect(await healthConnectStore.getAccess()).toEqual({
      status: 'granted',
      canReadSteps: true,
      canReadWeight: false,
    });
  });

  it('opens the Play Store when Health Connect is not installed', async () => {
    client.getSdkStatus.mockResolvedValue(
      SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED,
    );

    await healthConnectStore.openSettings();

    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringContaining('id=com.google.android.apps.healthdata'),
    );
  });
});

describe('steps', () => {
  it('returns the aggregate, not the sum of phone and watch', async () => {
    client.readRecords.mockResolvedValue({
      records: [{ count: 4000 }, { count: 6000 }],
    });
    client.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 6000 });

    expect(await healthConnectStore.readStepCount(JULY)).toBe(6000);
  });

  it('queries from local midnight to local midnight', async () => {
    await healthConnectStore.readDailySteps('2027-10-31', '2027-10-31');

    expect(client.aggregateGroupByPeriod.mock.lastCall?.[0]).toMatchObject({
      timeRangeFilter: {
        startTime: '2027-10-30T23:00:00.000Z',
        endTime: '2027-11-01T00:00:00.000Z',
      },
    });
  });

  it('maps groups with steps to their local dates', async () => {
    client.aggregateGroupByPeriod.mockResolvedValue([
      { startTime: '2027-07-01T00:00', result: { COUNT_TOTAL: 6000 } },
      { startTime: '2027-07-02T00:00', result: { COUNT_TOTAL: 0 } },
    ]);

    expect(
      await healthConnectStore.readDailySteps('2027-07-01', '2027-07-02'),
    ).toEqual([{ date: '2027-07-01', steps: 6000 }]);
  });

  it('rejects instead of returning 0 after access is revoked', async () => {
    client.aggregateRecord.mockRejectedValue({ code: 'PERMISSION_ERROR' });

    await expect(healthConnectStore.readStepCount(JULY)).rejects.toEqual({
      code: 'PERMISSION_ERROR',
    });
  });
});

describe('readWeightSamples', () => {
  it('maps a record to kilograms and epoch milliseconds', async () => {
    client.readRecords.mockResolvedValue({
      records: [createWeightRecord('a')],
    });

    expect(await healthConnectStore.readWeightSamples(JULY)).toEqual([
      { id: 'a', measuredAt: Date.parse('2027-07-01T06:30Z'), weightKg: 92.1 },
    ]);
  });

  it('reads every page', async () => {
    client.readRecords.mockImplementation(async (_type, { pageToken }) =>
      pageToken === 'page-2'
        ? { records: [createWeightRecord('b')], pageToken: null }
        : { records: [createWeightRecord('a')], pageToken: 'page-2' },
    );

    const samples = await healthConnectStore.readWeightSamples(JULY);

    expect(samples.map(sample => sample.id)).toEqual(['a', 'b']);
  });
});
