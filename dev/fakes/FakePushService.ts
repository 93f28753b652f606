import { v4 as generateUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { BufferedEmitter } from '../../src/helpers/BufferedEmitter';
import type { PushMessage, PushService } from '../../src/platform/pushService';
import type { Unsubscribe } from '../../src/platform/unsubscribe';

export class FakePushService implements PushService {
  /** `token` is `null` until the first `registerDevice`. */
  readonly store = createStore<{ token: string | null }>(() => ({
    token: null,
  }));
  private readonly messages = new BufferedEmitter<PushMessage>();

  async registerDevice(): Promise<string> {
    const token = this.store.getState().token ?? `fake-push-${generateUuid()}`;
    this.store.setState({ token });
    return token;
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    return this.messages.subscribe(listener);
  }

  deliverMessage(message: PushMessage): void {
    this.messages.emit(message);
  }
}
