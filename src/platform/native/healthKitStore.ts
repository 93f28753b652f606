import {
  DAY_MS,
  formatIsoTimestamp,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
  parseIsoTimestampMs,
} from '@sorrel/domain';
import { Linking } from 'react-native';
import HealthKit, {
  type HealthInputOptions,
  type HealthValue,
} from 'react-native-health';
import * as v from 'valibot';
import type { HealthAccess, HealthStore, TimeRange } from '../healthStore';
import { isInRange, toTimeRange } from '../timeRange';

const HEALTH_APP_URL = 'x-apple-health://';
const GRAMS_PER_KG = 1000;
const STEP_ACCESS_WINDOW_MS = 30 * DAY_MS;

// HKErrorAuthorizationNotDetermined, as encoded by RCTJSErrorFromNSError.
const notRequestedErrorSchema = v.object({
  code: v.literal('ECOM.APPLE.HEALTHKIT5'),
});

interface StepBucket {
  startMs: number;
  steps: number;
}

/** The library reports an error as a plain object with `code` and `message`. */
function callHealthKit<Result>(
  call: (callback: (error: unknown, result: Result) => void) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    call((error, result) => {
      if (error) {
        reject(Object.assign(new Error('HealthKit call failed'), error));
      } else {
        resolve(result);
      }
    });
  });
}

function toQueryOptions(range: TimeRange): HealthInputOptions {
  return {
    startDate: formatIsoTimestamp(range.startMs),
    endDate: formatIsoTimestamp(range.endMs),
    ascending: true,
  };
}

/**
 * Runs a statistics query, whose `value` is deduplicated across sources.
 * Buckets are aligned to `range.startMs` truncated to seconds. Empty ones are
 * omitted, and the one that contains `range.endMs` is included.
 */
async function queryStepBuckets(
  range: TimeRange,
  bucketDurationMs: number,
): Promise<StepBucket[]> {
  const period = Math.ceil(bucketDurationMs / MINUTE_MS);
  const buckets = await callHealthKit<HealthValue[]>(callback =>
    HealthKit.getDailyStepCountSamples(
      { ...toQueryOptions(range), period },
      callback,
    ),
  );
  return buckets.map(bucket => ({
    startMs: parseIsoTimestampMs(bucket.startDate),
    steps: bucket.value,
  }));
}

function queryWeights(options: HealthInputOptions): Promise<HealthValue[]> {
  // HealthKit returns pounds unless unit is set.
  const unit = HealthKit.Constants.Units.gram;
  return callHealthKit(callback =>
    HealthKit.getWeightSamples({ ...options, unit }, callback),
  );
}

async function readStepCount(range: TimeRange): Promise<number> {
  const buckets = await queryStepBuckets(range, range.endMs - range.startMs);
  const bucket = buckets.find(({ startMs }) => startMs <= range.startMs);
  return Math.round(bucket?.steps ?? 0);
}

async function hasRecentSteps(): Promise<boolean> {
  const endMs = Date.now();
  const startMs = endMs - STEP_ACCESS_WINDOW_MS;
  return (await readStepCount({ startMs, endMs })) > 0;
}

async function hasWeightSamples(): Promise<boolean> {
  try {
    const startDate = formatIsoTimestamp(0);
    return (await queryWeights({ startDate, limit: 1 })).length > 0;
  } catch (error) {
    if (v.is(notRequestedErrorSchema, error)) {
      return false;
    }
    throw error;
  }
}

function isAvailable(): Promise<boolean> {
  return callHealthKit(callback => HealthKit.isAvailable(callback));
}

async function getAccess(): Promise<HealthAccess> {
  if (!(await isAvailable())) {
    return { status: 'unsupported' };
  }
  const [canReadSteps, canReadWeight] = await Promise.all([
    hasRecentSteps(),
    hasWeightSamples(),
  ]);
  return canReadSteps || canReadWeight
    ? { status: 'granted', canReadSteps, canReadWeight }
    : { status: 'denied' };
}

export const healthKitStore: HealthStore = {
  displayName: 'Apple Health',
  getAccess,
  readStepCount,

  async requestAccess() {
    if (await isAvailable()) {
      const { StepCount, Weight } = HealthKit.Constants.Permissions;
      const permissions = { read: [StepCount, Weight], write: [] };
      await callHealthKit(callback =>
        HealthKit.initHealthKit({ permissions }, callback),
      );
    }
    return getAccess();
  },

  openSettings: () => Linking.openURL(HEALTH_APP_URL),

  async readDailySteps(startDate, endDate) {
    const range = toTimeRange(startDate, endDate);
    // 24-hour buckets would drift from midnight when the UTC offset changes.
    const buckets = await queryStepBuckets(range, HOUR_MS);
    const stepsByDate = new Map<string, number>();
    for (const { startMs, steps } of buckets) {
      if (isInRange(startMs, range)) {
        const date = getLocalDate(startMs);
        stepsByDate.set(date, (stepsByDate.get(date) ?? 0) + steps);
      }
    }
    return [...stepsByDate]
      .map(([date, steps]) => ({ date, steps: Math.round(steps) }))
      .filter(day => day.steps > 0);
  },

  async readWeightSamples(range) {
    const samples = await queryWeights(toQueryOptions(range));
    return samples.map(sample => ({
      id: v.parse(v.string(), sample.id),
      measuredAt: parseIsoTimestampMs(sample.startDate),
      weightKg: sample.value / GRAMS_PER_KG,
    }));
  },
};
