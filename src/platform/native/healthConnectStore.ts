import {
  formatIsoTimestamp,
  getLocalDate,
  parseIsoTimestampMs,
  type WeightSample,
} from '@sorrel/domain';
import { Linking } from 'react-native';
import {
  aggregateGroupByPeriod,
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  type ReadRecordsOptions,
  type RecordResult,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import * as v from 'valibot';
import type { HealthAccess, HealthStore, TimeRange } from '../healthStore';
import { toTimeRange } from '../timeRange';

const PLAY_STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

function toFilter(range: TimeRange): ReadRecordsOptions['timeRangeFilter'] {
  return {
    operator: 'between',
    startTime: formatIsoTimestamp(range.startMs),
    endTime: formatIsoTimestamp(range.endMs),
  };
}

function toWeightSample(record: RecordResult<'Weight'>): WeightSample {
  return {
    id: v.parse(v.string(), record.metadata?.id),
    measuredAt: parseIsoTimestampMs(record.time),
    weightKg: record.weight.inKilograms,
  };
}

async function isAvailable(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
}

async function getAccess(): Promise<HealthAccess> {
  const sdkStatus = await getSdkStatus();
  if (sdkStatus === SdkAvailabilityStatus.SDK_UNAVAILABLE) {
    return { status: 'unsupported' };
  }
  if (sdkStatus !== SdkAvailabilityStatus.SDK_AVAILABLE) {
    return { status: 'notInstalled' };
  }
  await initialize();
  const readableTypes = (await getGrantedPermissions())
    .filter(permission => permission.accessType === 'read')
    .map(permission => permission.recordType);
  const canReadSteps = readableTypes.includes('Steps');
  const canReadWeight = readableTypes.includes('Weight');
  return canReadSteps || canReadWeight
    ? { status: 'granted', canReadSteps, canReadWeight }
    : { status: 'denied' };
}

// Every client call rejects until initialize, which is idempotent, has run.
// Steps are aggregated because raw records count a phone and a watch twice.
export const healthConnectStore: HealthStore = {
  displayName: 'Health Connect',
  getAccess,

  async requestAccess() {
    if (await isAvailable()) {
      await initialize();
      await requestPermission([
        { accessType: 'read', recordType: 'Steps' },
        { accessType: 'read', recordType: 'Weight' },
      ]);
    }
    return getAccess();
  },

  async openSettings() {
    if (await isAvailable()) {
      openHealthConnectSettings();
    } else {
      await Linking.openURL(PLAY_STORE_URL);
    }
  },

  async readDailySteps(startDate, endDate) {
    await initialize();
    const groups = await aggregateGroupByPeriod({
      recordType: 'Steps',
      timeRangeFilter: toFilter(toTimeRange(startDate, endDate)),
      timeRangeSlicer: { period: 'DAYS', length: 1 },
    });
    return groups
      .map(group => ({
        date: getLocalDate(parseIsoTimestampMs(group.startTime)),
        steps: group.result.COUNT_TOTAL,
      }))
      .filter(day => day.steps > 0);
  },

  async readStepCount(range) {
    await initialize();
    const result = await aggregateRecord({
      recordType: 'Steps',
      timeRangeFilter: toFilter(range),
    });
    return result.COUNT_TOTAL;
  },

  async readWeightSamples(range) {
    await initialize();
    const samples: WeightSample[] = [];
    let pageToken: string | undefined;
    do {
      const page = await readRecords('Weight', {
        timeRangeFilter: toFilter(range),
        ascendingOrder: true,
        pageToken,
      });
      samples.push(...page.records.map(toWeightSample));
      pageToken = page.pageToken;
    } while (pageToken);
    return samples;
  },
};
