import {
  registerPushTokenCallable,
  unregisterPushTokenCallable,
} from '@sorrel/domain';
import type { FirebaseClient } from '../config/firebaseClient';
import { callFunction } from './callable.service';

export async function registerPushToken(
  firebase: FirebaseClient,
  token: string,
): Promise<void> {
  await callFunction(firebase, registerPushTokenCallable, { token });
}

export async function unregisterPushToken(
  firebase: FirebaseClient,
  token: string,
): Promise<void> {
  await callFunction(firebase, unregisterPushTokenCallable, { token });
}
