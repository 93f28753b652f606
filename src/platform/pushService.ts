import type { Unsubscribe } from './unsubscribe';

export interface PushMessage {
  title: string;
  body: string;
  /** Unvalidated key-value payload from the sender. */
  data: Record<string, string>;
  /** `true` for a tap on the notification; `false` for foreground delivery. */
  wasTapped: boolean;
}

export interface PushService {
  /** Resolves to this installation's push token. Never prompts. */
  registerDevice(): Promise<string>;
  /**
   * A tap made while no listener was registered, such as the one that launched
   * the app, is delivered once to the next listener.
   */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}
