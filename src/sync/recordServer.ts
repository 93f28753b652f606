import type { RecordMutation, RecordType, RecordVersion } from '@sorrel/domain';
import type { PullCursor } from '../storage/ConfirmedStore';

export type PushResult<T extends RecordType> =
  /** `versions` has the server's version of each id, whichever write won. */
  | { status: 'confirmed'; versions: RecordVersion<T>[] }
  /** Nothing was written. */
  | { status: 'refused' };

export interface PullPage<T extends RecordType> {
  versions: RecordVersion<T>[];
  /** The position of the page's last document; null keeps the cursor. */
  nextCursor: PullCursor | null;
  isLastPage: boolean;
}

/** One account's records on the server. Each method rejects when unreachable. */
export interface RecordServer {
  /** Applies `mutations` atomically. Repeating a call has no second effect. */
  pushMutations<T extends RecordType>(
    type: T,
    mutations: readonly RecordMutation<T>[],
  ): Promise<PushResult<T>>;

  pullPage<T extends RecordType>(
    type: T,
    cursor: PullCursor | null,
  ): Promise<PullPage<T>>;
}
