import { getLocalDate, getLocalDayStartMs } from '@sorrel/domain';
import {
  createHealthCacheStore,
  EMPTY_HEALTH_CACHE,
} from '../../src/storage/device/healthCache';
import type { FakePlatform } from '../fakes/fakePlatform';

const EARLY_STEP_COUNT = 3_240;

/** Leaves the phone as if userId had connected its health store. The app must be closed. */
export async function connectFakeHealthStore(
  { clock, healthStore, keyValueStorage }: FakePlatform,
  userId: string,
): Promise<void> {
  healthStore.setStatus('granted');
  await createHealthCacheStore(keyValueStorage, userId).writeValue({
    ...EMPTY_HEALTH_CACHE,
    isEnabled: true,
    access: await healthStore.getAccess(),
  });

  // Generated steps start in the morning, but the seeded diary includes lunch at any hour.
  const today = getLocalDate(clock.getNowMs());
  if ((await healthStore.readDailySteps(today, today)).length === 0) {
    healthStore.addStepSample({
      recordedAt: getLocalDayStartMs(today),
      steps: EARLY_STEP_COUNT,
    });
  }
}
