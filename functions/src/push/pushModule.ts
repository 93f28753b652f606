import {
  registerPushTokenCallable,
  unregisterPushTokenCallable,
} from '@sorrel/domain';
import { definePatientEndpoint, definePublicEndpoint } from '../core/endpoint';
import type { FunctionModule } from '../core/functionModule';
import { deletePushToken, savePushToken } from './pushTokens';

const registerPushToken = definePatientEndpoint(
  registerPushTokenCallable,
  async ({ firestore, clock, account }, { token }) => {
    await savePushToken(firestore, {
      token,
      userId: account.userId,
      registeredAt: clock.getNowMs(),
    });
    return null;
  },
);

// Possession of the token authorizes the call: only its phone holds it.
const unregisterPushToken = definePublicEndpoint(
  unregisterPushTokenCallable,
  async ({ firestore }, { token }) => {
    await deletePushToken(firestore, token);
    return null;
  },
);

export const pushModule: FunctionModule = {
  endpoints: [registerPushToken, unregisterPushToken],
};
