import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { PushSender } from './push/pushSender';

export interface Clock {
  getNowMs(): number;
}

/** Everything outside the process that a handler uses. Entry points supply it. */
export interface ServerDependencies {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  /** `null` until the operator adds a push provider. */
  pushSender: PushSender | null;
}
