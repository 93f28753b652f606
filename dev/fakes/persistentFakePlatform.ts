import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../src/platform/keyValueStorage';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { createFakePlatform, type FakePlatform } from './fakePlatform';

const STEP_HISTORY_DAY_COUNT = 90;

/**
 * Returns a fake phone with a step history. Its state is kept in `storage`,
 * so it survives a page reload as a real phone's survives an app restart.
 */
export async function createPersistentFakePlatform(
  storage: KeyValueStorage,
): Promise<FakePlatform> {
  async function persistStore<State>(
    name: string,
    store: StoreApi<State>,
  ): Promise<void> {
    const key = `fakePlatform/${name}`;
    const savedJson = await storage.getItem(key);
    if (savedJson !== null) {
      store.setState(JSON.parse(savedJson));
    }
    store.subscribe(state => {
      storage.setItem(key, JSON.stringify(state)).catch(console.error);
    });
  }

  const platform = createFakePlatform({
    keyValueStorage: new FakeKeyValueStorage(storage),
  });
  platform.healthStore.generateSteps(STEP_HISTORY_DAY_COUNT);

  await Promise.all([
    persistStore('biometrics', platform.biometricAuthenticator.store),
    persistStore('camera', platform.camera.store),
    persistStore('cameraPermission', platform.cameraPermission.store),
    persistStore('clock', platform.clock.store),
    persistStore('health', platform.healthStore.store),
    persistStore('network', platform.networkMonitor.store),
    persistStore('notifications', platform.notificationPermission.store),
    persistStore('photoPicker', platform.photoPicker.store),
    persistStore('photos', platform.photoStore.store),
    persistStore('push', platform.pushService.store),
    persistStore('reminders', platform.reminderScheduler.store),
    persistStore('secureStorage', platform.secureStorage.store),
  ]);
  return platform;
}
