import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../keyValueStorage';
import type { SecureStorage } from '../secureStorage';

const INSTALL_MARKER_KEY = 'platform/isKeychainInitialized';
const KEYCHAIN_USERNAME = 'sorrel';

/** The iOS Keychain survives an uninstall; `storage` does not. */
async function clearKeychainAfterInstall(
  storage: KeyValueStorage,
): Promise<void> {
  if ((await storage.getItem(INSTALL_MARKER_KEY)) !== null) {
    return;
  }
  const services = await getAllGenericPasswordServices();
  await Promise.all(services.map(service => resetGenericPassword({ service })));
  await storage.setItem(INSTALL_MARKER_KEY, 'true');
}

/** Stores each key as a generic password whose service is the key. */
export function createKeychainSecureStorage(
  storage: KeyValueStorage,
): SecureStorage {
  const initialization = clearKeychainAfterInstall(storage);

  return {
    async getItem(key) {
      await initialization;
      const credentials = await getGenericPassword({ service: key });
      return credentials === false ? null : credentials.password;
    },

    async setItem(key, value) {
      await initialization;
      const result = await setGenericPassword(KEYCHAIN_USERNAME, value, {
        service: key,
        // Token refreshes can finish after the phone locks.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (result === false) {
        throw new Error(`setGenericPassword failed for service "${key}"`);
      }
    },

    async removeItem(key) {
      await initialization;
      await resetGenericPassword({ service: key });
    },
  };
}
