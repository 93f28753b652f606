import {
  applyMutation,
  type RecordMutation,
  type RecordType,
  type RecordVersion,
} from '@sorrel/domain';
import { FirebaseError } from 'firebase/app';
import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  runTransaction,
  startAfter,
  Timestamp,
  type CollectionReference,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase/firestore';
import type { PullCursor } from '../storage/ConfirmedStore';
import type { PullPage, PushResult, RecordServer } from '../sync/recordServer';
import { decodeVersion, encodeVersion, getSyncedAt } from './recordDocuments';

const PULL_PAGE_SIZE = 200;
const REFUSAL_CODES = ['permission-denied', 'invalid-argument'];

/** A document that this version of the app cannot read must not be replaced. */
class UnreadableDocumentError extends Error {}

function isRefusal(error: unknown): boolean {
  return (
    error instanceof UnreadableDocumentError ||
    (error instanceof FirebaseError && REFUSAL_CODES.includes(error.code))
  );
}

/** Omits missing and unreadable documents. */
function decodeSnapshots<T extends RecordType>(
  type: T,
  snapshots: DocumentSnapshot[],
): RecordVersion<T>[] {
  return snapshots
    .filter(snapshot => snapshot.exists())
    .map(snapshot => decodeVersion(type, snapshot.id, snapshot.data()))
    .filter(version => version !== null);
}

/**
 * Uses only transactions and server reads. Offline, setDoc would stay pending
 * in the SDK and getDocs would succeed with no documents.
 */
export class FirestoreRecordServer implements RecordServer {
  constructor(
    private readonly firestore: Firestore,
    private readonly userId: string,
  ) {}

  async pushMutations<T extends RecordType>(
    type: T,
    mutations: readonly RecordMutation<T>[],
  ): Promise<PushResult<T>> {
    try {
      const versions = await runTransaction(this.firestore, transaction =>
        this.applyMutations(transaction, type, mutations),
      );
      return { status: 'confirmed', versions };
    } catch (error) {
      if (isRefusal(error)) {
        return { status: 'refused' };
      }
      throw error;
    }
  }

  async pullPage<T extends RecordType>(
    type: T,
    cursor: PullCursor | null,
  ): Promise<PullPage<T>> {
    const records = this.getCollection(type);
    if (type === 'profile') {
      const snapshot = await getDocFromServer(doc(records, this.userId));
      const versions = decodeSnapshots(type, [snapshot]);
      return { versions, nextCursor: null, isLastPage: true };
    }
    let pageQuery = query(
      records,
      orderBy('syncedAt'),
      orderBy(documentId()),
      limit(PULL_PAGE_SIZE),
    );
    if (cursor) {
      const syncedAt = new Timestamp(cursor.seconds, cursor.nanoseconds);
      pageQuery = query(pageQuery, startAfter(syncedAt, cursor.id));
    }
    const { docs } = await getDocsFromServer(pageQuery);
    const lastSnapshot = docs[docs.length - 1];
    let nextCursor: PullCursor | null = null;
    if (lastSnapshot) {
      const { seconds, nanoseconds } = getSyncedAt(lastSnapshot.data());
      nextCursor = { seconds, nanoseconds, id: lastSnapshot.id };
    }
    return {
      versions: decodeSnapshots(type, docs),
      nextCursor,
      isLastPage: docs.length < PULL_PAGE_SIZE,
    };
  }

  private async applyMutations<T extends RecordType>(
    transaction: Transaction,
    type: T,
    mutations: readonly RecordMutation<T>[],
  ): Promise<RecordVersion<T>[]> {
    const currentVersions = await Promise.all(
      mutations.map(({ version }) =>
        this.readVersion(transaction, type, version.id),
      ),
    );
    return mutations.map((mutation, index) => {
      const current = currentVersions[index];
      const next = applyMutation(current, mutation);
      if (next !== current) {
        transaction.set(
          doc(this.getCollection(type), next.id),
          encodeVersion(type, this.userId, next),
        );
      }
      return next;
    });
  }

  private async readVersion<T extends RecordType>(
    transaction: Transaction,
    type: T,
    id: string,
  ): Promise<RecordVersion<T> | undefined> {
    const snapshot = await transaction.get(doc(this.getCollection(type), id));
    const [version] = decodeSnapshots(type, [snapshot]);
    if (snapshot.exists() && !version) {
      throw new UnreadableDocumentError(`Cannot decode a document in ${type}`);
    }
    return version;
  }

  private getCollection(type: RecordType): CollectionReference {
    switch (type) {
      case 'profile':
        return collection(this.firestore, 'users');
      case 'messages':
        return collection(this.firestore, 'threads', this.userId, 'messages');
      default:
        return collection(this.firestore, 'users', this.userId, type);
    }
  }
}
