import { stepDaysSchema } from '@sorrel/domain';
import * as v from 'valibot';
import type { KeyValueStorage } from '../../platform/keyValueStorage';
import { createValueStore, type ValueStore } from '../valueStore';

const healthCacheSchema = v.object({
  /** True from Connect until Disconnect on this phone. */
  isEnabled: v.boolean(),
  /** Distinguishes revoked access from access that was never granted. */
  wasGranted: v.boolean(),
  /** The last result of HealthStore.getAccess. */
  access: v.variant('status', [
    v.object({ status: v.picklist(['unsupported', 'notInstalled', 'denied']) }),
    v.object({
      status: v.literal('granted'),
      canReadSteps: v.boolean(),
      canReadWeight: v.boolean(),
    }),
  ]),
  /** Ascending by date. */
  stepDays: stepDaysSchema,
  /** YYYY-MM-DD, or null before the first step import. */
  lastStepImportDate: v.nullable(v.string()),
});
export type HealthCache = v.InferOutput<typeof healthCacheSchema>;

export const EMPTY_HEALTH_CACHE: HealthCache = {
  isEnabled: false,
  wasGranted: false,
  access: { status: 'denied' },
  stepDays: [],
  lastStepImportDate: null,
};

export type HealthStatus =
  | 'loading'
  | 'disconnected'
  | 'denied'
  | 'revoked'
  | 'notInstalled'
  | 'unsupported'
  | 'connected';

/** `cache` is null until it has been read. */
export function getHealthStatus(cache: HealthCache | null): HealthStatus {
  if (cache === null) {
    return 'loading';
  }
  const { status } = cache.access;
  if (status === 'unsupported' || status === 'notInstalled') {
    return status;
  }
  if (!cache.isEnabled) {
    return 'disconnected';
  }
  if (status === 'granted') {
    return 'connected';
  }
  return cache.wasGranted ? 'revoked' : 'denied';
}

export function hasHealthPermission(
  cache: HealthCache | null,
  permission: 'canReadSteps' | 'canReadWeight',
): boolean {
  return (
    cache !== null &&
    cache.isEnabled &&
    cache.access.status === 'granted' &&
    cache.access[permission]
  );
}

export function createHealthCacheStore(
  keyValueStorage: KeyValueStorage,
  userId: string,
): ValueStore<HealthCache> {
  return createValueStore(keyValueStorage, userId, {
    name: 'healthCache',
    schema: healthCacheSchema,
  });
}
