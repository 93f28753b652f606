import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  getFirestore,
  onSnapshot,
  query,
  where,
  type Firestore,
} from 'firebase/firestore';
import * as v from 'valibot';
import type { EmulatorHosts } from '../../src/config/firebaseClient';
import { EMULATOR_FIREBASE_OPTIONS } from '../emulatorProject';
import type { FakePushService } from '../fakes/FakePushService';
import { FAKE_PUSH_QUEUE_PATH } from './fakePushQueue';

const queuedPushSchema = v.object({
  title: v.string(),
  body: v.string(),
  data: v.record(v.string(), v.string()),
});

export interface FakeNotification {
  id: string;
  title: string;
  body: string;
  simulateTap(): void;
}

/**
 * Delivers what FakePushSender queues for pushService's token, and passes each
 * push to showNotification, which stands in for the OS.
 */
export async function subscribeToFakePushes(
  pushService: FakePushService,
  emulatorHosts: EmulatorHosts,
  showNotification: (notification: FakeNotification) => void,
): Promise<void> {
  const token = await pushService.registerDevice();
  const queue = collection(connectToQueue(emulatorHosts), FAKE_PUSH_QUEUE_PATH);
  onSnapshot(query(queue, where('token', '==', token)), snapshot => {
    const additions = snapshot
      .docChanges()
      .filter(change => change.type === 'added');
    for (const { doc } of additions) {
      const push = v.parse(queuedPushSchema, doc.data());
      pushService.deliverMessage({ ...push, wasTapped: false });
      showNotification({
        id: doc.id,
        title: push.title,
        body: push.body,
        simulateTap: () =>
          pushService.deliverMessage({ ...push, wasTapped: true }),
      });
      void deleteDoc(doc.ref);
    }
  });
}

/** Uses the emulator's admin token, so firestore.rules needs no dev-only rule. */
function connectToQueue({ host, firestorePort }: EmulatorHosts): Firestore {
  const firestore = getFirestore(
    initializeApp(EMULATOR_FIREBASE_OPTIONS, 'fake-push'),
  );
  connectFirestoreEmulator(firestore, host, firestorePort, {
    mockUserToken: 'owner',
  });
  return firestore;
}
