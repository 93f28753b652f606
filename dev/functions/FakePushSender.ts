import type { Firestore } from 'firebase-admin/firestore';
import type {
  PushPayload,
  PushResult,
  PushSender,
} from '../../functions/src/push/pushSender';
import { FAKE_PUSH_QUEUE_PATH } from '../push/fakePushQueue';

/** Queues each push in the Firestore emulator until the app takes it. */
export class FakePushSender implements PushSender {
  constructor(private readonly firestore: Firestore) {}

  async sendPush(token: string, payload: PushPayload): Promise<PushResult> {
    await this.firestore
      .collection(FAKE_PUSH_QUEUE_PATH)
      .add({ token, ...payload });
    return 'sent';
  }
}
