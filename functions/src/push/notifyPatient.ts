import { setTimeout } from 'node:timers/promises';
import {
  assertNoBlockedWords,
  PUSH_TEMPLATES,
  PUSH_TITLE,
} from '@sorrel/domain';
import type { PushType } from '@sorrel/domain';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { ServerDependencies } from '../dependencies';
import type { PushPayload, PushSender } from './pushSender';
import { deletePushToken, listPushTokens } from './pushTokens';

const PUSH_TIMEOUT_MS = 3000;

/**
 * Pushes the template of `type` to each of the patient's phones. Resolves
 * within PUSH_TIMEOUT_MS and never rejects, so it cannot fail its caller.
 */
export async function notifyPatient(
  { firestore, pushSender }: ServerDependencies,
  userId: string,
  type: PushType,
): Promise<void> {
  if (pushSender === null) {
    return;
  }
  try {
    await Promise.race([
      sendToEachToken(firestore, pushSender, userId, createPushPayload(type)),
      rejectAfterTimeout(),
    ]);
  } catch (error) {
    logger.warn('notifyPatient failed', {
      userId,
      type,
      reason: String(error),
    });
  }
}

function createPushPayload(type: PushType): PushPayload {
  const payload = {
    title: PUSH_TITLE,
    body: PUSH_TEMPLATES[type],
    data: { type },
  };
  assertNoBlockedWords(`${payload.title} ${payload.body}`);
  return payload;
}

async function sendToEachToken(
  firestore: Firestore,
  pushSender: PushSender,
  userId: string,
  payload: PushPayload,
): Promise<void> {
  // The profile is absent until the app first saves it; the default is true.
  const profile = await firestore.collection('users').doc(userId).get();
  if (profile.get('notificationsEnabled') === false) {
    return;
  }
  const tokens = await listPushTokens(firestore, userId);
  const results = await Promise.allSettled(
    tokens.map(async token => {
      if ((await pushSender.sendPush(token, payload)) === 'token_expired') {
        await deletePushToken(firestore, token);
      }
    }),
  );
  // A provider's own error is not logged because it may contain the token.
  const failureCount = results.filter(
    result => result.status === 'rejected',
  ).length;
  if (failureCount > 0) {
    throw new Error(
      `send failed for ${failureCount} of ${tokens.length} tokens`,
    );
  }
}

async function rejectAfterTimeout(): Promise<never> {
  await setTimeout(PUSH_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`sendPush timed out after ${PUSH_TIMEOUT_MS} ms`);
}
