import type { KeyValueStorage } from '../platform/keyValueStorage';
import type { PlatformServices } from '../platform/platformServices';
import { wipeAccountStorage } from './AccountStorage';

const KEY_PREFIX = 'sorrel/localAccounts/v1/';

/** An account that has signed in on this phone, and so may have data on it. */
export interface LocalAccount {
  userId: string;
  /** True from the server's confirmation until the wipe has finished. */
  isDeleted: boolean;
}

export function saveLocalAccount(
  storage: KeyValueStorage,
  { userId, isDeleted }: LocalAccount,
): Promise<void> {
  return storage.setItem(KEY_PREFIX + userId, isDeleted ? 'deleted' : 'active');
}

export async function listLocalAccounts(
  storage: KeyValueStorage,
): Promise<LocalAccount[]> {
  const keys = await storage.getAllKeys();
  const values = await storage.getMany(
    keys.filter(key => key.startsWith(KEY_PREFIX)),
  );
  return Object.entries(values).map(([key, value]) => ({
    userId: key.slice(KEY_PREFIX.length),
    isDeleted: value === 'deleted',
  }));
}

/** The account's entry is removed last, so that an interrupted wipe runs again. */
export async function wipeLocalAccount(
  { keyValueStorage, photoStore }: PlatformServices,
  userId: string,
): Promise<void> {
  await photoStore.deleteAllPhotos(userId);
  await wipeAccountStorage(keyValueStorage, userId);
  await keyValueStorage.removeItem(KEY_PREFIX + userId);
}
