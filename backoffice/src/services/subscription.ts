import {
  onSnapshot,
  type DocumentReference,
  type Query,
  type QueryDocumentSnapshot,
  type Unsubscribe,
} from 'firebase/firestore';
import * as v from 'valibot';

export interface Observer<T> {
  onData: (data: T) => void;
  onError: (error: unknown) => void;
}

export type Subscribe<T> = (observer: Observer<T>) => Unsubscribe;

// Cached snapshots are skipped: offline, the cache reports every query as empty.
// Metadata changes deliver the server's confirmation of unchanged cached data.
const LISTENER_OPTIONS = { includeMetadataChanges: true };

function emitParsedData<T>(observer: Observer<T>, parseData: () => T): void {
  try {
    observer.onData(parseData());
  } catch (error) {
    observer.onError(error);
  }
}

/** Emits null while the document does not exist. */
export function observeDocument<T>(
  reference: DocumentReference,
  schema: v.GenericSchema<unknown, T>,
): Subscribe<T | null> {
  return observer =>
    onSnapshot(reference, LISTENER_OPTIONS, {
      next: snapshot => {
        if (!snapshot.metadata.fromCache) {
          emitParsedData(observer, () =>
            snapshot.exists() ? v.parse(schema, snapshot.data()) : null,
          );
        }
      },
      error: observer.onError,
    });
}

export function observeQuery<T>(
  boundedQuery: Query,
  parseDocuments: (snapshots: QueryDocumentSnapshot[]) => T,
): Subscribe<T> {
  return observer =>
    onSnapshot(boundedQuery, LISTENER_OPTIONS, {
      next: snapshot => {
        if (!snapshot.metadata.fromCache) {
          emitParsedData(observer, () => parseDocuments(snapshot.docs));
        }
      },
      error: observer.onError,
    });
}

/** Follows the subscription that getInner returns for the latest value of subscribeOuter. */
export function switchSubscription<Outer, Inner>(
  subscribeOuter: Subscribe<Outer>,
  getInner: (data: Outer) => Subscribe<Inner>,
): Subscribe<Inner> {
  return observer => {
    let unsubscribeInner: Unsubscribe | null = null;
    const unsubscribeOuter = subscribeOuter({
      onData: data => {
        unsubscribeInner?.();
        unsubscribeInner = getInner(data)(observer);
      },
      onError: observer.onError,
    });
    return () => {
      unsubscribeOuter();
      unsubscribeInner?.();
    };
  };
}

export function mapSubscription<Input, Output>(
  subscribe: Subscribe<Input>,
  mapData: (data: Input) => Output,
): Subscribe<Output> {
  return ({ onData, onError }) =>
    subscribe({ onData: data => onData(mapData(data)), onError });
}

export function observeConstant<T>(data: T): Subscribe<T> {
  return observer => {
    observer.onData(data);
    return () => undefined;
  };
}
