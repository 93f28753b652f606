import type { RecordMutation, RecordType } from '@sorrel/domain';
import type { PullCursor } from '../../../src/storage/ConfirmedStore';
import type {
  PullPage,
  PushResult,
  RecordServer,
} from '../../../src/sync/recordServer';

export const CONNECTION_MODES = [
  'reliable',
  'dropRequests',
  'dropResponses',
  'delayResponses',
] as const;
export type ConnectionMode = (typeof CONNECTION_MODES)[number];

/** Adds network faults between one phone and `server`. */
export class FakeConnection implements RecordServer {
  private mode: ConnectionMode = 'reliable';
  private readonly delayedResponses: (() => void)[] = [];

  constructor(private readonly server: RecordServer) {}

  setMode(mode: ConnectionMode): void {
    this.mode = mode;
  }

  deliverDelayedResponses(): void {
    this.delayedResponses.splice(0).forEach(deliver => deliver());
  }

  pushMutations<T extends RecordType>(
    type: T,
    mutations: readonly RecordMutation<T>[],
  ): Promise<PushResult<T>> {
    return this.sendRequest(() => this.server.pushMutations(type, mutations));
  }

  pullPage<T extends RecordType>(
    type: T,
    cursor: PullCursor | null,
  ): Promise<PullPage<T>> {
    return this.sendRequest(() => this.server.pullPage(type, cursor));
  }

  private async sendRequest<T>(request: () => Promise<T>): Promise<T> {
    if (this.mode === 'dropRequests') {
      throw new Error('The request was dropped');
    }
    const response = await request();
    if (this.mode === 'delayResponses') {
      await new Promise<void>(resolve => this.delayedResponses.push(resolve));
    }
    if (this.mode === 'dropResponses') {
      throw new Error('The response was dropped');
    }
    return response;
  }
}
