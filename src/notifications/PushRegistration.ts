import type { AppServices } from '../config/appServices';
import { logFailure } from '../helpers/logFailure';
import {
  registerPushToken,
  unregisterPushToken,
} from '../services/pushToken.service';

// Not scoped by account: it must outlive a sign-out made while offline.
const TOKEN_KEY = 'sorrel/pushToken/v1';

/** Keeps this phone's push token registered to the signed-in account only. */
export class PushRegistration {
  private registeredUserId: string | null = null;
  private lastUpdate: Promise<void> = Promise.resolve();

  constructor(private readonly services: AppServices) {}

  /** Updates run in order, so a slow registration cannot undo a sign-out. */
  updateOwner(userId: string | null): void {
    this.lastUpdate = this.lastUpdate
      .then(() =>
        userId === null ? this.unregisterToken() : this.registerToken(userId),
      )
      .catch(error => logFailure('updatePushTokenOwner', error));
  }

  private async registerToken(userId: string): Promise<void> {
    const { pushService, keyValueStorage, firebase } = this.services;
    if (pushService === null || userId === this.registeredUserId) {
      return;
    }
    const token = await pushService.registerDevice();
    await keyValueStorage.setItem(TOKEN_KEY, token);
    await registerPushToken(firebase, token);
    this.registeredUserId = userId;
  }

  private async unregisterToken(): Promise<void> {
    const { keyValueStorage, firebase } = this.services;
    this.registeredUserId = null;
    const token = await keyValueStorage.getItem(TOKEN_KEY);
    if (token !== null) {
      await unregisterPushToken(firebase, token);
      await keyValueStorage.removeItem(TOKEN_KEY);
    }
  }
}
