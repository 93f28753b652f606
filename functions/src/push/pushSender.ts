import type { PushType } from '@sorrel/domain';

export interface PushPayload {
  title: string;
  body: string;
  data: { type: PushType };
}

/** "token_expired" means that the provider will never accept the token again. */
export type PushResult = 'sent' | 'token_expired';

export interface PushSender {
  /** Rejects on a failure that leaves the token valid, such as an outage. */
  sendPush(token: string, payload: PushPayload): Promise<PushResult>;
}
