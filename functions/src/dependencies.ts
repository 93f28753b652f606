import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Integration } from './integrations/signature';
import type { Mailer } from './mail/mailer';
import type { MediaStore } from './media/mediaStore';
import type { PaymentGateway } from './payments/paymentGateway';
import type { PushSender } from './push/pushSender';

export interface Clock {
  getNowMs(): number;
}

/** Everything outside the process that a handler uses. Entry points supply it. */
export interface ServerDependencies {
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  mailer: Mailer;
  mediaStore: MediaStore;
  /** A function, because a secret is readable only during a request. */
  getSigningSecret(integration: Integration): string;
  /** `null` until the operator adds a payment gateway. */
  paymentGateway: PaymentGateway | null;
  /** `null` until the operator adds a push provider. */
  pushSender: PushSender | null;
}
