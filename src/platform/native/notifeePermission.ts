import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { KeyValueStorage } from '../keyValueStorage';
import type { Permission } from '../permission';

const WAS_REQUESTED_KEY = 'platform/wasNotificationPermissionRequested';

function isGranted(status: AuthorizationStatus): boolean {
  return (
    status === AuthorizationStatus.AUTHORIZED ||
    status === AuthorizationStatus.PROVISIONAL
  );
}

export function createNotifeePermission(storage: KeyValueStorage): Permission {
  async function wasRequested(status: AuthorizationStatus): Promise<boolean> {
    // Android reports DENIED both before the first prompt and after a refusal.
    if (Platform.OS === 'android') {
      return (await storage.getItem(WAS_REQUESTED_KEY)) !== null;
    }
    return status !== AuthorizationStatus.NOT_DETERMINED;
  }

  return {
    async getStatus() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      if (isGranted(authorizationStatus)) {
        return 'granted';
      }
      return (await wasRequested(authorizationStatus))
        ? 'denied'
        : 'undetermined';
    },

    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      await storage.setItem(WAS_REQUESTED_KEY, 'true');
      return isGranted(authorizationStatus) ? 'granted' : 'denied';
    },
  };
}
